import type { ArtworkCatalog } from '../../types';

export const PROHIBITORY_ARTWORK: ArtworkCatalog = {};
