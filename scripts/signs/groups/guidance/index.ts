import type { ArtworkCatalog } from '../../types';

export const GUIDANCE_ARTWORK: ArtworkCatalog = {};
