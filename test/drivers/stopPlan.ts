// Every reason to stop. Each function returns the route distance that the front bumper must not pass.
import { getLeftEdge, getRightEdge } from '../../src/road/crossSection';
import { toMps } from '../../src/road/units';
import { DIMENSIONS } from '../../src/simulation/dimensions';
import { getLaneEnd } from './lanePlan';
import { getSectionAt, type Perception } from './perception';
import { chooseKerbStop, type RoutePlan } from './routePlan';
import { getRegulations } from './signMemory';
import type { CrossingUserView, WorldView } from './types';

const SIGN_TO_LINE_RANGE_M = 30;
const SERVED_RANGE_M = 5;
const LINE_TO_CROSSING_RANGE_M = 45;
const UNMARKED_CROSSING_CLEARANCE_M = 5;
// A left turn may wait this far beyond the line, short of the oncoming lanes.
const TURN_WAITING_OFFSET_M = 5;
const ONCOMING_LEAD_SEC = 6;

/** Returns the line of the next R.122 or P.129 that the car has not stopped at. S.502 announces one. */
function getStopSignLine({ car, world }: Perception, servedLineM: number): number {
  const linesM = world.signs
    .filter(({ faces }) => faces.some(({ signId }) => signId === 'r122' || signId === 'p129'))
    .map(({ atM, faces }) => atM + Number(faces.find(({ signId }) => signId === 's502')?.variant ?? 0))
    .map((atM) => findLine(world, atM, atM + SIGN_TO_LINE_RANGE_M) ?? atM);
  return Math.min(...linesM.filter((lineM) => lineM > servedLineM && lineM >= car.frontM));
}

function findLine({ sections }: WorldView, fromM: number, toM: number): number | undefined {
  return sections.flatMap(({ linesM }) => linesM).find((lineM) => lineM >= fromM && lineM <= toM);
}

function getSignalLine({ car, world }: Perception): number {
  const lightLinesM = world.lights.filter(({ color }) => color !== 'green').map(({ lineM }) => lineM);
  return Math.min(...[...lightLinesM, ...world.railSignalsM].filter((lineM) => lineM >= car.frontM));
}

function hasCrossed(world: WorldView, { kind, atM, lateralM, heading }: CrossingUserView): boolean {
  const { from } = getSectionAt(world, atM);
  const halfLengthM = DIMENSIONS[kind].lengthM / 2;
  if (heading === 'right') return lateralM - halfLengthM > getRightEdge(from);
  return lateralM + halfLengthM < (kind === 'pedestrian' ? 0 : getLeftEdge(from));
}

function getCrossingLine({ car, world }: Perception): number {
  const linesM = world.crossingUsers
    .filter((user) => !hasCrossed(world, user))
    .map(
      ({ atM }) =>
        findLine(world, atM - LINE_TO_CROSSING_RANGE_M, atM) ?? atM - UNMARKED_CROSSING_CLEARANCE_M,
    );
  return Math.min(...linesM.filter((lineM) => lineM >= car.frontM));
}

function getLeftTurnLine({ car, world }: Perception): number {
  const { junction } = getSectionAt(world, car.frontM);
  if (!junction || junction.kind === 'roundabout' || (car.turn !== 'left' && car.turn !== 'uturn')) {
    return Infinity;
  }
  const waitingM = junction.lineM + TURN_WAITING_OFFSET_M;
  const hasOncoming = world.vehicles.some(
    ({ isOncoming, distanceM, halfLengthM, velocityKmh }) =>
      isOncoming &&
      distanceM + halfLengthM > junction.lineM &&
      distanceM - halfLengthM + toMps(velocityKmh) * ONCOMING_LEAD_SEC < junction.farSideM,
  );
  return hasOncoming && car.frontM <= waitingM ? waitingM : Infinity;
}

function getNarrowPassageLine({ car, world, timeline }: Perception): number {
  const passage = world.sections.find(
    ({ startM, landmark }) => startM >= car.frontM && landmark === 'narrowBridge',
  );
  if (!passage || !getRegulations(timeline, passage.startM).yieldsToOncoming) return Infinity;
  const hasOncoming = world.vehicles.some(
    ({ isOncoming, distanceM, halfLengthM }) => isOncoming && distanceM + halfLengthM > passage.startM,
  );
  return hasOncoming ? passage.startM : Infinity;
}

/** A car that has not reached the lane of its exit waits for a gap, except on an expressway. */
function getUnselectedExitLine({ car }: Perception, { junction, exit }: RoutePlan): number {
  if (!junction || junction.kind === 'fork') return Infinity;
  return exit === (car.turn ?? 'straight') ? Infinity : junction.lineM;
}

/** Returns a function that returns the nearest point at which the car must stop. */
export function createStopPlanner(): (perception: Perception, route: RoutePlan) => number {
  let servedLineM = -Infinity;
  return (perception, route) => {
    const { car } = perception;
    const laneEndM = getLaneEnd(perception, car.lane);
    // A car that has been left in a banned lane with no way out drives on.
    const isLaneEndAhead = laneEndM > Math.max(car.frontM, servedLineM);
    const lineM = Math.min(getStopSignLine(perception, servedLineM), isLaneEndAhead ? laneEndM : Infinity);
    if (car.speedKmh === 0 && lineM - car.frontM < SERVED_RANGE_M) servedLineM = lineM;
    return Math.min(
      lineM,
      getSignalLine(perception),
      getCrossingLine(perception),
      getLeftTurnLine(perception),
      getNarrowPassageLine(perception),
      getUnselectedExitLine(perception, route),
      chooseKerbStop(perception),
    );
  };
}
