import type { ArtworkCatalog } from '../../types';
import { GENERAL_HAZARD_ARTWORK } from './generalHazards';
import { JUNCTION_ARTWORK } from './junctions';
import { RAILWAY_ARTWORK } from './railway';
import { ROAD_LAYOUT_ARTWORK } from './roadLayout';
import { ROAD_USER_ARTWORK } from './roadUsers';
import { STRUCTURE_ARTWORK } from './structures';
import { TERRAIN_ARTWORK } from './terrain';

export const WARNING_ARTWORK: ArtworkCatalog = {
  ...ROAD_LAYOUT_ARTWORK,
  ...JUNCTION_ARTWORK,
  ...RAILWAY_ARTWORK,
  ...STRUCTURE_ARTWORK,
  ...TERRAIN_ARTWORK,
  ...ROAD_USER_ARTWORK,
  ...GENERAL_HAZARD_ARTWORK,
};
