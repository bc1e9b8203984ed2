import minBy from 'lodash/minBy';

import { toRadians } from '../../src/road/geometry';
import type { Color } from './palette';
import type { Shape } from './shapes';
import type { Vector } from './vector';

export interface Solid {
  getDistance: Shape;
  getColor: (point: Vector) => Color;
}

interface Placement extends Partial<Vector> {
  /** Anticlockwise seen from above. */
  yawDeg?: number;
  /** Anticlockwise seen from the front, applied before `yawDeg`. */
  rollDeg?: number;
  scale?: number;
}

/** Evaluates `solid` at `toLocalPoint(point)`, which must preserve distances apart from `scale`. */
export function transformSolid(solid: Solid, toLocalPoint: (point: Vector) => Vector, scale = 1): Solid {
  return {
    getDistance: (point) => solid.getDistance(toLocalPoint(point)) * scale,
    getColor: (point) => solid.getColor(toLocalPoint(point)),
  };
}

export function placeSolid(solid: Solid, placement: Placement): Solid {
  const { x = 0, y = 0, z = 0, yawDeg = 0, rollDeg = 0, scale = 1 } = placement;
  const [cosYaw, sinYaw] = [Math.cos(toRadians(yawDeg)), Math.sin(toRadians(yawDeg))];
  const [cosRoll, sinRoll] = [Math.cos(toRadians(rollDeg)), Math.sin(toRadians(rollDeg))];

  function toLocalPoint(point: Vector): Vector {
    const right = (point.x - x) * cosYaw - (point.z - z) * sinYaw;
    const up = point.y - y;
    return {
      x: (right * cosRoll + up * sinRoll) / scale,
      y: (up * cosRoll - right * sinRoll) / scale,
      z: ((point.x - x) * sinYaw + (point.z - z) * cosYaw) / scale,
    };
  }

  return transformSolid(solid, toLocalPoint, scale);
}

/** A `paint` function receives points in the shape's own coordinates. */
export function createSolid(shape: Shape, paint: Color | Solid['getColor'], placement?: Placement): Solid {
  const solid = { getDistance: shape, getColor: typeof paint === 'function' ? paint : () => paint };
  return placement ? placeSolid(solid, placement) : solid;
}

/** Adds the mirror image of a solid that lies at positive x. */
export function mirrorSolid(solid: Solid): Solid {
  return transformSolid(solid, ({ x, y, z }) => ({ x: Math.abs(x), y, z }));
}

export function groupSolids(solids: Solid[]): Solid {
  return {
    getDistance(point) {
      let distance = Infinity;
      for (const solid of solids) distance = Math.min(distance, solid.getDistance(point));
      return distance;
    },
    getColor: (point) => minBy(solids, (solid) => solid.getDistance(point))!.getColor(point),
  };
}
