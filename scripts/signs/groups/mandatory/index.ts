import type { ArtworkCatalog } from '../../types';

export const MANDATORY_ARTWORK: ArtworkCatalog = {};
