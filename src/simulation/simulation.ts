import clamp from 'lodash/clamp';

import { createRandom } from '../content/random';
import { MAX_LICENCE_POINTS } from '../content/types';
import type { QuizHistory } from '../learning/quizOptions';
import { createFirstPlacement } from '../road/placement';
import type { Road, Situation } from '../road/types';
import { createCar, moveCar, updateCarSpeed } from './car';
import { updateCrossings } from './crossings';
import { issueDirections, pressParkButton, updateDirection } from './directions';
import { updateLights } from './lights';
import { getTimeScale, updateQuiz } from './quiz';
import { judgeRules } from './rules';
import { resolveCollision } from './rules/collision';
import { findOutcome } from './scoring';
import { passSigns } from './signs';
import { pressSteeringButton, updateSteering } from './steering';
import { generateInitialRoad, streamRoad } from './streaming';
import { STEP_MS, STEP_SEC } from './timing';
import { populateRoad } from './traffic/spawning';
import { updateTraffic } from './traffic/traffic';
import type { Simulation, SimulationEvent } from './types';
import { getFront, hasJustCrossed } from './vehicle';

// A longer frame slows the game instead of skipping road that the player never saw.
const MAX_FRAME_DELTA_MS = 100;
const ROUNDING_TOLERANCE_MS = 1e-6;
const STREAMING_INTERVAL_STEPS = 23;

export interface SimulationOptions {
  road: Road;
  seed: number;
  timeLimitSec?: number | null;
  quizHistory?: QuizHistory;
  initialSpeedKmh?: number;
  /** Defaults to the middle lane, or the right one of two. */
  initialLane?: number;
}

function enterSituation(simulation: Simulation, situation: Situation): void {
  const { hint } = situation.spec.request;
  simulation.situation = situation;
  if (hint) simulation.events.push({ type: 'hintIssued', hint });
}

export function createSimulation(options: SimulationOptions): Simulation {
  const { road, seed, timeLimitSec = null, quizHistory = {}, initialSpeedKmh = 0 } = options;
  generateInitialRoad(road);
  const [section] = road.situations[0].sections;
  const lane = options.initialLane ?? Math.floor(section.profile.lanes / 2);
  const position = { placement: createFirstPlacement(section), exit: section.exits[0] };
  const simulation: Simulation = {
    road,
    seed,
    random: createRandom(seed),
    quizHistory,
    timeLimitSec,
    stepCount: 0,
    pendingMs: 0,
    elapsedSec: 0,
    events: [],
    input: { isAccelerating: false, isDecelerating: false, isBraking: false, presses: [] },
    car: createCar(position, { lane, speedKmh: initialSpeedKmh }),
    situation: road.situations[0],
    activatedUntilM: 0,
    checks: [],
    pendingCrossings: [],
    pendingVehicles: [],
    closedCrossings: [],
    vehicles: [],
    crossings: [],
    lights: [],
    nextRoadUserId: 1,
    direction: null,
    quiz: null,
    pendingQuizSignIds: [],
    recentSignIds: [],
    answers: [],
    ruleMemory: {
      stepCounts: {},
      speedingEpisode: null,
      servedLineM: null,
      metLaneCheckM: null,
      occupiedLane: lane,
      overtakeStartM: 0,
    },
    violations: [],
    points: MAX_LICENCE_POINTS,
    outcome: null,
  };
  enterSituation(simulation, road.situations[1]);
  streamRoad(simulation);
  populateRoad(simulation);
  return simulation;
}

function handlePresses(simulation: Simulation): void {
  if (simulation.input.presses.length === 0) return;
  for (const press of simulation.input.presses.splice(0)) {
    if (simulation.quiz) return;
    if (press === 'park') pressParkButton(simulation);
    else pressSteeringButton(simulation, press);
  }
}

/** One step can cross the last sign of one situation and the first direction of the next. */
function emitRoadEvents(simulation: Simulation): void {
  const { road, car, situation } = simulation;
  passSigns(simulation);
  issueDirections(simulation);
  const next = getFront(car) > situation.endM && road.situations[road.situations.indexOf(situation) + 1];
  if (!next) return;
  enterSituation(simulation, next);
  emitRoadEvents(simulation);
}

/** Crossing a junction's line settles the route, and what waited for that is placed before it is in view. */
function shouldStreamRoad({ car, stepCount }: Simulation): boolean {
  const { junction } = car.placement.section;
  return (
    stepCount % STREAMING_INTERVAL_STEPS === 0 || (junction !== null && hasJustCrossed(car, junction.lineM))
  );
}

function moveRoadUsers(simulation: Simulation, deltaSec: number): void {
  updateSteering(simulation);
  updateLights(simulation, deltaSec);
  updateCrossings(simulation, deltaSec);
  updateTraffic(simulation, deltaSec);
  updateCarSpeed(simulation, deltaSec);
  resolveCollision(simulation, deltaSec);
  moveCar(simulation, deltaSec);
}

function stepRun(simulation: Simulation): void {
  const deltaSec = STEP_SEC * getTimeScale(simulation);
  simulation.elapsedSec += deltaSec;
  handlePresses(simulation);
  moveRoadUsers(simulation, deltaSec);

  judgeRules(simulation);
  updateDirection(simulation);
  emitRoadEvents(simulation);
  if (shouldStreamRoad(simulation)) streamRoad(simulation);

  simulation.outcome = findOutcome(simulation);
  if (simulation.outcome) simulation.events.push({ type: 'runEnded', outcome: simulation.outcome });
  else updateQuiz(simulation);
}

/** After a finish the car rolls on; every other outcome freezes the road. */
function isFrozen({ outcome }: Simulation): boolean {
  return outcome !== null && outcome !== 'finished';
}

/** Advances by one fixed step of real time and appends to `simulation.events`. */
export function stepSimulation(simulation: Simulation): void {
  if (isFrozen(simulation)) return;
  simulation.stepCount++;
  if (simulation.outcome) moveRoadUsers(simulation, STEP_SEC);
  else stepRun(simulation);
}

/** Runs the steps that fit into a frame of `deltaMs`, and returns the events since the last call. */
export function advanceSimulation(simulation: Simulation, deltaMs: number): SimulationEvent[] {
  simulation.pendingMs += clamp(deltaMs, 0, MAX_FRAME_DELTA_MS);
  while (simulation.pendingMs >= STEP_MS - ROUNDING_TOLERANCE_MS) {
    simulation.pendingMs -= STEP_MS;
    stepSimulation(simulation);
  }
  return simulation.events.splice(0);
}

/** Returns how far to draw each road user from its `previousPose` towards its `pose`. */
export function getInterpolationRatio(simulation: Simulation): number {
  return isFrozen(simulation) ? 1 : Math.max(0, simulation.pendingMs / STEP_MS);
}
