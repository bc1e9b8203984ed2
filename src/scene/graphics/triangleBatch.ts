import type { SkCanvas, SkColor, SkPaint, SkPoint } from '@shopify/react-native-skia';

import type { SkiaApi } from './resources';
import { getOvalPoints, type Oval } from './shapes';
import { BLEND_DESTINATION, VERTEX_TRIANGLES } from './skiaEnums';

const GLOW_DIRECTIONS = getOvalPoints({ x: 0, y: 0, radius: 1 }, 12);
const GLOW_RING_OPACITIES = [0.68, 0.2, 0];

/** Coloured triangles for one `drawVertices` call, which has no anti-aliasing and therefore no seams. */
export interface TriangleBatch {
  points: SkPoint[];
  colors: SkColor[];
  indices: number[];
}

export function createTriangleBatch(): TriangleBatch {
  return { points: [], colors: [], indices: [] };
}

/** Adds a fan of triangles from the first of `corners`. */
export function addPolygon(
  { points, colors, indices }: TriangleBatch,
  corners: SkPoint[],
  color: SkColor,
): void {
  const firstIndex = points.length;
  for (let index = 0; index < corners.length; index++) {
    points.push(corners[index]);
    colors.push(color);
    if (index > 1) indices.push(firstIndex, firstIndex + index - 1, firstIndex + index);
  }
}

/** Adds an oval whose opacity falls to 0 at its rim. */
export function addGlow({ points, colors, indices }: TriangleBatch, oval: Oval, color: SkColor): void {
  const { x, y, radius, radiusY = radius } = oval;
  const directionCount = GLOW_DIRECTIONS.length;
  const centerIndex = points.length;
  points.push({ x, y });
  colors.push(color);
  GLOW_RING_OPACITIES.forEach((opacity, ringIndex) => {
    const ratio = (ringIndex + 1) / GLOW_RING_OPACITIES.length;
    const ringColor = Float32Array.of(color[0], color[1], color[2], color[3] * opacity);
    const firstIndex = points.length;
    GLOW_DIRECTIONS.forEach((direction, index) => {
      points.push({ x: x + direction[0] * radius * ratio, y: y + direction[1] * radiusY * ratio });
      colors.push(ringColor);
      const current = firstIndex + index;
      const next = firstIndex + ((index + 1) % directionCount);
      if (ringIndex === 0) indices.push(centerIndex, current, next);
      else
        indices.push(
          current,
          next,
          next - directionCount,
          current,
          next - directionCount,
          current - directionCount,
        );
    });
  });
}

export function drawTriangleBatch(
  canvas: SkCanvas,
  { points, colors, indices }: TriangleBatch,
  { skia, paint }: { skia: SkiaApi; paint: SkPaint },
): void {
  if (indices.length === 0) return;
  const vertices = skia.MakeVertices(VERTEX_TRIANGLES, points, null, colors, indices);
  canvas.drawVertices(vertices, BLEND_DESTINATION, paint);
  vertices.dispose();
}
