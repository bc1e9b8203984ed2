import { cattle, deer } from './herds';
import { market } from './market';
import { pagoda } from './pagoda';
import { school } from './school';

export const VILLAGE_SCENERY = { school, market, pagoda, cattle, deer };
