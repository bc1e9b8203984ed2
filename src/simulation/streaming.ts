// Generates and activates the road ahead of the car, and releases what lies behind it.
import remove from 'lodash/remove';

import { getCheckEnd } from '../road/checks';
import { findRoutePosition, type RoutePosition } from '../road/placement';
import { getLastSituation } from '../road/road';
import type { Road, ScriptedVehicle, Situation } from '../road/types';
import { activateCrossing } from './crossings';
import { createTrafficLight } from './lights';
import { findJunctionAhead, getSituationsBetween } from './lookahead';
import { addScriptedVehicle } from './traffic/spawning';
import type { ActiveCrossing, Car, Simulation } from './types';
import { getFront } from './vehicle';
import { isInView } from './view';

// Traffic that is added now must know the road that it may drive on while the car catches up with it.
const GENERATION_RANGE_M = 800;

const ACTIVATION_RANGE_M = 450;
const PLACEMENT_RANGE_M = 300;
const RETENTION_RANGE_M = 250;
const ACTIVE_RETENTION_RANGE_M = 60;

function getPositionAhead({ car }: Simulation, atM: number): RoutePosition {
  const position = findRoutePosition(car, atM);
  if (!position) throw new RangeError(`atM must be on the road, received ${atM}`);
  return position;
}

function activateSituation(simulation: Simulation, { checks, crossings, vehicles, endM }: Situation): void {
  for (const check of checks) {
    if (check.kind === 'trafficLight') simulation.lights.push(createTrafficLight(check));
  }
  simulation.checks.push(...checks);
  simulation.pendingCrossings.push(...crossings);
  simulation.closedCrossings.push(...crossings);
  simulation.pendingVehicles.push(...vehicles);
  simulation.activatedUntilM = endM;
}

/** Where `atM` lies in the world depends on the exits that the car takes before it. */
function hasFinalPosition(car: Car, atM: number): boolean {
  const section = findJunctionAhead(car, PLACEMENT_RANGE_M);
  return atM < getFront(car) + PLACEMENT_RANGE_M && (!section || section.junction.lineM >= atM);
}

/** A scripted vehicle beyond its own situation's junction is on that junction's first exit. */
function canPlaceVehicle({ road, car }: Simulation, { atM }: ScriptedVehicle): boolean {
  const [situation] = getSituationsBetween(road, atM, atM);
  return atM < getFront(car) + PLACEMENT_RANGE_M && hasFinalPosition(car, situation.startM);
}

function placeRoadUsers(simulation: Simulation): void {
  const { car, pendingCrossings, pendingVehicles } = simulation;
  for (const crossing of remove(pendingCrossings, ({ lineM }) => hasFinalPosition(car, lineM))) {
    activateCrossing(simulation, crossing, getPositionAhead(simulation, crossing.lineM).placement);
  }
  for (const script of remove(pendingVehicles, (pending) => canPlaceVehicle(simulation, pending))) {
    addScriptedVehicle(simulation, script, getPositionAhead(simulation, script.atM));
  }
}

function releaseRoadBehind(simulation: Simulation): void {
  const { road, car } = simulation;
  const activeHorizonM = car.distanceM - ACTIVE_RETENTION_RANGE_M;
  const isRetained = ({ crossing, members }: ActiveCrossing): boolean =>
    crossing.lineM > activeHorizonM || members.some((member) => isInView(car.pose, member.pose));
  simulation.lights = simulation.lights.filter((light) => light.lineM > activeHorizonM);
  simulation.checks = simulation.checks.filter((check) => getCheckEnd(check) > activeHorizonM);
  simulation.crossings = simulation.crossings.filter(isRetained);
  simulation.closedCrossings = simulation.closedCrossings.filter(({ lineM }) => lineM > activeHorizonM);

  const horizonM = car.distanceM - RETENTION_RANGE_M;
  if (road.situations[0].endM > horizonM) return;
  road.situations = road.situations.slice(1);
  const oldest = findRoutePosition(car, horizonM);
  if (oldest) oldest.placement.previous = null;
}

export function generateInitialRoad(road: Road): void {
  while (road.extend && getLastSituation(road).endM < GENERATION_RANGE_M) road.extend();
}

export function streamRoad(simulation: Simulation): void {
  const { road, car, activatedUntilM } = simulation;
  if (road.extend && getLastSituation(road).endM < car.distanceM + GENERATION_RANGE_M) road.extend();
  for (const situation of getSituationsBetween(road, activatedUntilM, car.distanceM + ACTIVATION_RANGE_M)) {
    activateSituation(simulation, situation);
  }
  placeRoadUsers(simulation);
  releaseRoadBehind(simulation);
}
