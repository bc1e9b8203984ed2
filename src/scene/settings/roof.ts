import { type Color, mixColors } from '../graphics/color';
import type { Painter } from '../graphics/painter';
import { getQuadPart, type Point } from '../graphics/shapes';
import { type Cuboid, getCuboidSides } from '../props/cuboid';
import { createFace, type Plane } from '../props/plane';
import type { Vector } from '../props/vector';

export const WALL_SIDES = ['far', 'left', 'right', 'near'] as const;
export type WallSide = (typeof WALL_SIDES)[number];

// Keeps a hip a quadrilateral, which the GPU batches.
const MIN_RIDGE_M = 0.3;
const DEFAULT_OVERHANG_M = 0.5;
/** Each stripe is a box in the unit square of a slope. */
const MATERIAL_STRIPES = {
  tiles: [0.22, 0.45, 0.68].map((y) => ({ x: 0, y, width: 1, height: 0.06 })),
  sheetMetal: [0.1, 0.28, 0.46, 0.64, 0.82].map((x) => ({ x, y: 0, width: 0.08, height: 1 })),
};

export interface Roof {
  shape: 'gable' | 'hip';
  /** The model axis that the ridge follows. */
  ridgeAxis: 'x' | 'z';
  riseM: number;
  color: Color;
  /** Defaults to tiles. */
  material?: keyof typeof MATERIAL_STRIPES;
  overhangM?: number;
}

export function isGableEnd({ shape, ridgeAxis }: Roof, side: WallSide): boolean {
  return shape === 'gable' && (ridgeAxis === 'z') === (side === 'near' || side === 'far');
}

/** Paints the triangle above a wall whose top edge has its middle at the origin, and the roof's edge. */
export function paintGable(painter: Painter, roof: Roof, wall: { widthM: number; color: Color }): void {
  const { riseM, color, overhangM = DEFAULT_OVERHANG_M } = roof;
  const halfWidthM = wall.widthM / 2 + overhangM;
  for (const x of [-halfWidthM, halfWidthM]) {
    const overlapM = -Math.sign(x) * (MIN_RIDGE_M / 2);
    // prettier-ignore
    painter.fillQuad([[overlapM, -0.05], [x, -0.05], [-overlapM, riseM], [overlapM, riseM]], wall.color);
  }
  for (const x of [-halfWidthM, halfWidthM]) {
    painter.fillLine({ from: [x, 0], to: [0, riseM + 0.05], width: 0.3 }, mixColors(color, '#402030', 0.14));
  }
}

function paintSlope(painter: Painter, outline: Point[], { color, material = 'tiles' }: Roof): void {
  const stripeColor = mixColors(color, '#402030', 0.13);
  for (const stripe of MATERIAL_STRIPES[material])
    painter.fillQuad(getQuadPart(outline, stripe), stripeColor);
  painter.fillLine({ from: outline[0], to: outline[1], width: 0.24 }, mixColors(color, '#402030', 0.3));
  painter.fillLine({ from: outline[3], to: outline[2], width: 0.3 }, mixColors(color, '#fff6e4', 0.45));
}

/** Returns the slope or the gable above each wall of `body`. */
export function getRoofSides(body: Cuboid, roof: Roof): { corners: Vector[]; isGable: boolean }[] {
  const { shape, ridgeAxis, riseM, overhangM = DEFAULT_OVERHANG_M } = roof;
  const y = (body.y ?? 0) + body.heightM;
  const widthM = body.widthM + (isGableEnd(roof, 'left') ? 0 : 2 * overhangM);
  const lengthM = body.lengthM + (isGableEnd(roof, 'near') ? 0 : 2 * overhangM);
  const hipsM = shape === 'hip' ? 0.8 * Math.min(widthM, lengthM) : 0;
  const eaves = getCuboidSides({ ...body, y, widthM, lengthM });
  const ridge = getCuboidSides({
    ...body,
    y: y + riseM,
    widthM: ridgeAxis === 'x' ? widthM - hipsM : MIN_RIDGE_M,
    lengthM: ridgeAxis === 'z' ? lengthM - hipsM : MIN_RIDGE_M,
  });
  return WALL_SIDES.map((side) => ({
    corners: [eaves[side][0], eaves[side][1], ridge[side][1], ridge[side][0]],
    isGable: isGableEnd(roof, side),
  }));
}

/** Returns the slopes of a roof on top of `body`. */
export function createRoof(body: Cuboid, roof: Roof): Plane[] {
  return getRoofSides(body, roof)
    .filter(({ isGable }) => !isGable)
    .map(({ corners }) =>
      createFace(corners, {
        color: roof.color,
        decorate: (painter, outline) => paintSlope(painter, outline, roof),
      }),
    );
}
