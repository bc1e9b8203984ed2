import type { SkCanvas, SkColor, SkImage, SkPaint } from '@shopify/react-native-skia';

import type { Frame } from '../frame';
import { toSkiaColor } from '../graphics/color';
import { getAmbientLight } from '../graphics/lighting';
import type { SkiaApi } from '../graphics/resources';
import type { Box } from '../graphics/shapes';
import { BLEND_SOURCE_IN, FILTER_LINEAR, MIPMAP_LINEAR } from '../graphics/skiaEnums';
import type { FaceStack } from './signLayout';

const BACK_COLOR = '#9aa3b2';
// In sign sizes. A white rim separates a face from the colours of the street behind it.
const RIM_WIDTH = 0.04;

/** Returns a paint that fills the shape of an image with one colour. */
function createSilhouettePaint(skia: SkiaApi, color: SkColor): SkPaint {
  const paint = skia.Paint();
  const filter = skia.ColorFilter.MakeBlend(color, BLEND_SOURCE_IN);
  paint.setColorFilter(filter);
  filter.dispose();
  return paint;
}

function createBackPaint(skia: SkiaApi, isNight: boolean): SkPaint {
  return createSilhouettePaint(skia, toSkiaColor(BACK_COLOR, getAmbientLight(isNight)));
}

function createRimPaint(skia: SkiaApi): SkPaint {
  return createSilhouettePaint(skia, toSkiaColor('#ffffff'));
}

/** Unlike a sprite, a face reaches the edges of its image, which jitter without anti-aliasing. */
function createFacePaint(skia: SkiaApi): SkPaint {
  return skia.Paint();
}

function drawImageInBox(
  canvas: SkCanvas,
  image: SkImage,
  { x, y, width, height }: Box,
  paint: SkPaint,
): void {
  canvas.save();
  canvas.concat([width / image.width(), 0, x, 0, height / image.height(), y, 0, 0, 1]);
  // Unlike `drawImageRectOptions`, this call uses mipmaps.
  canvas.drawImageOptions(image, 0, 0, FILTER_LINEAR, MIPMAP_LINEAR, paint);
  canvas.restore();
}

interface StackPlacement {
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
  const platePaint = resources.getPaint(isFrontVisible ? createRimPaint : createBackPaint);
  const facePaint = resources.getPaint(createFacePaint);
  platePaint.setAlphaf(opacity);
  facePaint.setAlphaf(opacity);
  const rim = RIM_WIDTH * size;
  for (const face of stack.faces) {
    const image = resources.getImage(face.source);
    if (!image) continue;
    const width = face.width * size;
    const height = face.height * size;
    const box = { x: x - width / 2, y: y - face.bottom * size - height, width, height };
    drawImageInBox(
      canvas,
      image,
      { x: box.x - rim, y: box.y - rim, width: width + 2 * rim, height: height + 2 * rim },
      platePaint,
    );
    if (isFrontVisible) drawImageInBox(canvas, image, box, facePaint);
  }
}
