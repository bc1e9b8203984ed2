// Streams the road: generates and activates what lies ahead of the car, and releases what lies behind it.
import { MIN_LINE_TO_END_M } from '../road/layout/junction';
import { findRoutePosition, type RoutePosition } from '../road/placement';
import { getLastSituation } from '../road/road';
import type { Road, Situation } from '../road/types';
import { activateCrossing } from './crossings';
import { createTrafficLight } from './lights';
import { addScriptedVehicle } from './traffic/spawning';
import type { Simulation } from './types';
import { getFront } from './vehicle';

const GENERATION_RANGE_M = 500;
const RETENTION_RANGE_M = 250;

function getPositionAhead({ car }: Simulation, atM: number): RoutePosition {
  const position = findRoutePosition(car, atM);
  if (!position) throw new RangeError(`atM must be on the road, received ${atM}`);
  return position;
}

function activateSituation(simulation: Simulation, situation: Situation): void {
  for (const check of situation.checks) {
    if (check.kind === 'trafficLight') simulation.lights.push(createTrafficLight(check));
  }
  for (const crossing of situation.crossings) {
    activateCrossing(simulation, crossing, getPositionAhead(simulation, crossing.lineM).placement);
  }
  for (const script of situation.vehicles) {
    addScriptedVehicle(simulation, script, getPositionAhead(simulation, script.atM));
  }
  simulation.activatedUntilM = situation.endM;
}

/** Every earlier junction's line is behind the car by then, so the situation's placement is final. */
export function activateSituationsAhead(simulation: Simulation): void {
  const { road, car } = simulation;
  if (road.extend && getLastSituation(road).endM < car.distanceM + GENERATION_RANGE_M) road.extend();
  const horizonM = getFront(car) + MIN_LINE_TO_END_M;
  if (simulation.activatedUntilM >= horizonM) return;
  for (const situation of road.situations) {
    if (situation.startM >= simulation.activatedUntilM && situation.startM < horizonM)
      activateSituation(simulation, situation);
  }
}

export function generateInitialRoad(road: Road): void {
  while (road.extend && getLastSituation(road).endM < GENERATION_RANGE_M) road.extend();
}

function releaseRoadBehind(simulation: Simulation): void {
  const { road, car } = simulation;
  const horizonM = car.distanceM - RETENTION_RANGE_M;
  road.situations = road.situations.filter((situation) => situation.endM > horizonM);
  simulation.lights = simulation.lights.filter((light) => light.lineM > horizonM);
  simulation.crossings = simulation.crossings.filter(({ crossing }) => crossing.lineM > horizonM);
  const oldest = findRoutePosition(car, horizonM);
  if (oldest) oldest.placement.previous = null;
}

export function enterSituation(simulation: Simulation, situation: Situation): void {
  const { hint } = situation.spec.request;
  simulation.situation = situation;
  if (hint) simulation.events.push({ type: 'hintIssued', hint });
  releaseRoadBehind(simulation);
}

/** Returns the situation that the front bumper has just entered, if it has left the current one. */
export function findEnteredSituation({ road, car, situation }: Simulation): Situation | undefined {
  return getFront(car) > situation.endM ? road.situations[road.situations.indexOf(situation) + 1] : undefined;
}
