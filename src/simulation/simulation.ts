import clamp from 'lodash/clamp';

import { createRandom } from '../content/random';
import { MAX_LICENCE_POINTS } from '../content/types';
import type { QuizHistory } from '../learning/quizOptions';
import { createFirstPlacement } from '../road/placement';
import type { Road } from '../road/types';
import { createCar, moveCar, updateCarSpeed } from './car';
import { updateCrossings } from './crossings';
import { issueDirections, pressParkButton, updateDirection } from './directions';
import { updateLights } from './lights';
import { getTimeScale, updateQuiz } from './quiz';
import { judgeRules } from './rules';
import { resolveCollision } from './rules/collision';
import { findOutcome } from './scoring';
import { passSigns } from './signs';
import {
  activateSituationsAhead,
  enterSituation,
  findEnteredSituation,
  generateInitialRoad,
} from './situations';
import { pressSteeringButton, updateSteering } from './steering';
import { STEP_MS, STEP_SEC } from './timing';
import { populateRoad } from './traffic/spawning';
import { updateTraffic } from './traffic/traffic';
import type { Simulation, SimulationEvent } from './types';

// A longer frame slows the game instead of skipping road that the player never saw.
const MAX_FRAME_DELTA_MS = 100;
const ROUNDING_TOLERANCE_MS = 1e-6;

export interface SimulationOptions {
  road: Road;
  seed: number;
  timeLimitSec?: number | null;
  quizHistory?: QuizHistory;
  initialSpeedKmh?: number;
  /** Defaults to the middle lane, or the right one of two. */
  initialLane?: number;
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
      speedingEpisodeIndex: 0,
      speedMaxKmh: section.profile.limit.maxKmh,
      servedLineM: null,
      metLaneCheckM: null,
      occupiedLane: lane,
    },
    violations: [],
    points: MAX_LICENCE_POINTS,
    outcome: null,
  };
  enterSituation(simulation, road.situations[1]);
  activateSituationsAhead(simulation);
  populateRoad(simulation);
  return simulation;
}

function handlePresses(simulation: Simulation): void {
  for (const press of simulation.input.presses.splice(0)) {
    if (simulation.quiz) return;
    if (press === 'park') pressParkButton(simulation);
    else pressSteeringButton(simulation, press);
  }
}

function announceRoad(simulation: Simulation): void {
  passSigns(simulation);
  issueDirections(simulation);
}

/** Advances by one fixed step of real time and appends to `simulation.events`. */
export function stepSimulation(simulation: Simulation): void {
  if (simulation.outcome) return;
  const deltaSec = STEP_SEC * getTimeScale(simulation);
  simulation.stepCount++;
  simulation.elapsedSec += deltaSec;

  handlePresses(simulation);
  updateSteering(simulation);
  updateLights(simulation, deltaSec);
  updateCrossings(simulation, deltaSec);
  updateTraffic(simulation, deltaSec);
  updateCarSpeed(simulation, deltaSec);
  resolveCollision(simulation, deltaSec);
  moveCar(simulation, deltaSec);

  judgeRules(simulation);
  updateDirection(simulation);
  announceRoad(simulation);
  const enteredSituation = findEnteredSituation(simulation);
  if (enteredSituation) {
    enterSituation(simulation, enteredSituation);
    announceRoad(simulation);
  }
  activateSituationsAhead(simulation);

  simulation.outcome = findOutcome(simulation);
  if (simulation.outcome) simulation.events.push({ type: 'runEnded', outcome: simulation.outcome });
  else updateQuiz(simulation);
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
export function getInterpolationRatio({ pendingMs, outcome }: Simulation): number {
  return outcome ? 1 : Math.max(0, pendingMs / STEP_MS);
}
