import type { ArtworkCatalog } from '../../types';
import { CROSSING_ARTWORK } from './crossings';
import { DESTINATION_ARTWORK } from './destinations';
import { DETOUR_ARTWORK } from './detours';
import { DIRECTION_ARTWORK } from './directions';
import { INTERCHANGE_ARTWORK } from './interchanges';
import { NOTICE_ARTWORK } from './notices';
import { PARKING_ARTWORK } from './parking';
import { PLACE_NAME_ARTWORK } from './placeNames';
import { PRIORITY_ARTWORK } from './priority';
import { ROAD_CONDITION_ARTWORK } from './roadConditions';
import { ROAD_LAYOUT_ARTWORK } from './roadLayouts';
import { SERVICE_ARTWORK } from './services';

export const GUIDANCE_ARTWORK: ArtworkCatalog = {
  ...PRIORITY_ARTWORK,
  ...ROAD_LAYOUT_ARTWORK,
  ...PARKING_ARTWORK,
  ...DIRECTION_ARTWORK,
  ...DETOUR_ARTWORK,
  ...PLACE_NAME_ARTWORK,
  ...CROSSING_ARTWORK,
  ...SERVICE_ARTWORK,
  ...NOTICE_ARTWORK,
  ...DESTINATION_ARTWORK,
  ...ROAD_CONDITION_ARTWORK,
  ...INTERCHANGE_ARTWORK,
};
