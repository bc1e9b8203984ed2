import type { ArtworkCatalog } from '../../types';

export const AUXILIARY_ARTWORK: ArtworkCatalog = {};
