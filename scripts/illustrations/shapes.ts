import { getLength, type Vector } from './vector';

/** The signed distance from a point to a surface, negative inside. Every shape is centred on the origin. */
export type Shape = (point: Vector) => number;

/** The signed distance to an outline in the xy plane. */
export type Outline = (x: number, y: number) => number;

interface BoxOptions {
  width: number;
  height: number;
  depth: number;
  rounding: number;
}

/** Intersects perpendicular slabs, given the distance to each, and rounds the edges between them. */
function intersectSlabs(first: number, second: number, rounding: number, third = -Infinity): number {
  const x = first + rounding;
  const y = second + rounding;
  const z = third + rounding;
  return (
    getLength(Math.max(x, 0), Math.max(y, 0), Math.max(z, 0)) + Math.min(Math.max(x, y, z), 0) - rounding
  );
}

export function createSphere(radius: number): Shape {
  return ({ x, y, z }) => getLength(x, y, z) - radius;
}

export function createBox({ width, height, depth, rounding }: BoxOptions): Shape {
  return ({ x, y, z }) =>
    intersectSlabs(Math.abs(x) - width / 2, Math.abs(y) - height / 2, rounding, Math.abs(z) - depth / 2);
}

/** An upright cylinder or truncated cone. */
export function createColumn(options: {
  radius: number;
  topRadius?: number;
  height: number;
  rounding: number;
}): Shape {
  const { radius, topRadius = radius, height, rounding } = options;
  const slope = (topRadius - radius) / height;
  const slant = getLength(1, slope);
  return ({ x, y, z }) =>
    intersectSlabs(
      (getLength(x, z) - radius - slope * (y + height / 2)) / slant,
      Math.abs(y) - height / 2,
      rounding,
    );
}

/** A torus that faces the viewer. */
export function createRing({ radius, tubeRadius }: { radius: number; tubeRadius: number }): Shape {
  return ({ x, y, z }) => getLength(getLength(x, y) - radius, z) - tubeRadius;
}

export function createCircleOutline(radius: number): Outline {
  return (x, y) => getLength(x, y) - radius;
}

/** An equilateral triangle that points up. */
export function createTriangleOutline({
  inradius,
  rounding,
}: {
  inradius: number;
  rounding: number;
}): Outline {
  const coreRadius = inradius - rounding;
  const halfSide = coreRadius * Math.sqrt(3);
  const sectorAngle = (2 * Math.PI) / 3;
  return (x, y) => {
    const angle = Math.atan2(x, -y);
    const angleFromNormal = angle - sectorAngle * Math.round(angle / sectorAngle);
    const acrossSide = getLength(x, y) * Math.cos(angleFromNormal) - coreRadius;
    const pastCorner = Math.max(getLength(x, y) * Math.abs(Math.sin(angleFromNormal)) - halfSide, 0);
    return Math.sign(acrossSide) * getLength(acrossSide, pastCorner) - rounding;
  };
}

export function extrudeOutline(
  outline: Outline,
  { depth, rounding }: { depth: number; rounding: number },
): Shape {
  return ({ x, y, z }) => intersectSlabs(outline(x, y), Math.abs(z) - depth / 2, rounding);
}

/** A cylinder that faces the viewer. */
export function createDisc(options: { radius: number; depth: number; rounding: number }): Shape {
  return extrudeOutline(createCircleOutline(options.radius), options);
}

/** Removes `cutter` from `shape`, leaving an edge softened over `rounding`. */
export function subtractShape(shape: Shape, cutter: Shape, rounding: number): Shape {
  return (point) => {
    const shapeDistance = shape(point);
    const cavityDistance = -cutter(point);
    const overlap = Math.max(rounding - Math.abs(shapeDistance - cavityDistance), 0);
    return Math.max(shapeDistance, cavityDistance) + (overlap * overlap) / (4 * rounding);
  };
}
