import { OVERHEAD_ARTWORK } from '../artwork/crossings/overhead';
import { RAILWAY_ARTWORK } from '../artwork/crossings/railway';
import { TOLL_ARTWORK } from '../artwork/crossings/toll';
import { FLAGPOLE } from '../artwork/flag';
import type { SheetArtwork } from '../types';

export default {
  ...RAILWAY_ARTWORK,
  ...TOLL_ARTWORK,
  ...OVERHEAD_ARTWORK,
  flag: FLAGPOLE,
} satisfies SheetArtwork;
