// The parts that all vehicle models share.
import type { Side } from '../../simulation/types';
import { ROAD_SPRITES } from '../assets.generated';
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
  headlamp: '#fffbe6',
  tailLamp: '#6e1222',
  tailLampCore: '#c22a34',
};
const LAMP_COLORS = {
  brake: { lamp: '#ff1f2d', core: '#fff4ec', glow: '#ff8478d8' },
  indicator: { lamp: '#ffab1a', core: '#fff6c8', glow: '#ffb020d0' },
};
const LAMP_GLOW_M = 0.32;

/** Beyond this depth a vehicle omits its small planes. */
export const DETAIL_DEPTH_M = 42;

export interface VehicleModel {
  body: Plane[];
  /** Drawn over the body while they are lit. */
  brakeLamps: Plane[];
  indicators: Record<Side, Plane[]>;
}

/** Like `createPlane`, but visible at night. */
export function createBodyPlane(options: PlaneOptions, paint: (painter: Painter) => void): Plane {
  return createPlane(options, (painter) => painter.paintReflective(() => paint(painter)));
}

/** Returns both flanks. `paint` sees the vehicle's front on the right, with x = 0 at its middle. */
export function createFlanks(halfWidthM: number, paint: (painter: Painter) => void): Plane[] {
  return [
    createBodyPlane({ origin: [-halfWidthM, 0, 0], xAxis: BACKWARD, shade: 0.35 }, (painter) =>
      painter.paintTransformed({ scale: -1, scaleY: 1 }, () => paint(painter)),
    ),
    createBodyPlane({ origin: [halfWidthM, 0, 0], xAxis: FORWARD, shade: 0.8 }, paint),
  ];
}

export function paintWheel(painter: Painter, x: number, radius: number): void {
  painter.fillArea(getOvalPoints({ x, y: radius, radius }, 16), VEHICLE_COLORS.tyre);
  painter.fillArea(getOvalPoints({ x, y: radius, radius: radius * 0.52 }, 12), VEHICLE_COLORS.hub);
}

/** Calls `paint` with `box`, which is on the right, and with its mirror image. */
export function paintPair(box: Box, paint: (box: Box) => void): void {
  paint(box);
  paint({ ...box, x: -box.x - box.width });
}

function paintLampGlow(painter: Painter, { x, y, width, height }: Box, color: string): void {
  painter.fillGlow(
    {
      x: x + width / 2,
      y: y + height / 2,
      radius: width / 2 + LAMP_GLOW_M,
      radiusY: height / 2 + LAMP_GLOW_M,
    },
    color,
  );
}

function paintLamp(painter: Painter, box: Box, colors: { lamp: string; core: string; glow?: string }): void {
  const { x, y, width, height } = box;
  if (colors.glow) paintLampGlow(painter, box, colors.glow);
  painter.paintEmissive(() => {
    painter.fillRect(box, colors.lamp);
    painter.fillRect(
      { x: x + width * 0.14, y: y + height * 0.33, width: width * 0.72, height: height * 0.34 },
      colors.core,
    );
  });
}

export function paintBrakeLamp(painter: Painter, box: Box): void {
  paintLamp(painter, box, LAMP_COLORS.brake);
}

export function paintTailLamps(painter: Painter, rightLamp: Box): void {
  const colors = {
    lamp: VEHICLE_COLORS.tailLamp,
    core: VEHICLE_COLORS.tailLampCore,
    glow: painter.isNight ? '#ff303070' : undefined,
  };
  paintPair(rightLamp, (box) => paintLamp(painter, box, colors));
}

export function paintHeadlamps(painter: Painter, rightLamp: Box): void {
  const colors = {
    lamp: VEHICLE_COLORS.headlamp,
    core: '#ffffff',
    glow: painter.isNight ? '#fff1c4e0' : undefined,
  };
  paintPair(rightLamp, (box) => paintLamp(painter, box, colors));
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
        paintLamp(
          painter,
          { ...lamp, x: lamp.x + lamp.width * 0.4, width: lamp.width * 0.6 },
          LAMP_COLORS.indicator,
        ),
      ),
    );
  const createIndicators = (side: Side) => [
    createIndicator(rear, tailLamp, getSideSign(side)),
    createIndicator(front, headlamp, -getSideSign(side)),
  ];
  return {
    brakeLamps: [createPlane(rear, (painter) => paintPair(tailLamp, (box) => paintBrakeLamp(painter, box)))],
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
  return createPlane({ origin: [0, 0, 0], yAxis: FORWARD, maxDepthM: 2 * DETAIL_DEPTH_M }, (painter) => {
    if (painter.isNight && beamM > 0) {
      const beam = { y: lengthM / 2 + beamM * 0.36, radius: 1.6 + beamM * 0.1, radiusY: beamM * 0.56 };
      for (const x of [-0.8, 0.8]) painter.fillGlow({ ...beam, x }, '#fff1c478');
      painter.fillGlow({ x: 0, y: -lengthM / 2 - 0.4, radius: widthM, radiusY: 1.1 }, '#ff3b3b48');
    }
    painter.drawDecal(ROAD_SPRITES.vehicleShadow, { x: 0.12, y: 0.05, scale: widthM, scaleY: lengthM });
  });
}
