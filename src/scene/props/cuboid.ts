import type { Vector } from './vector';

/** (`x`, `z`) is the middle of the footprint and `y` the underside. All default to 0. */
export interface Cuboid {
  x?: number;
  y?: number;
  z?: number;
  widthM: number;
  heightM: number;
  lengthM: number;
}

/** `near` faces -z: an approaching driver, or the road in front of a roadside model. */
type CuboidSide = 'near' | 'far' | 'left' | 'right' | 'top' | 'bottom';

/** Returns the corners of each side for `createFace` or `createFacet`, starting with its lower edge. */
export function getCuboidSides(cuboid: Cuboid): Record<CuboidSide, Vector[]> {
  const { x = 0, y: bottom = 0, z = 0, widthM, heightM, lengthM } = cuboid;
  const left = x - widthM / 2;
  const right = x + widthM / 2;
  const near = z - lengthM / 2;
  const far = z + lengthM / 2;
  const top = bottom + heightM;
  const createWall = (fromX: number, fromZ: number, toX: number, toZ: number): Vector[] => [
    [fromX, bottom, fromZ],
    [toX, bottom, toZ],
    [toX, top, toZ],
    [fromX, top, fromZ],
  ];
  const createSlab = (y: number, fromZ: number, toZ: number): Vector[] => [
    [left, y, fromZ],
    [right, y, fromZ],
    [right, y, toZ],
    [left, y, toZ],
  ];
  return {
    near: createWall(left, near, right, near),
    far: createWall(right, far, left, far),
    left: createWall(left, far, left, near),
    right: createWall(right, near, right, far),
    top: createSlab(top, near, far),
    bottom: createSlab(bottom, far, near),
  };
}
