import type { ArtworkCatalog } from '../../types';

export const EXPRESSWAY_ARTWORK: ArtworkCatalog = {};
