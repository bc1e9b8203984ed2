import { DIMENSIONS } from '../../simulation/dimensions';
import { type Color, mixColors } from '../graphics/color';
import type { Painter } from '../graphics/painter';
import { getQuadPart, type Point } from '../graphics/shapes';
import type { Sprite } from '../graphics/sprite';
import { createFace, createPlane, type FaceOptions, type Plane } from '../props/plane';
import { LEFT, RIGHT, type Vector } from '../props/vector';
import {
  createBodyPlane,
  createDetailLevels,
  createFlanks,
  createGroundPlane,
  createSignalLamps,
  DETAIL_DEPTH_M,
  fillPair,
  paintBrakeLamps,
  paintHeadlamps,
  paintTailLamps,
  paintWheels,
  VEHICLE_COLORS,
  type VehicleModel,
} from './parts';

const HALF_LENGTH_M = DIMENSIONS.car.lengthM / 2;
const HALF_WIDTH_M = DIMENSIONS.car.widthM / 2;
// Further away, the roof and the boot are thinner than a pixel.
const LEVEL_PANEL_DEPTH_M = 75;
const SIDE_WINDOW_DEPTH_M = 110;
const SILL_M = 0.26;
const WHEELS = { xs: [-1.32, 1.32], radiusM: 0.37 };
const TAIL_LAMP = { x: 0.42, y: 0.74, width: 0.44, height: 0.18 };
const HEADLAMP = { x: 0.46, y: 0.6, width: 0.38, height: 0.17 };

/** A horizontal edge across the body. */
interface Rib {
  z: number;
  y: number;
  halfWidthM: number;
}

const RIBS = {
  tail: { z: -HALF_LENGTH_M, y: 0.98, halfWidthM: HALF_WIDTH_M },
  rearWindow: { z: -1.6, y: 1.06, halfWidthM: HALF_WIDTH_M - 0.02 },
  roofRear: { z: -0.98, y: 1.53, halfWidthM: 0.68 },
  roofFront: { z: 0.35, y: 1.55, halfWidthM: 0.68 },
  windscreen: { z: 1.05, y: 1.06, halfWidthM: HALF_WIDTH_M - 0.02 },
  nose: { z: HALF_LENGTH_M, y: 0.84, halfWidthM: HALF_WIDTH_M },
} satisfies Record<string, Rib>;

interface CarOptions {
  color: Color;
  plate: Sprite;
  roofSign?: { color: Color; label: Sprite };
  beamM?: number;
}

function getRibEnd({ z, y, halfWidthM }: Rib, sideSign: number): Vector {
  return [sideSign * halfWidthM, y, z];
}

function createBodyFace(corners: Vector[], options: FaceOptions): Plane {
  return createFace(corners, { ...options, isReflective: true });
}

function createTopPanel(rear: Rib, front: Rib, options: FaceOptions): Plane {
  return createBodyFace(
    [getRibEnd(rear, -1), getRibEnd(rear, 1), getRibEnd(front, 1), getRibEnd(front, -1)],
    options,
  );
}

function paintWindow(painter: Painter, outline: Point[]): void {
  const glass = getQuadPart(outline, { x: 0.07, y: 0.1, width: 0.86, height: 0.8 });
  const [[, bottom], , [, top]] = glass;
  painter.fillQuad(glass, VEHICLE_COLORS.glass);
  painter.fillQuad(
    getQuadPart(glass, { x: 0, y: 0.62, width: 1, height: 0.38 }),
    VEHICLE_COLORS.glassHighlight,
  );
  // prettier-ignore
  painter.fillQuad([[-0.42, bottom], [-0.18, bottom], [0.16, top], [-0.06, top]], '#ffffff20');
}

function createSideWindows(color: Color, sideSign: number): Plane {
  const { rearWindow, windscreen, roofFront, roofRear } = RIBS;
  const ribs =
    sideSign > 0
      ? [rearWindow, windscreen, roofFront, roofRear]
      : [windscreen, rearWindow, roofRear, roofFront];
  return createBodyFace(
    ribs.map((rib) => getRibEnd(rib, sideSign)),
    {
      color,
      maxDepthM: SIDE_WINDOW_DEPTH_M,
      decorate(painter, outline) {
        for (const x of [0.08, 0.52]) {
          painter.fillQuad(
            getQuadPart(outline, { x, y: 0.1, width: 0.4, height: 0.76 }),
            VEHICLE_COLORS.glass,
          );
        }
      },
    },
  );
}

function paintFlank(painter: Painter, color: Color, darkColor: Color): void {
  const ribs = [RIBS.tail, RIBS.rearWindow, RIBS.windscreen, RIBS.nose];
  ribs.slice(1).forEach((front, index) => {
    const rear = ribs[index];
    const rearZ = rear.z - (index > 0 ? 0.3 : 0);
    // prettier-ignore
    painter.fillQuad([[rearZ, SILL_M], [front.z, SILL_M], [front.z, front.y + 0.02], [rearZ, rear.y]], color);
  });
  painter.fillRect({ x: -HALF_LENGTH_M, y: SILL_M, width: 2 * HALF_LENGTH_M, height: 0.16 }, darkColor);
  for (const x of [-0.85, 0.05]) painter.fillRect({ x, y: 0.86, width: 0.22, height: 0.05 }, darkColor);
}

function paintEnd(painter: Painter, rib: Rib, color: Color, darkColor: Color): void {
  const across = { x: -HALF_WIDTH_M - 0.01, width: 2 * HALF_WIDTH_M + 0.02 };
  fillPair(painter, { x: 0.56, y: 0.1, width: 0.32, height: 0.3 }, VEHICLE_COLORS.tyre);
  painter.fillRect({ ...across, y: SILL_M, height: rib.y - SILL_M + 0.01 }, color);
  painter.fillRect({ ...across, y: SILL_M - 0.01, height: 0.26 }, darkColor);
  painter.fillRect({ x: -0.66, y: SILL_M - 0.02, width: 1.32, height: 0.11 }, VEHICLE_COLORS.trim);
}

function paintRearTrim(painter: Painter, lightColor: Color): void {
  painter.fillRect({ x: -HALF_WIDTH_M, y: 0.5, width: 2 * HALF_WIDTH_M, height: 0.035 }, lightColor);
  painter.fillRect({ x: -0.5, y: 0.81, width: 1, height: 0.05 }, '#4a1622');
}

function createRoofSign({ color, label }: NonNullable<CarOptions['roofSign']>): Plane[] {
  const { width } = label.bounds;
  return [RIGHT, LEFT].map((xAxis) =>
    createPlane({ origin: [0, RIBS.roofRear.y, -0.3], xAxis, maxDepthM: 2 * DETAIL_DEPTH_M }, (painter) =>
      painter.paintEmissive(() => {
        painter.fillRect({ x: -width / 2, y: 0, width, height: 0.34 }, mixColors(color, '#ffffff', 0.45));
        painter.fillRect({ x: -width / 2, y: 0, width, height: 0.29 }, color);
        painter.drawDecal(label, { y: 0.135 });
      }),
    ),
  );
}

/** It shows against the dark rear window, also on a red car. */
const HIGH_BRAKE_LAMP = createPlane({ origin: [0, 1.17, -1.46], maxDepthM: DETAIL_DEPTH_M }, (painter) =>
  paintBrakeLamps(painter, [{ x: -0.26, y: 0, width: 0.52, height: 0.09 }]),
);

export function createCarModel({ color, plate, roofSign, beamM = 9 }: CarOptions): VehicleModel {
  const lightColor = mixColors(color, '#ffffff', 0.2);
  const darkColor = mixColors(color, '#301830', 0.24);
  const paintSheen = (painter: Painter, outline: Point[]) =>
    painter.fillQuad(getQuadPart(outline, { x: 0.12, y: 0.06, width: 0.76, height: 0.9 }), '#ffffff1e');
  const body = [
    createGroundPlane({ ...DIMENSIONS.car, beamM }),
    ...createFlanks(HALF_WIDTH_M, (painter, isDetailed) => {
      paintFlank(painter, color, darkColor);
      paintWheels(painter, WHEELS, isDetailed);
    }),
    createTopPanel(RIBS.windscreen, RIBS.nose, { color: lightColor, decorate: paintSheen }),
    createBodyPlane({ origin: [0, 0, 0.72], isTwoSided: true, maxDepthM: DETAIL_DEPTH_M }, (painter) =>
      fillPair(painter, { x: 0.85, y: 1.06, width: 0.25, height: 0.15 }, darkColor),
    ),
    createTopPanel(RIBS.tail, RIBS.rearWindow, { color: lightColor, maxDepthM: LEVEL_PANEL_DEPTH_M }),
    createSideWindows(color, -1),
    createSideWindows(color, 1),
    createTopPanel(RIBS.roofFront, RIBS.windscreen, { color, decorate: paintWindow }),
    createTopPanel(RIBS.rearWindow, RIBS.roofRear, { color, decorate: paintWindow }),
    createTopPanel(RIBS.roofRear, RIBS.roofFront, {
      color: lightColor,
      decorate: paintSheen,
      maxDepthM: LEVEL_PANEL_DEPTH_M,
    }),
    createBodyPlane({ origin: [0, 0, HALF_LENGTH_M], xAxis: LEFT, shade: 0.3 }, (painter) => {
      paintEnd(painter, RIBS.nose, color, darkColor);
      painter.fillRect({ x: -0.38, y: 0.56, width: 0.76, height: 0.18 }, VEHICLE_COLORS.tyre);
      paintHeadlamps(painter, HEADLAMP);
    }),
    ...createDetailLevels({ origin: [0, 0, -HALF_LENGTH_M], shade: 0.1 }, (painter, isDetailed) => {
      paintEnd(painter, RIBS.tail, color, darkColor);
      paintRearTrim(painter, lightColor);
      paintTailLamps(painter, TAIL_LAMP, isDetailed);
      if (isDetailed) painter.drawDecal(plate, { y: 0.655 });
    }),
    ...(roofSign ? createRoofSign(roofSign) : []),
  ];
  const { brakeLamps, indicators } = createSignalLamps({
    halfLengthM: HALF_LENGTH_M,
    tailLamp: TAIL_LAMP,
    headlamp: HEADLAMP,
  });
  return { body, brakeLamps: [...brakeLamps, HIGH_BRAKE_LAMP], indicators };
}
