import type { ArtworkCatalog } from '../../types';
import { AREA_ARTWORK } from './areas';
import { DIRECTION_ARTWORK } from './directions';
import { LANE_ASSIGNMENT_ARTWORK } from './laneAssignments';
import { ORDER_ARTWORK } from './orders';
import { RESERVED_LANE_ARTWORK, RESERVED_ROAD_ARTWORK } from './reservedRoads';
import { ZONE_ARTWORK } from './zones';

export const MANDATORY_ARTWORK: ArtworkCatalog = {
  ...ORDER_ARTWORK,
  ...DIRECTION_ARTWORK,
  ...RESERVED_ROAD_ARTWORK,
  ...RESERVED_LANE_ARTWORK,
  ...LANE_ASSIGNMENT_ARTWORK,
  ...AREA_ARTWORK,
  ...ZONE_ARTWORK,
};
