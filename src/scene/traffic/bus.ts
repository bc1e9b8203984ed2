import { DIMENSIONS } from '../../simulation/dimensions';
import { ROAD_SPRITES } from '../assets.generated';
import { type Color, mixColors } from '../graphics/color';
import type { Painter } from '../graphics/painter';
import type { Sprite } from '../graphics/sprite';
import { getEvenPositions } from '../world/course';
import { createFrontPlane, createRearPlanes, createRoofPlane, fillLongPanel } from './boxBody';
import {
  createFlanks,
  createGroundPlane,
  createSignalLamps,
  fillPair,
  paintHeadlamps,
  paintTailLamps,
  paintWheels,
  VEHICLE_COLORS,
  type VehicleModel,
} from './parts';

const FLOOR_M = 0.35;
const WHEEL_RADIUS_M = 0.5;
const WINDOW = { spacingM: 1.4, widthM: 1.26, heightM: 1.05, roofMarginM: 0.34 };
const TAIL_LAMP = { x: 0.8, y: 0.8, width: 0.32, height: 0.42 };
const HEADLAMP = { x: 0.68, y: 0.7, width: 0.42, height: 0.22 };

interface BusOptions {
  kind: 'bus' | 'coach';
  heightM: number;
  upperColor: Color;
  lowerColor: Color;
  stripeColor: Color;
  destination: Sprite;
}

function paintLivery(painter: Painter, options: BusOptions, widthM: number): void {
  const across = { x: -widthM / 2 - 0.01, width: widthM + 0.02 };
  const waistM = getWindowSill(options) - 0.25;
  fillLongPanel(
    painter,
    { ...across, y: waistM - 0.1, height: options.heightM - waistM + 0.11 },
    options.upperColor,
  );
  fillLongPanel(painter, { ...across, y: FLOOR_M, height: waistM - FLOOR_M }, options.lowerColor);
  painter.fillRect({ ...across, y: waistM - 0.06, height: 0.14 }, options.stripeColor);
  painter.fillRect({ ...across, y: FLOOR_M - 0.01, height: 0.2 }, VEHICLE_COLORS.trim);
}

function getWindowSill({ heightM }: BusOptions): number {
  return heightM - WINDOW.roofMarginM - WINDOW.heightM;
}

function paintFlank(painter: Painter, options: BusOptions, isDetailed: boolean): void {
  const { lengthM } = DIMENSIONS[options.kind];
  const glazedM = lengthM - 0.5;
  paintLivery(painter, options, lengthM);
  for (const offsetM of getEvenPositions({ lengthM: glazedM }, WINDOW.spacingM)) {
    const x = offsetM - (glazedM + WINDOW.widthM) / 2;
    painter.fillRect(
      { x, y: getWindowSill(options), width: WINDOW.widthM, height: WINDOW.heightM },
      painter.isNight ? '#ffe6a8' : VEHICLE_COLORS.glass,
    );
  }
  paintWheels(painter, { xs: [-0.27 * lengthM, 0.3 * lengthM], radiusM: WHEEL_RADIUS_M }, isDetailed);
}

function paintEnd(painter: Painter, options: BusOptions, glassHeightM: number): void {
  const { widthM } = DIMENSIONS[options.kind];
  const topM = options.heightM - 0.2;
  const across = { x: 0.16 - widthM / 2, width: widthM - 0.32 };
  fillPair(painter, { x: widthM / 2 - 0.55, y: 0.1, width: 0.5, height: 0.4 }, VEHICLE_COLORS.tyre);
  paintLivery(painter, options, widthM);
  painter.fillRect(
    { ...across, y: topM - glassHeightM, height: glassHeightM },
    VEHICLE_COLORS.glassHighlight,
  );
  painter.fillRect({ ...across, y: topM - 0.48, height: 0.48 }, VEHICLE_COLORS.tyre);
  painter.drawDecal(options.destination, { y: topM - 0.26 });
  painter.drawDecal(ROAD_SPRITES.commercialPlate, { y: 0.72 });
}

export function createBusModel(options: BusOptions): VehicleModel {
  const { widthM, lengthM } = DIMENSIONS[options.kind];
  const halfLengthM = lengthM / 2;
  const body = [
    createGroundPlane({ widthM, lengthM, beamM: 10 }),
    ...createFlanks(widthM / 2, (painter, isDetailed) => paintFlank(painter, options, isDetailed)),
    createRoofPlane(options.heightM, (painter) => {
      fillLongPanel(
        painter,
        { x: -halfLengthM, y: -widthM / 2, width: lengthM, height: widthM },
        mixColors(options.upperColor, '#ffffff', 0.4),
      );
      painter.fillRect({ x: -1.4, y: -0.75, width: 2.6, height: 1.5 }, '#d3d9e2');
      for (const x of [-3.4, 2.6]) painter.fillRect({ x, y: -0.4, width: 0.8, height: 0.8 }, '#d3d9e2');
    }),
    createFrontPlane(halfLengthM, (painter) => {
      paintEnd(painter, options, 1.65);
      paintHeadlamps(painter, HEADLAMP);
    }),
    ...createRearPlanes(-halfLengthM, (painter, isDetailed) => {
      paintEnd(painter, options, 1.15);
      paintTailLamps(painter, TAIL_LAMP, isDetailed);
    }),
  ];
  return { body, ...createSignalLamps({ halfLengthM, tailLamp: TAIL_LAMP, headlamp: HEADLAMP }) };
}
