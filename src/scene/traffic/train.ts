import { DIMENSIONS } from '../../simulation/dimensions';
import type { Painter } from '../graphics/painter';
import { getEvenPositions } from '../world/course';
import { createFrontPlane, createRearPlanes, createRoofPlane, fillLongPanel } from './boxBody';
import {
  createFlanks,
  createGroundPlane,
  fillPair,
  paintHeadlamps,
  paintWheels,
  VEHICLE_COLORS,
  type VehicleModel,
} from './parts';

type RailVehicleKind = 'locomotive' | 'carriage';

const HEIGHTS = { frameM: 0.5, floorM: 0.95, waistM: 2.1, sillM: 2.35, roofM: 3.8 };
const WINDOW = { spacingM: 1.6, widthM: 1.15, heightM: 0.85 };
const WHEELS = { radiusM: 0.45, xs: [-5.6, -4.2, 4.2, 5.6] };
const LIVERIES = {
  locomotive: { upper: '#e2453a', lower: '#c53432', stripe: '#fff3dc', roof: '#8f98a8' },
  carriage: { upper: '#fff3dc', lower: '#2468b8', stripe: '#e2453a', roof: '#c9d0da' },
};

function paintLivery(painter: Painter, kind: RailVehicleKind, widthM: number): void {
  const { frameM, floorM, waistM, roofM } = HEIGHTS;
  const { upper, lower, stripe } = LIVERIES[kind];
  const across = { x: -widthM / 2, width: widthM };
  fillLongPanel(
    painter,
    { x: 0.3 - widthM / 2, width: widthM - 0.6, y: frameM, height: floorM },
    VEHICLE_COLORS.trim,
  );
  fillLongPanel(painter, { ...across, y: waistM, height: roofM - waistM + 0.01 }, upper);
  fillLongPanel(painter, { ...across, y: floorM, height: waistM - floorM }, lower);
  painter.fillRect({ ...across, y: waistM - 0.14, height: 0.22 }, stripe);
}

function paintWindows(painter: Painter, kind: RailVehicleKind, lengthM: number): void {
  const window = { y: HEIGHTS.sillM, width: WINDOW.widthM, height: WINDOW.heightM };
  if (kind === 'locomotive') {
    fillPair(painter, { ...window, x: lengthM / 2 - 1.7 }, VEHICLE_COLORS.glass);
    for (const x of [-3.9, -1.2, 1.5]) painter.fillRect({ ...window, x, width: 2.4 }, '#8c2a30');
    return;
  }
  const glazedM = lengthM - 1.6;
  for (const offsetM of getEvenPositions({ lengthM: glazedM }, WINDOW.spacingM)) {
    painter.fillRect(
      { ...window, x: offsetM - (glazedM + WINDOW.widthM) / 2 },
      painter.isNight ? '#ffd978' : VEHICLE_COLORS.glass,
    );
  }
}

export function createRailVehicleModel(kind: RailVehicleKind): VehicleModel {
  const { widthM, lengthM } = DIMENSIONS[kind];
  const paintEnd = (painter: Painter) => {
    paintLivery(painter, kind, widthM);
    fillPair(painter, { x: 0.08, y: HEIGHTS.sillM, width: 1.1, height: 0.95 }, VEHICLE_COLORS.glass);
  };
  const body = [
    createGroundPlane({ widthM, lengthM, beamM: kind === 'locomotive' ? 18 : 0 }),
    ...createFlanks(widthM / 2, (painter, isDetailed) => {
      paintWheels(painter, WHEELS, isDetailed);
      paintLivery(painter, kind, lengthM);
      paintWindows(painter, kind, lengthM);
    }),
    createRoofPlane(HEIGHTS.roofM, (painter) =>
      fillLongPanel(
        painter,
        { x: -lengthM / 2, y: -widthM / 2, width: lengthM, height: widthM },
        LIVERIES[kind].roof,
      ),
    ),
    ...createRearPlanes(-lengthM / 2, paintEnd),
    createFrontPlane(lengthM / 2, (painter) => {
      paintEnd(painter);
      if (kind === 'locomotive') paintHeadlamps(painter, { x: 0.7, y: 1.35, width: 0.4, height: 0.32 });
    }),
  ];
  return { body, brakeLamps: [], indicators: { left: [], right: [] } };
}
