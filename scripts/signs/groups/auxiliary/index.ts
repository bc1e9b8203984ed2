import type { ArtworkCatalog } from '../../types';
import { DISTANCE_ARTWORK } from './distances';
import { LANE_ARTWORK } from './lanes';
import { NOTICE_ARTWORK } from './notices';
import { POINTER_ARTWORK } from './pointers';
import { VEHICLE_ARTWORK } from './vehicles';

export const AUXILIARY_ARTWORK: ArtworkCatalog = {
  ...DISTANCE_ARTWORK,
  ...LANE_ARTWORK,
  ...VEHICLE_ARTWORK,
  ...NOTICE_ARTWORK,
  ...POINTER_ARTWORK,
};
