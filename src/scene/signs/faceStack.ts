import type { Frame } from '../frame';
import { toSkiaColor } from '../graphics/color';
import { getAmbientLight } from '../graphics/lighting';
import { selectOpacityPaint } from '../graphics/paints';
import type { SkiaApi } from '../graphics/resources';
import { BLEND_SOURCE_IN, FILTER_LINEAR, MIPMAP_LINEAR } from '../graphics/skiaEnums';
import type { FaceStack } from './signLayout';

const BACK_COLOR = '#9aa3b2';

function createBackPaint(skia: SkiaApi, isNight: boolean) {
  const paint = skia.Paint();
  const filter = skia.ColorFilter.MakeBlend(
    toSkiaColor(BACK_COLOR, getAmbientLight(isNight)),
    BLEND_SOURCE_IN,
  );
  paint.setColorFilter(filter);
  filter.dispose();
  return paint;
}

export interface StackPlacement {
  /** The middle of the stack's lower edge. */
  x: number;
  y: number;
  size: number;
  opacity: number;
  isFrontVisible: boolean;
}

export function drawFaceStack(
  { canvas, resources }: Frame,
  stack: FaceStack,
  placement: StackPlacement,
): void {
  const { x, y, size, opacity, isFrontVisible } = placement;
  const paint = isFrontVisible
    ? selectOpacityPaint(resources.opacityPaints, opacity)
    : resources.getPaint(createBackPaint);
  for (const { source, width, height, bottom } of stack.faces) {
    const image = resources.getImage(source);
    if (!image) continue;
    canvas.save();
    canvas.translate(x - (width * size) / 2, y - (bottom + height) * size);
    canvas.scale((width * size) / image.width(), (height * size) / image.height());
    // Unlike `drawImageRectOptions`, this call uses mipmaps.
    canvas.drawImageOptions(image, 0, 0, FILTER_LINEAR, MIPMAP_LINEAR, paint);
    canvas.restore();
  }
}
