import { ONCOMING_LANE } from '../road/crossSection';
import type { JunctionSection } from '../road/layout/junction';
import { getTurnLane } from '../road/layout/junctionShapes';
import { findExit } from '../road/placement';
import type { ExitDirection } from '../road/sectionTypes';
import { toMps } from '../road/units';
import { isAtCrossing } from './crossingConflict';
import { findJunctionAhead, findLaneEnd, findSectionAhead, hasLane, isInJunction } from './lookahead';
import { changeLane, isLaneClear } from './proximity';
import type { Car, Side, Simulation } from './types';
import { getFront, getLaneChangeSide, getOccupiedLane, getRear, LANE_CHANGE_SEC, setExit } from './vehicle';

export const TURN_SELECTION_RANGE_M = 80;

const PLAYER_GAP = { minGapM: 1.5, reactionSec: 1.5 };
const MIN_MERGE_RANGE_M = 20;
const MERGE_SEC = 2.5;
const TOLL_ISLAND_HALF_LENGTH_M = 8;
const MERGE_INTERVAL_STEPS = 6;

export type SteeringAction =
  { type: 'changeLane' } | { type: 'selectTurn'; turn: ExitDirection } | { type: 'cancelTurn' };

export function getTurnSide(turn: ExitDirection | null): Side | null {
  if (turn === null || turn === 'straight') return null;
  return turn === 'right' ? 'right' : 'left';
}

function findSelectableTurn(car: Car, section: JunctionSection, side: Side): ExitDirection | undefined {
  if (car.lane !== getTurnLane(side, section.profile)) return undefined;
  const leftTurns: ExitDirection[] = car.selectedTurn ? ['uturn', 'left'] : ['left', 'uturn'];
  const turns: ExitDirection[] = side === 'left' ? leftTurns : ['right'];
  return turns.find((turn) => findExit(section, turn));
}

/** Returns what the button for `side` does now. */
export function getSteeringAction(car: Car, side: Side): SteeringAction {
  const section = findJunctionAhead(car, TURN_SELECTION_RANGE_M);
  if (!section) return { type: 'changeLane' };
  if (car.selectedTurn && getTurnSide(car.selectedTurn) !== side) return { type: 'cancelTurn' };
  const turn = findSelectableTurn(car, section, side);
  return turn ? { type: 'selectTurn', turn } : { type: 'changeLane' };
}

/** Returns the turn that the car is making or will make: the selected one, or that of a turn-only lane. */
export function getIntendedTurn(car: Car): ExitDirection | null {
  if (isInJunction(car)) return car.exit.direction === 'straight' ? null : car.exit.direction;
  if (car.selectedTurn) return car.selectedTurn;
  const arrows = findJunctionAhead(car, TURN_SELECTION_RANGE_M)?.junction.laneArrows?.[car.lane];
  return arrows && !arrows.includes('straight') ? arrows[0] : null;
}

export function getMergeRange(car: Car): number {
  return Math.max(MIN_MERGE_RANGE_M, toMps(car.speedKmh) * MERGE_SEC);
}

/** A lane that ends ahead may be crossed, but only to leave one that ends as well. */
function isLaneOpen(car: Car, lane: number): boolean {
  const laneEnd = findLaneEnd(car, lane, getMergeRange(car));
  return !laneEnd || (lane >= 0 && lane < car.lane && !hasLane(laneEnd, lane));
}

/** Islands separate the lanes at the middle of a toll station. */
function isAtTollBooth(car: Car): boolean {
  const rangeM = toMps(car.speedKmh) * LANE_CHANGE_SEC + TOLL_ISLAND_HALF_LENGTH_M;
  const station = findSectionAhead(car, rangeM, ({ landmark }) => landmark === 'tollStation');
  if (!station) return false;
  const boothM = station.startM + station.lengthM / 2;
  return getFront(car) + rangeM > boothM && getRear(car) < boothM + TOLL_ISLAND_HALF_LENGTH_M;
}

function tryLaneChange(simulation: Simulation, side: Side): boolean {
  const { car } = simulation;
  const lane = car.lane + (side === 'left' ? -1 : 1);
  if (!isLaneOpen(car, lane) || isInJunction(car) || isAtTollBooth(car) || isAtCrossing(simulation))
    return false;
  const isClear = isLaneClear(simulation, car, lane, PLAYER_GAP);
  if (isClear) changeLane(simulation, car, lane);
  else car.refusalStepCount = simulation.stepCount;
  return isClear;
}

export function pressSteeringButton(simulation: Simulation, side: Side): void {
  const { car } = simulation;
  const action = getSteeringAction(car, side);
  if (action.type === 'selectTurn') car.selectedTurn = action.turn;
  else if (action.type === 'cancelTurn') car.selectedTurn = null;
  else if (tryLaneChange(simulation, side)) car.laneChangeSection = car.placement.section;
  else simulation.events.push({ type: 'laneChangeRefused', side });
}

/** A closed lane is left to the player, because a sign says on which side to pass. */
function mustMerge({ car, quiz }: Simulation): boolean {
  // The lane buttons are covered during a question.
  if (quiz && car.lane === ONCOMING_LANE) return true;
  const laneEnd = findLaneEnd(car, car.lane, getMergeRange(car));
  return laneEnd !== null && !hasLane(laneEnd, car.lane);
}

/** Leaves a lane that ends, one lane at a time and as soon as there is a gap. */
function mergeAutomatically(simulation: Simulation): void {
  const { car, stepCount } = simulation;
  if (stepCount % MERGE_INTERVAL_STEPS !== 0 || car.lane !== getOccupiedLane(car) || !mustMerge(simulation))
    return;
  if (tryLaneChange(simulation, car.lane === ONCOMING_LANE ? 'right' : 'left')) car.laneChangeSection = null;
}

export function updateSteering(simulation: Simulation): void {
  const { car } = simulation;
  const { section } = car.placement;
  mergeAutomatically(simulation);
  if (isInJunction(car)) car.selectedTurn = null;
  const turn = getIntendedTurn(car);
  if (section.junction && getFront(car) <= section.junction.lineM) {
    setExit(car, findExit(section, turn ?? 'straight') ?? section.exits[0]);
  }
  car.indicator = getLaneChangeSide(car) ?? getTurnSide(turn);
}
