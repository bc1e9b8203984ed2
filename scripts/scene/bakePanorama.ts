import sharp, { type Sharp } from 'sharp';

import { createRandom } from '../../src/content/random';
import { getHazeColor, getSkyStops, PANORAMA } from '../../src/scene/atmosphere/palette';
import type { SkiaApi } from '../../src/scene/graphics/resources';
import { type Box, getBoxCorners } from '../../src/scene/graphics/shapes';
import type { ArtPainter } from './artPainter';
import { rasterize } from './raster';
import type { PanoramaArtwork } from './types';

const WIDTH_PX = 2048;
const PIXELS_PER_UNIT = WIDTH_PX / PANORAMA.width;
// The opaque part reaches just below the ground at the view distance.
const DEFAULT_DEPTH_BELOW_HORIZON = 34;
/** The top fades into the sky and the bottom into the land, over this many design units. */
const EDGE_FADE_HEIGHT = 16;

function paintPanorama(painter: ArtPainter, { layers }: PanoramaArtwork, bounds: Box): void {
  const skyStops = getSkyStops(painter.isNight).map(({ y, color }) => ({ y: -y, color }));
  painter.paintEmissive(() =>
    painter.fillGradient(getBoxCorners(bounds), [
      ...skyStops,
      { y: -8, color: getHazeColor(painter.isNight) },
    ]),
  );
  layers.forEach((paint, index) => {
    for (const x of [-PANORAMA.width, 0, PANORAMA.width]) {
      painter.paintTransformed({ x }, () => paint(painter, createRandom(index)));
    }
  });
}

export async function renderPanorama(
  skia: SkiaApi,
  artwork: PanoramaArtwork,
  isNight: boolean,
): Promise<Sharp> {
  const { depthBelowHorizon = DEFAULT_DEPTH_BELOW_HORIZON } = artwork;
  const bounds = {
    x: 0,
    y: -depthBelowHorizon,
    width: PANORAMA.width,
    height: depthBelowHorizon + PANORAMA.heightAboveHorizon,
  };
  const heightPx = Math.round(bounds.height * PIXELS_PER_UNIT);
  const pixels = await rasterize({ skia, isNight, bounds, widthPx: WIDTH_PX, heightPx }, (painter) =>
    paintPanorama(painter, artwork, bounds),
  )
    .resize(WIDTH_PX, heightPx, { kernel: 'cubic' })
    .raw()
    .toBuffer();
  for (let row = 0; row < heightPx; row++) {
    const opacity = Math.min(1, Math.min(row, heightPx - 1 - row) / (EDGE_FADE_HEIGHT * PIXELS_PER_UNIT));
    for (let column = 0; column < WIDTH_PX; column++)
      pixels[(row * WIDTH_PX + column) * 4 + 3] = opacity * 255;
  }
  return sharp(pixels, { raw: { width: WIDTH_PX, height: heightPx, channels: 4 } });
}
