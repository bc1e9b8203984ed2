import mapValues from 'lodash/mapValues';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import sharp, { type Sharp } from 'sharp';

import { createRandom } from '../../src/content/random';
import type { SkiaApi } from '../../src/scene/graphics/resources';
import type { Box } from '../../src/scene/graphics/shapes';
import type { PackedSprite } from '../../src/scene/graphics/sprite';
import { rasterize } from './raster';
import type { SheetArtwork, SpriteArtwork } from './types';

const MAX_SHEET_SIDE_PX = 2048;
const MIN_LEVEL_SIDE_PX = 20;
// Keeps neighbours out of the mipmaps that decals sample.
const PADDING_PX = 4;

/** The rectangles of each sprite's levels in the sheet. */
interface SheetLayout {
  widthPx: number;
  heightPx: number;
  levelsByArtwork: Map<SpriteArtwork, Box[]>;
}

function createLevels({ bounds, pixelsPerM }: SpriteArtwork): Box[] {
  const levels: Box[] = [];
  let scale = pixelsPerM;
  do {
    levels.push({
      x: 0,
      y: 0,
      width: Math.ceil(bounds.width * scale),
      height: Math.ceil(bounds.height * scale),
    });
    scale /= 2;
  } while (Math.max(bounds.width, bounds.height) * scale >= MIN_LEVEL_SIDE_PX);
  return levels;
}

/** Returns the lowest position at which `widthPx` fits on columns that are filled to `columnHeights`. */
function findLowestPosition(columnHeights: Uint16Array, widthPx: number): { x: number; y: number } {
  const position = { x: 0, y: Infinity };
  for (let x = 0; x + widthPx <= columnHeights.length; x++) {
    if (columnHeights[x] === columnHeights[x - 1]) continue;
    const y = Math.max(...columnHeights.subarray(x, x + widthPx));
    if (y < position.y) Object.assign(position, { x, y });
  }
  return position;
}

/** Packs the levels from the tallest to the shortest. */
export function layOutSheet(sheet: SheetArtwork): SheetLayout {
  const artworks = Object.values(sheet).flat();
  const levelsByArtwork = new Map(artworks.map((artwork) => [artwork, createLevels(artwork)]));
  const boxes = sortBy(
    [...levelsByArtwork.values()].flat(),
    ({ width, height }) => -Math.max(width / 2, height),
  );
  const squareSidePx = Math.ceil(Math.sqrt(sumBy(boxes, ({ width, height }) => width * height)));
  const widthPx = Math.max(squareSidePx, ...boxes.map(({ width }) => width + PADDING_PX));
  const columnHeights = new Uint16Array(widthPx);
  for (const box of boxes) {
    Object.assign(box, findLowestPosition(columnHeights, box.width + PADDING_PX));
    columnHeights.fill(box.y + box.height + PADDING_PX, box.x, box.x + box.width + PADDING_PX);
  }
  const heightPx = Math.max(...columnHeights);
  if (Math.max(widthPx, heightPx) > MAX_SHEET_SIDE_PX) {
    throw new RangeError(
      `A sheet must fit in ${MAX_SHEET_SIDE_PX} pixels, received ${widthPx} x ${heightPx}`,
    );
  }
  return { widthPx, heightPx, levelsByArtwork };
}

export function createManifest(sheet: SheetArtwork, { levelsByArtwork }: SheetLayout) {
  const packSprite = (artwork: SpriteArtwork): PackedSprite =>
    [artwork.bounds, ...(levelsByArtwork.get(artwork) ?? [])]
      .flatMap(({ x, y, width, height }) => [x, y, width, height])
      .map((value) => round(value, 3));
  return mapValues(sheet, (entry) => (Array.isArray(entry) ? entry.map(packSprite) : packSprite(entry)));
}

export async function renderSheet(skia: SkiaApi, layout: SheetLayout, isNight: boolean): Promise<Sharp> {
  const { widthPx, heightPx, levelsByArtwork } = layout;
  const sheetPixels = Buffer.alloc(widthPx * heightPx * 4);
  let seed = 0;
  for (const [{ bounds, paint }, levels] of levelsByArtwork) {
    const random = createRandom(++seed);
    const size = { widthPx: levels[0].width, heightPx: levels[0].height };
    const image = rasterize({ skia, isNight, bounds, ...size }, (painter) => paint(painter, random));
    for (const { x, y, width, height } of levels) {
      const pixels = await image
        .clone()
        .resize(width, height, { fit: 'fill', kernel: 'cubic' })
        .raw()
        .toBuffer();
      for (let row = 0; row < height; row++) {
        pixels.copy(sheetPixels, ((y + row) * widthPx + x) * 4, row * width * 4, (row + 1) * width * 4);
      }
    }
  }
  return sharp(sheetPixels, { raw: { width: widthPx, height: heightPx, channels: 4 } });
}
