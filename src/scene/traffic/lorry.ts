import { DIMENSIONS } from '../../simulation/dimensions';
import { ROAD_SPRITES } from '../assets.generated';
import { type Color, mixColors } from '../graphics/color';
import type { Painter } from '../graphics/painter';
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

const { widthM: WIDTH_M, lengthM: LENGTH_M } = DIMENSIONS.lorry;
const HALF_LENGTH_M = LENGTH_M / 2;
const CARGO = { lengthM: 5.6, floorM: 0.95, boardM: 0.75, topM: 3.1, ribSpacingM: 1.1 };
const CAB = { lengthM: 1.8, floorM: 0.45, topM: 2.5 };
const WHEELS = { radiusM: 0.48, xs: [-2.4, -1.3, 2.7] };
const TAIL_LAMP = { x: 0.68, y: 0.66, width: 0.42, height: 0.2 };
const HEADLAMP = { x: 0.68, y: 0.78, width: 0.38, height: 0.24 };
const ACROSS = { x: -WIDTH_M / 2, width: WIDTH_M };

interface LorryOptions {
  cabColor: Color;
  coverColor: Color;
}

/** Paints one side of the cargo body: a tarpaulin over a board in the cab's colour. */
function paintCargoSide(
  painter: Painter,
  { cabColor, coverColor }: LorryOptions,
  { x, width }: typeof ACROSS,
): void {
  const { floorM, boardM, topM, ribSpacingM } = CARGO;
  fillLongPanel(painter, { x, y: floorM, width, height: topM - floorM + 0.01 }, coverColor);
  fillLongPanel(painter, { x, y: floorM, width, height: boardM }, cabColor);
  for (const offsetM of getEvenPositions({ lengthM: width }, ribSpacingM)) {
    painter.fillRect({ x: x + offsetM - 0.04, y: floorM, width: 0.08, height: topM - floorM }, '#20204028');
  }
}

function paintFlank(painter: Painter, options: LorryOptions, isDetailed: boolean): void {
  const cabX = HALF_LENGTH_M - CAB.lengthM;
  fillLongPanel(painter, { x: -HALF_LENGTH_M, y: 0.55, width: LENGTH_M, height: 0.45 }, VEHICLE_COLORS.trim);
  paintCargoSide(painter, options, { x: -HALF_LENGTH_M, width: CARGO.lengthM });
  painter.fillRect(
    { x: cabX, y: CAB.floorM, width: CAB.lengthM, height: CAB.topM - CAB.floorM },
    options.cabColor,
  );
  painter.fillRect({ x: cabX + 0.55, y: 1.55, width: 1.1, height: 0.72 }, VEHICLE_COLORS.glass);
  paintWheels(painter, WHEELS, isDetailed);
}

function paintTyres(painter: Painter): void {
  fillPair(painter, { x: 0.55, y: 0.08, width: 0.56, height: 0.6 }, VEHICLE_COLORS.tyre);
}

function paintCabFront(painter: Painter, { cabColor }: LorryOptions): void {
  paintTyres(painter);
  painter.fillRect({ ...ACROSS, y: CAB.floorM, height: CAB.topM - CAB.floorM + 0.01 }, cabColor);
  painter.fillRect({ ...ACROSS, y: CAB.floorM - 0.05, height: 0.26 }, VEHICLE_COLORS.trim);
  painter.fillRect({ x: -1, y: 1.5, width: 2, height: 0.82 }, VEHICLE_COLORS.glassHighlight);
  painter.fillRect({ x: -0.55, y: 0.78, width: 1.1, height: 0.42 }, VEHICLE_COLORS.tyre);
  paintHeadlamps(painter, HEADLAMP);
}

function paintRear(painter: Painter, options: LorryOptions, isDetailed: boolean): void {
  paintTyres(painter);
  painter.fillRect({ ...ACROSS, y: 0.55, height: 0.45 }, VEHICLE_COLORS.trim);
  paintCargoSide(painter, options, ACROSS);
  paintTailLamps(painter, TAIL_LAMP, isDetailed);
  if (isDetailed) painter.drawDecal(ROAD_SPRITES.commercialPlate, { y: 0.75 });
}

export function createLorryModel(options: LorryOptions): VehicleModel {
  const createRoof = (topM: number, x: number, lengthM: number, color: Color) =>
    createRoofPlane(topM, (painter) =>
      fillLongPanel(
        painter,
        { x, y: -WIDTH_M / 2, width: lengthM, height: WIDTH_M },
        mixColors(color, '#ffffff', 0.22),
      ),
    );
  const body = [
    createGroundPlane({ widthM: WIDTH_M, lengthM: LENGTH_M, beamM: 10 }),
    createFrontPlane(CARGO.lengthM - HALF_LENGTH_M, (painter) => paintCargoSide(painter, options, ACROSS)),
    createRoof(CAB.topM, HALF_LENGTH_M - CAB.lengthM, CAB.lengthM, options.cabColor),
    ...createFlanks(WIDTH_M / 2, (painter, isDetailed) => paintFlank(painter, options, isDetailed)),
    createRoof(CARGO.topM, -HALF_LENGTH_M, CARGO.lengthM, options.coverColor),
    createFrontPlane(HALF_LENGTH_M, (painter) => paintCabFront(painter, options)),
    ...createRearPlanes(-HALF_LENGTH_M, (painter, isDetailed) => paintRear(painter, options, isDetailed)),
  ];
  return {
    body,
    ...createSignalLamps({ halfLengthM: HALF_LENGTH_M, tailLamp: TAIL_LAMP, headlamp: HEADLAMP }),
  };
}
