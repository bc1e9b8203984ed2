import type { Random } from '../../src/content/random';
import type { Box } from '../../src/scene/graphics/shapes';
import type { ArtPainter } from './artPainter';

/** `random` yields the same sequence on every call, so that day and night have the same shapes. */
export type PaintArtwork = (painter: ArtPainter, random: Random) => void;

export interface SpriteArtwork {
  /** In metres from the anchor, with y up. Anything outside is cut off. */
  bounds: Box;
  pixelsPerM: number;
  paint: PaintArtwork;
}

/** The default export of a file in `sheets/`. */
export type SheetArtwork = Record<string, SpriteArtwork | SpriteArtwork[]>;

/** The default export of a file in `panoramas/`. */
export interface PanoramaArtwork {
  /** In design units. Only a setting without ground beside the road needs more than the default. */
  depthBelowHorizon?: number;
  /** Painted over the sky in order, with y up from the horizon. Each wraps around at 0 and `PANORAMA.width`. */
  layers: PaintArtwork[];
}
