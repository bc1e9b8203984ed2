import type { ArtworkCatalog } from '../../types';

export const WARNING_ARTWORK: ArtworkCatalog = {};
