import type { ArtworkCatalog } from '../../types';
import { GENERAL_BAN_ARTWORK } from './generalBans';
import { PARKING_BAN_ARTWORK } from './parkingBans';
import { PICTOGRAM_BAN_ARTWORK } from './pictogramBans';
import { SIZE_LIMIT_ARTWORK } from './sizeLimits';
import { SPEED_LIMIT_ARTWORK } from './speedLimits';
import { TURN_BAN_ARTWORK } from './turnBans';

export const PROHIBITORY_ARTWORK: ArtworkCatalog = {
  ...GENERAL_BAN_ARTWORK,
  ...PICTOGRAM_BAN_ARTWORK,
  ...SIZE_LIMIT_ARTWORK,
  ...TURN_BAN_ARTWORK,
  ...SPEED_LIMIT_ARTWORK,
  ...PARKING_BAN_ARTWORK,
};
