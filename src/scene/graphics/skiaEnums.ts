// Importing the enums' values would load React Native, which the scripts that share this code do not have.
// Each type annotation checks its number.
import type { BlendMode, FilterMode, MipmapMode, TileMode, VertexMode } from '@shopify/react-native-skia';

export const FILTER_LINEAR: FilterMode.Linear = 1;
export const MIPMAP_NONE: MipmapMode.None = 0;
export const MIPMAP_LINEAR: MipmapMode.Linear = 2;
export const TILE_CLAMP: TileMode.Clamp = 0;
export const VERTEX_TRIANGLES: VertexMode.Triangles = 0;
/** In `drawVertices`, keeps the vertex colours and ignores the paint's. */
export const BLEND_DESTINATION: BlendMode.Dst = 2;
export const BLEND_SOURCE_IN: BlendMode.SrcIn = 5;
