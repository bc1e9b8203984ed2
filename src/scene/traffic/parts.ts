// The parts that all vehicle models share.
import type { Side } from '../../simulation/types';
import { ROAD_SPRITES } from '../assets.generated';
import type { Color } from '../graphics/color';
import type { Painter } from '../graphics/painter';
import { type Box, getOvalPoints } from '../graphics/shapes';
import { createPlane, type Plane, type PlaneOptions } from '../props/plane';
import { BACKWARD, FORWARD, LEFT, RIGHT } from '../props/vector';
import { getSideSign } from '../world/stripGeometry';

export const VEHICLE_COLORS = {
  glass: '#27405a',
  glassHighlight: '#3d6283',
  tyre: '#252836',
  hub: '#d5dae2',
  trim: '#33303f',
  white: '#fffaf0',
};
const LAMP_COLORS = {
  head: { lamp: '#fffbe6', core: '#ffffff', glow: '#fff1c4e0' },
  tail: { lamp: '#6e1222', core: '#c22a34' },
  litTail: { lamp: '#b81c2c', core: '#ff6a5c', glow: '#ff303070' },
  brake: { lamp: '#ff1f2d', core: '#fff4ec', glow: '#ff8478d8' },
  indicator: { lamp: '#ffab1a', core: '#fff6c8', glow: '#ffb020d0' },
};
const LAMP_GLOW_M = 0.32;

/** Beyond this depth a vehicle omits its small planes. */
export const DETAIL_DEPTH_M = 48;
const SHADOW_DEPTH_M = 70;

export interface VehicleModel {
  body: Plane[];
  /** Drawn over the body while they are lit. */
  brakeLamps: Plane[];
  indicators: Record<Side, Plane[]>;
}

/** Without detail, it paints only rectangles, which all distant vehicles share one GPU draw for. */
export type PaintBody = (painter: Painter, isDetailed: boolean) => void;

/** Like `createPlane`, but visible at night. */
export function createBodyPlane(options: PlaneOptions, paint: (painter: Painter) => void): Plane {
  return createPlane(options, (painter) => painter.paintReflective(() => paint(painter)));
}

/** Returns a plane for each level of detail. */
export function createDetailLevels(options: PlaneOptions, paint: PaintBody): Plane[] {
  return [
    createBodyPlane({ ...options, minDepthM: DETAIL_DEPTH_M }, (painter) => paint(painter, false)),
    createBodyPlane({ ...options, maxDepthM: DETAIL_DEPTH_M }, (painter) => paint(painter, true)),
  ];
}

/** Returns both flanks. `paint` sees the vehicle's front on the right, with x = 0 at its middle. */
export function createFlanks(halfWidthM: number, paint: PaintBody): Plane[] {
  return [
    ...createDetailLevels(
      { origin: [-halfWidthM, 0, 0], xAxis: BACKWARD, shade: 0.35 },
      (painter, isDetailed) =>
        painter.paintTransformed({ scale: -1, scaleY: 1 }, () => paint(painter, isDetailed)),
    ),
    ...createDetailLevels({ origin: [halfWidthM, 0, 0], xAxis: FORWARD, shade: 0.8 }, paint),
  ];
}

export function paintWheels(
  painter: Painter,
  { xs, radiusM }: { xs: number[]; radiusM: number },
  isDetailed: boolean,
): void {
  for (const x of xs) {
    if (isDetailed) {
      painter.fillArea(getOvalPoints({ x, y: radiusM, radius: radiusM }, 20), VEHICLE_COLORS.tyre);
      painter.fillArea(getOvalPoints({ x, y: radiusM, radius: radiusM * 0.52 }, 16), VEHICLE_COLORS.hub);
    } else {
      painter.fillRect(
        { x: x - 0.85 * radiusM, y: 0.05, width: 1.7 * radiusM, height: 1.7 * radiusM },
        VEHICLE_COLORS.tyre,
      );
    }
  }
}

/** Returns `box`, which is on the right, and its mirror image. */
function getPair(box: Box): Box[] {
  return [box, { ...box, x: -box.x - box.width }];
}

export function fillPair(painter: Painter, rightBox: Box, color: Color): void {
  for (const box of getPair(rightBox)) painter.fillRect(box, color);
}

interface LampColors {
  lamp: Color;
  core: Color;
  glow?: Color;
}

function paintLamps(painter: Painter, boxes: Box[], { lamp, core, glow }: LampColors): void {
  for (const { x, y, width, height } of boxes) {
    const halo = {
      x: x + width / 2,
      y: y + height / 2,
      radius: width / 2 + LAMP_GLOW_M,
      radiusY: height / 2 + LAMP_GLOW_M,
    };
    if (glow) painter.fillGlow(halo, glow);
  }
  painter.paintEmissive(() => {
    for (const { x, y, width, height } of boxes) {
      painter.fillRect({ x, y, width, height }, lamp);
      painter.fillRect(
        { x: x + width * 0.14, y: y + height * 0.33, width: width * 0.72, height: height * 0.34 },
        core,
      );
    }
  });
}

export function paintBrakeLamps(painter: Painter, boxes: Box[]): void {
  paintLamps(painter, boxes, LAMP_COLORS.brake);
}

export function paintTailLamps(painter: Painter, rightLamp: Box, isDetailed: boolean): void {
  const { lamp, core, glow } = LAMP_COLORS.litTail;
  paintLamps(
    painter,
    getPair(rightLamp),
    painter.isNight ? { lamp, core, glow: isDetailed ? glow : undefined } : LAMP_COLORS.tail,
  );
}

export function paintHeadlamps(painter: Painter, rightLamp: Box): void {
  const { lamp, core, glow } = LAMP_COLORS.head;
  paintLamps(painter, getPair(rightLamp), { lamp, core, glow: painter.isNight ? glow : undefined });
}

interface LampLayout {
  halfLengthM: number;
  /** The right one of each pair, seen from outside. */
  tailLamp: Box;
  headlamp: Box;
}

export function createSignalLamps({
  halfLengthM,
  tailLamp,
  headlamp,
}: LampLayout): Omit<VehicleModel, 'body'> {
  const rear = { origin: [0, 0, -halfLengthM], xAxis: RIGHT } as const;
  const front = { origin: [0, 0, halfLengthM], xAxis: LEFT } as const;
  const createIndicator = (end: PlaneOptions, lamp: Box, scale: number) =>
    createPlane(end, (painter) =>
      painter.paintTransformed({ scale, scaleY: 1 }, () =>
        paintLamps(
          painter,
          [{ ...lamp, x: lamp.x + lamp.width * 0.4, width: lamp.width * 0.6 }],
          LAMP_COLORS.indicator,
        ),
      ),
    );
  const createIndicators = (side: Side) => [
    createIndicator(rear, tailLamp, getSideSign(side)),
    createIndicator(front, headlamp, -getSideSign(side)),
  ];
  return {
    brakeLamps: [createPlane(rear, (painter) => paintBrakeLamps(painter, getPair(tailLamp)))],
    indicators: { left: createIndicators('left'), right: createIndicators('right') },
  };
}

interface GroundOptions {
  widthM: number;
  lengthM: number;
  /** How far the headlights reach at night. */
  beamM: number;
}

/** Returns the shadow under a vehicle and, at night, the light that it throws on the road. */
export function createGroundPlane({ widthM, lengthM, beamM }: GroundOptions): Plane {
  return createPlane({ origin: [0, 0, 0], yAxis: FORWARD, maxDepthM: SHADOW_DEPTH_M }, (painter) => {
    if (painter.isNight && beamM > 0) {
      const beam = { y: lengthM / 2 + beamM * 0.36, radius: 1.6 + beamM * 0.1, radiusY: beamM * 0.56 };
      for (const x of [-0.8, 0.8]) painter.fillGlow({ ...beam, x }, '#fff1c478');
      painter.fillGlow({ x: 0, y: -lengthM / 2 - 0.4, radius: widthM, radiusY: 1.1 }, '#ff3b3b48');
    }
    painter.drawDecal(ROAD_SPRITES.vehicleShadow, { x: 0.12, y: 0.05, scale: widthM, scaleY: lengthM });
  });
}
