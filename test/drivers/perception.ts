import { toMps } from '../../src/road/units';
import { createSignMemory, type Timeline } from './signMemory';
import {
  type CarView,
  DECISIONS_PER_SEC,
  type DriverView,
  type JunctionView,
  type SectionView,
  type VehicleView,
  type WorldView,
} from './types';

const REACTION_SEC = 1;

/** A driver's own car as it is now, and the world as it was one reaction time ago. */
export interface Perception {
  car: CarView;
  world: WorldView;
  timeline: Timeline;
}

function extrapolateVehicle(vehicle: VehicleView): VehicleView {
  return { ...vehicle, distanceM: vehicle.distanceM + toMps(vehicle.velocityKmh) * REACTION_SEC };
}

/** Returns a function that delays the world by the reaction time; it returns null until that has passed. */
export function createPerceiver(): (view: DriverView) => Perception | null {
  const delayedWorlds: WorldView[] = [];
  const readSigns = createSignMemory();
  return ({ car, world: currentWorld }) => {
    delayedWorlds.push(currentWorld);
    const world = delayedWorlds.length > REACTION_SEC * DECISIONS_PER_SEC && delayedWorlds.shift();
    if (!world) return null;
    return {
      car,
      world: { ...world, vehicles: world.vehicles.map(extrapolateVehicle) },
      timeline: readSigns(world, car.frontM),
    };
  };
}

export function getSectionAt({ sections }: WorldView, atM: number): SectionView {
  return sections.findLast(({ startM }) => startM <= atM) ?? sections[0];
}

export function getSectionsAhead({ car, world }: Perception, rangeM: number): SectionView[] {
  return world.sections.filter(({ startM, endM }) => endM > car.distanceM && startM < car.frontM + rangeM);
}

export function findNextJunction({ car, world }: Perception): JunctionView | null {
  return world.sections.find(({ junction }) => junction && junction.lineM >= car.frontM)?.junction ?? null;
}

/** Returns the index that the car's `lane` has at `atM`, after lanes have joined on its left. */
export function getLaneAt({ car, world }: Perception, lane: number, atM: number): number {
  return world.sections.reduce(
    (index, { startM, laneShift }) => (startM > car.distanceM && startM <= atM ? index + laneShift : index),
    lane,
  );
}

export function getVehiclesInLane(perception: Perception, lane: number): VehicleView[] {
  return perception.world.vehicles.filter(
    ({ isOncoming, lanes, distanceM }) =>
      !isOncoming && lanes.includes(getLaneAt(perception, lane, distanceM)),
  );
}

/** Returns the distance between the bumpers, which is negative for a vehicle alongside. */
export function getGap(car: CarView, vehicle: VehicleView): number {
  return Math.abs(vehicle.distanceM - car.distanceM) - vehicle.halfLengthM - (car.frontM - car.distanceM);
}
