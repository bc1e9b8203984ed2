import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';

import type { Frame } from '../frame';
import { selectOpacityPaint } from './paints';
import type { Box } from './shapes';
import { FILTER_LINEAR, MIPMAP_NONE } from './skiaEnums';

// A level may be magnified slightly, so that none is ever minified enough to shimmer.
const MIN_TEXELS_PER_PIXEL = 0.85;

/** A rectangle of the sheet, half the size of `larger`. */
interface SpriteLevel {
  source: Box;
  /** The tallest that it may be drawn. */
  maxHeightPx: number;
  larger: SpriteLevel | null;
}

/** Baked artwork in a sprite sheet. */
export interface Sprite {
  sheetName: string;
  /** In metres from the sprite's anchor, with y up. */
  bounds: Box;
  /** Its full-size rectangle in the sheet. */
  source: Box;
  smallestLevel: SpriteLevel;
}

/** `x, y, width, height` of the bounds, then of each level. */
export type PackedSprite = number[];

type Sprites<Manifest> = {
  [Name in keyof Manifest]: Manifest[Name] extends PackedSprite ? Sprite : Sprite[];
};

function createLevel(larger: SpriteLevel | null, source: Box): SpriteLevel {
  return { source, maxHeightPx: source.height / MIN_TEXELS_PER_PIXEL, larger };
}

export function unpackSprites<Manifest extends Record<string, PackedSprite | PackedSprite[]>>(
  sheetName: string,
  manifest: Manifest,
): Sprites<Manifest> {
  const unpackSprite = (values: PackedSprite): Sprite => {
    const [bounds, source, ...halvedSources] = chunk(values, 4).map(([x, y, width, height]) => ({
      x,
      y,
      width,
      height,
    }));
    return {
      sheetName,
      bounds,
      source,
      smallestLevel: halvedSources.reduce(createLevel, createLevel(null, source)),
    };
  };
  const isList = (entry: PackedSprite | PackedSprite[]): entry is PackedSprite[] => Array.isArray(entry[0]);
  return mapValues(manifest, (entry: PackedSprite | PackedSprite[]) =>
    isList(entry) ? entry.map(unpackSprite) : unpackSprite(entry),
  ) as Sprites<Manifest>;
}

/** Stretches `sprite` over `destination`, in screen coordinates. */
export function drawSpriteInBox(frame: Frame, sprite: Sprite, destination: Box, opacity = 1): void {
  const sheet = frame.resources.sheets[sprite.sheetName];
  if (!sheet) return;
  sheet.idleSweepCount = 0;
  // `drawImageRectOptions` ignores its mipmap argument.
  const heightPx = destination.height * frame.view.pixelsPerUnit;
  let level = sprite.smallestLevel;
  while (heightPx > level.maxHeightPx && level.larger) level = level.larger;
  const paint = opacity === 1 ? null : selectOpacityPaint(frame.resources.opacityPaints, opacity);
  frame.canvas.drawImageRectOptions(
    sheet.image,
    level.source,
    destination,
    FILTER_LINEAR,
    MIPMAP_NONE,
    paint,
  );
}

export function drawMirroredSpriteInBox(
  frame: Frame,
  sprite: Sprite,
  { x, y, width, height }: Box,
  opacity = 1,
): void {
  const { canvas } = frame;
  canvas.scale(-1, 1);
  drawSpriteInBox(frame, sprite, { x: -x - width, y, width, height }, opacity);
  canvas.scale(-1, 1);
}

export interface SpritePlacement {
  /** The anchor, in screen coordinates. */
  x: number;
  y: number;
  unitsPerM: number;
  opacity?: number;
  isMirrored?: boolean;
}

/** Returns the offset of the sprite's left edge from its anchor. */
export function getSpriteLeft({ bounds }: Sprite, isMirrored = false): number {
  return isMirrored ? -bounds.x - bounds.width : bounds.x;
}

export function drawSprite(frame: Frame, sprite: Sprite, placement: SpritePlacement): void {
  const { x, y, unitsPerM, opacity, isMirrored } = placement;
  const { bounds } = sprite;
  const destination = {
    x: x + getSpriteLeft(sprite, isMirrored) * unitsPerM,
    y: y - (bounds.y + bounds.height) * unitsPerM,
    width: bounds.width * unitsPerM,
    height: bounds.height * unitsPerM,
  };
  (isMirrored ? drawMirroredSpriteInBox : drawSpriteInBox)(frame, sprite, destination, opacity);
}
