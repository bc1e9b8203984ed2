import type { SkImage, SkPaint, SkShader } from '@shopify/react-native-skia';
import times from 'lodash/times';

import { type Color, type Light, toSkiaColor } from './color';
import type { SkiaApi } from './resources';
import { FILTER_LINEAR, MIPMAP_LINEAR, TILE_CLAMP } from './skiaEnums';

const OPACITY_STEP_COUNT = 64;

export interface GradientStop {
  y: number;
  color: Color;
}

/** Takes ownership of `shader`. */
function createShaderPaint(skia: SkiaApi, shader: SkShader): SkPaint {
  const paint = skia.Paint();
  paint.setShader(shader);
  shader.dispose();
  return paint;
}

/** Returns a paint for a vertical gradient. `stops` are ordered by `y`, in either direction. */
export function createGradientPaint(skia: SkiaApi, stops: GradientStop[], light?: Light): SkPaint {
  const startY = stops[0].y;
  const endY = stops[stops.length - 1].y;
  const shader = skia.Shader.MakeLinearGradient(
    { x: 0, y: startY },
    { x: 0, y: endY },
    stops.map(({ color }) => toSkiaColor(color, light)),
    stops.map(({ y }) => (y - startY) / (endY - startY)),
    TILE_CLAMP,
  );
  return createShaderPaint(skia, shader);
}

export function createDecalPaint(skia: SkiaApi, sheet: SkImage): SkPaint {
  return createShaderPaint(
    skia,
    sheet.makeShaderOptions(TILE_CLAMP, TILE_CLAMP, FILTER_LINEAR, MIPMAP_LINEAR),
  );
}

/** A paint for each opacity saves a `setAlphaf` call for each translucent image. */
export function createOpacityPaints(skia: SkiaApi): SkPaint[] {
  return times(OPACITY_STEP_COUNT + 1, (index) => {
    const paint = skia.Paint();
    paint.setAlphaf(index / OPACITY_STEP_COUNT);
    // Images carry their own soft edges, and anti-aliasing would open a seam between neighbours.
    paint.setAntiAlias(false);
    return paint;
  });
}

export function selectOpacityPaint(opacityPaints: SkPaint[], opacity: number): SkPaint {
  return opacityPaints[opacity === 1 ? OPACITY_STEP_COUNT : Math.round(opacity * OPACITY_STEP_COUNT)];
}
