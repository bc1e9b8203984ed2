import type { ArtworkCatalog } from '../../types';
import { ADVISORY_ARTWORK } from './advisories';
import { ENTRANCE_ARTWORK } from './entrances';
import { EXIT_ARTWORK } from './exits';
import { FACILITY_ARTWORK } from './facilities';
import { MARKER_ARTWORK } from './markers';
import { MERGE_ARTWORK } from './merges';
import { REST_AREA_ARTWORK } from './restAreas';

export const EXPRESSWAY_ARTWORK: ArtworkCatalog = {
  ...ENTRANCE_ARTWORK,
  ...EXIT_ARTWORK,
  ...REST_AREA_ARTWORK,
  ...FACILITY_ARTWORK,
  ...MERGE_ARTWORK,
  ...MARKER_ARTWORK,
  ...ADVISORY_ARTWORK,
};
