// How a vehicle that drives the player's way reacts to lines, signals and other vehicles.
import type { Check } from '../../road/types';
import { hasOncomingVehicle } from '../oncomingConflict';
import { findLeader } from '../proximity';
import type { Simulation, TrafficVehicle } from '../types';
import { getFront } from '../vehicle';
import { yieldToCar } from './courtesy';
import { followRoad, shouldStopAtLight } from './following';

const LINE_CLEARANCE_M = 1;
const LANE_END_CLEARANCE_M = 4;
const PASSAGE_VIEW_RANGE_M = 150;

function isClosedByCheck(simulation: Simulation, vehicle: TrafficVehicle, check: Check): boolean {
  if (check.kind === 'stopLine') return vehicle.servedLineM !== check.atM;
  return (
    check.kind === 'narrowPassage' &&
    hasOncomingVehicle(simulation, { entryM: check.atM, farEntryM: check.endM + PASSAGE_VIEW_RANGE_M })
  );
}

function getClosedLine(simulation: Simulation, vehicle: TrafficVehicle): number {
  const frontM = getFront(vehicle);
  let closedM = Infinity;
  for (const check of simulation.checks) {
    if (check.atM >= frontM && isClosedByCheck(simulation, vehicle, check))
      closedM = Math.min(closedM, check.atM);
  }
  for (const light of simulation.lights) {
    const distanceM = light.lineM - frontM;
    if (distanceM >= 0 && shouldStopAtLight(vehicle, light, distanceM))
      closedM = Math.min(closedM, light.lineM);
  }
  for (const { lineM } of simulation.closedCrossings) {
    if (lineM >= frontM) closedM = Math.min(closedM, lineM);
  }
  return closedM;
}

export function planForwardSpeed(simulation: Simulation, vehicle: TrafficVehicle): void {
  const lineM = getClosedLine(simulation, vehicle);
  if (vehicle.speedKmh === 0 && lineM - getFront(vehicle) < 2 * LINE_CLEARANCE_M) vehicle.servedLineM = lineM;
  // A vehicle that is already beyond the end of its lane drives on until it can leave it.
  const laneEndM = vehicle.laneEndM > getFront(vehicle) ? vehicle.laneEndM : Infinity;
  vehicle.stopM = Math.min(laneEndM - LANE_END_CLEARANCE_M, lineM - LINE_CLEARANCE_M);
  vehicle.leader = findLeader(simulation, vehicle);
  followRoad(vehicle);
  yieldToCar(simulation, vehicle);
}
