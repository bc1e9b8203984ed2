/** x points right, y up and z towards the viewer. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function getLength(x: number, y: number, z = 0): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function normalizeVector({ x, y, z }: Vector): Vector {
  const length = getLength(x, y, z);
  return { x: x / length, y: y / length, z: z / length };
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function movePoint(point: Vector, direction: Vector, distance: number): Vector {
  return {
    x: point.x + direction.x * distance,
    y: point.y + direction.y * distance,
    z: point.z + direction.z * distance,
  };
}

export function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}
