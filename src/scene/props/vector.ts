/** Metres in a model's frame: x to its right, y up, z forward. */
export type Vector = readonly [x: number, y: number, z: number];

export const RIGHT: Vector = [1, 0, 0];
export const LEFT: Vector = [-1, 0, 0];
export const UP: Vector = [0, 1, 0];
export const FORWARD: Vector = [0, 0, 1];
export const BACKWARD: Vector = [0, 0, -1];

export function subtractVectors(first: Vector, second: Vector): Vector {
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function getCrossProduct(first: Vector, second: Vector): Vector {
  return [
    first[1] * second[2] - first[2] * second[1],
    first[2] * second[0] - first[0] * second[2],
    first[0] * second[1] - first[1] * second[0],
  ];
}

export function normalizeVector(vector: Vector): Vector {
  const length = Math.sqrt(getDotProduct(vector, vector));
  return [vector[0] / length, vector[1] / length, vector[2] / length];
}

/** Returns the unit normal on the side from which `corners` run anticlockwise. */
export function getFaceNormal(corners: readonly Vector[]): Vector {
  const firstEdge = subtractVectors(corners[1], corners[0]);
  const lastEdge = subtractVectors(corners[corners.length - 1], corners[0]);
  return normalizeVector(getCrossProduct(lastEdge, firstEdge));
}

const SUN_DIRECTION = normalizeVector([-0.62, 0.62, -0.42]);

/** Returns the shade of a surface of a model that points along the road. */
export function getShade(normal: Vector): number {
  return Math.max(0, Math.min(1, 0.8 - 1.3 * getDotProduct(normal, SUN_DIRECTION)));
}
