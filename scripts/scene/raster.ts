import { AlphaType, ColorType } from '@shopify/react-native-skia/lib/commonjs/skia/types';
import type { ImageInfo } from '@shopify/react-native-skia';
import sharp, { type Sharp } from 'sharp';

import type { SkiaApi } from '../../src/scene/graphics/resources';
import type { Box } from '../../src/scene/graphics/shapes';
import { ArtPainter } from './artPainter';

// Supersampling hides the seams between neighbouring anti-aliased shapes.
const SUPERSAMPLING = 3;

interface RasterOptions {
  skia: SkiaApi;
  isNight: boolean;
  bounds: Box;
  widthPx: number;
  heightPx: number;
}

/** Returns the supersampled image of `bounds`, for the caller to resize. */
export function rasterize(options: RasterOptions, paint: (painter: ArtPainter) => void): Sharp {
  const { skia, isNight, bounds } = options;
  const width = options.widthPx * SUPERSAMPLING;
  const height = options.heightPx * SUPERSAMPLING;
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new RangeError(`Cannot create a surface of ${width} x ${height} pixels`);
  const canvas = surface.getCanvas();
  canvas.clear(new Float32Array(4));
  canvas.scale(width / bounds.width, -height / bounds.height);
  canvas.translate(-bounds.x, -bounds.y - bounds.height);
  const painter = new ArtPainter(canvas, skia, isNight);
  paint(painter);
  painter.flush();
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul } as ImageInfo;
  const pixels = canvas.readPixels(0, 0, info) as Uint8Array;
  surface.dispose();
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}
