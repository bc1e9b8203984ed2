import type { RoadUserKind } from '../../road/types';
import { ROAD_SPRITES } from '../assets.generated';
import { createBusModel } from './bus';
import { createCarModel } from './car';
import { createLorryModel } from './lorry';
import type { VehicleModel } from './parts';
import { createRailVehicleModel } from './train';

const BUS = { kind: 'bus', heightM: 3, destination: ROAD_SPRITES.busDestination } as const;
const COACH = { kind: 'coach', heightM: 3.45, destination: ROAD_SPRITES.coachDestination } as const;

/** No other car is red. */
export const LEARNER_CAR = createCarModel({
  color: '#f2503f',
  plate: ROAD_SPRITES.learnerPlate,
  roofSign: { color: '#1763c6', label: ROAD_SPRITES.learnerLabel },
  beamM: 26,
});

export const FLEET: Record<Exclude<RoadUserKind, 'motorbike' | 'pedestrian'>, VehicleModel[]> = {
  car: [
    createCarModel({
      color: '#22bdb8',
      plate: ROAD_SPRITES.commercialPlate,
      roofSign: { color: '#fffaf0', label: ROAD_SPRITES.taxiLabel },
    }),
    ...['#f1efe9', '#ffc145', '#4a86d8', '#b9c2cf', '#a58ad8', '#7fc47a'].map((color, index) =>
      createCarModel({ color, plate: ROAD_SPRITES.privatePlates[index] }),
    ),
  ],
  bus: [
    createBusModel({ ...BUS, upperColor: '#fff6e4', lowerColor: '#2fa866', stripeColor: '#bfe36a' }),
    createBusModel({ ...BUS, upperColor: '#ffd44f', lowerColor: '#e2453a', stripeColor: '#fff6e4' }),
  ],
  coach: [
    createBusModel({ ...COACH, upperColor: '#f5823a', lowerColor: '#f5823a', stripeColor: '#1f7f5c' }),
    createBusModel({ ...COACH, upperColor: '#fffaf0', lowerColor: '#2f7fd0', stripeColor: '#ffc233' }),
  ],
  lorry: [
    createLorryModel({ cabColor: '#2f7fd0', coverColor: '#4f9a78' }),
    createLorryModel({ cabColor: '#f1efe9', coverColor: '#e9a23b' }),
    createLorryModel({ cabColor: '#2c8f55', coverColor: '#d9dee6' }),
  ],
  locomotive: [createRailVehicleModel('locomotive')],
  carriage: [createRailVehicleModel('carriage')],
};
