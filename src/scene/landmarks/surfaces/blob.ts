import { pickNumber, type Random } from '../../../content/random';
import { getOvalPoints, type Oval, type Point } from '../../graphics/shapes';

const MIN_RADIUS_RATIO = 0.8;

/** Returns an irregular outline inside the unit circle, which `fitOutline` positions. */
export function createBlob(random: Random, pointCount: number): Point[] {
  const phaseRad = random() * 2 * Math.PI;
  return getOvalPoints({ x: 0, y: 0, radius: 1 }, pointCount).map(([x, y]) => {
    const lobeRatio = (1 + Math.sin(3 * Math.atan2(y, x) + phaseRad)) / 2;
    const radius = MIN_RADIUS_RATIO + (1 - MIN_RADIUS_RATIO) * lobeRatio * pickNumber(random, 0.8, 1);
    return [x * radius, y * radius];
  });
}

export function fitOutline(outline: Point[], { x, y, radius, radiusY = radius }: Oval): Point[] {
  return outline.map((point) => [x + point[0] * radius, y + point[1] * radiusY]);
}
