import minBy from 'lodash/minBy';
import range from 'lodash/range';

import { ONCOMING_LANE } from '../../src/road/crossSection';
import type { Maneuver } from '../../src/road/types';
import { toMps } from '../../src/road/units';
import type { Side } from '../../src/simulation/types';
import { canStartOvertaking, canReturnFromOvertaking } from './overtaking';
import {
  getGap,
  getLaneAt,
  getSectionAt,
  getSectionsAhead,
  getVehiclesInLane,
  type Perception,
} from './perception';
import type { RoutePlan } from './routePlan';
import { getRegulations, getSpeedMax } from './signMemory';
import type { CarView } from './types';

const LANE_CHANGE_SEC = 1;
const MIN_GAP_M = 4;
const CLOSING_SEC = 2.5;
const SLOW_LEADER = { rangeM: 80, deficitKmh: 15 };

/** Returns where `lane` ends, is closed or is banned to cars; infinite where no such point is in view. */
export function getLaneEnd(perception: Perception, lane: number): number {
  const blockedSection = getSectionsAhead(perception, Infinity).find(({ startM, to, closedLanes }) => {
    const index = getLaneAt(perception, lane, startM);
    const isOnBannedSide = (closedLane: number) =>
      getRegulations(perception.timeline, startM).passingSide === (index < closedLane ? 'right' : 'left');
    return index >= to.lanes || closedLanes.includes(index) || closedLanes.some(isOnBannedSide);
  });
  const ban = perception.timeline.find(({ regulations }) => regulations.bannedLanes.includes(lane));
  return Math.min(blockedSection?.startM ?? Infinity, ban?.fromM ?? Infinity);
}

function isLaneFor(maneuver: Maneuver | undefined, lane: number, laneCount: number): boolean {
  if (maneuver === 'left' || maneuver === 'uturn') return lane === 0;
  return maneuver !== 'right' || lane === laneCount - 1;
}

function hasSlowLeader(perception: Perception, lane: number): boolean {
  const { car, world, timeline } = perception;
  const maxKmh = getSpeedMax(timeline[0].regulations, getSectionAt(world, car.distanceM), lane);
  return getVehiclesInLane(perception, lane).some(
    (vehicle) =>
      vehicle.distanceM > car.distanceM &&
      getGap(car, vehicle) < SLOW_LEADER.rangeM &&
      vehicle.velocityKmh < maxKmh - SLOW_LEADER.deficitKmh,
  );
}

/** Each criterion, from the most important one, narrows the lanes unless it would leave none. */
export function chooseLane(perception: Perception, { junction, exit }: RoutePlan): number {
  const { car, world } = perception;
  const { from, to } = getSectionAt(world, car.distanceM);
  const lanes = range(Math.min(from.lanes, to.lanes));
  if (lanes.length === 1) return 0;
  const laneEndsM = lanes.map((lane) => getLaneEnd(perception, lane));
  const furthestEndM = Math.max(...laneEndsM);
  const isKerbTask = world.direction?.maneuver === 'stop' || world.direction?.maneuver === 'park';
  const criteria = [
    (lane: number) => isKerbTask && lane === lanes.length - 1,
    (lane: number) => laneEndsM[lane] > (junction?.lineM ?? Infinity),
    (lane: number) => isLaneFor(exit, lane, lanes.length),
    (lane: number) => junction?.laneArrows?.[lane]?.includes(exit) ?? true,
    (lane: number) => laneEndsM[lane] === furthestEndM,
    (lane: number) => isLaneFor(world.direction?.maneuver, lane, lanes.length),
    (lane: number) => !hasSlowLeader(perception, lane),
  ];
  const bestLanes = criteria.reduce(
    (candidates, criterion) => (candidates.some(criterion) ? candidates.filter(criterion) : candidates),
    lanes,
  );
  return minBy(bestLanes, (lane) => Math.abs(lane - car.lane)) ?? car.lane;
}

/** The game refuses a change in front of a vehicle that is too close, so only those ahead are checked. */
function canChangeLane(perception: Perception, lane: number): boolean {
  const { car } = perception;
  const sections = getSectionsAhead(perception, toMps(car.speedKmh) * LANE_CHANGE_SEC);
  return (
    !car.isChangingLane &&
    !sections.some((section) => section.hasSolidLaneLines) &&
    getVehiclesInLane(perception, lane).every((vehicle) => {
      const gapM = getGap(car, vehicle);
      const closingM = toMps(car.speedKmh - vehicle.velocityKmh) * CLOSING_SEC;
      return vehicle.distanceM < car.distanceM || closingM <= 0 || gapM < 0 || gapM > MIN_GAP_M + closingM;
    })
  );
}

export function chooseTurnPress({ turn, buttons }: CarView, { exit }: RoutePlan): Side | null {
  if (exit === (turn ?? 'straight')) return null;
  const side = exit === 'right' ? 'right' : 'left';
  const action = buttons[side];
  const isSelectable = action.type === 'selectTurn' && (action.turn === exit || exit === 'uturn');
  if (isSelectable) return side;
  return (['left', 'right'] as const).find((candidate) => buttons[candidate].type === 'cancelTurn') ?? null;
}

export function chooseLanePress(perception: Perception, targetLane: number): Side | null {
  const { car } = perception;
  if (car.lane === ONCOMING_LANE) return canReturnFromOvertaking(perception) ? 'right' : null;
  if (canStartOvertaking(perception)) return 'left';
  const step = Math.sign(targetLane - car.lane);
  const side = step < 0 ? 'left' : 'right';
  const isPossible = step !== 0 && car.buttons[side].type === 'changeLane';
  return isPossible && canChangeLane(perception, car.lane + step) ? side : null;
}
