import type { ControlHint } from '../content/levelTypes';
import type { Random } from '../content/random';
import type { QuizHistory } from '../learning/quizOptions';
import type { Path, Pose } from '../road/geometry';
import type { Placement, RoutePosition } from '../road/placement';
import type { ExitDirection, Section, SignFace } from '../road/sectionTypes';
import type {
  Check,
  Crossing,
  Direction,
  LightPlan,
  Road,
  RoadUserKind,
  ScriptedVehicle,
  Situation,
  SituationSpec,
  VehicleKind,
} from '../road/types';
import type { Track } from './track';

export type Side = 'left' | 'right';
export type RunOutcome = 'finished' | 'timeout' | 'pointsLost';

/** Buttons write it and the simulation reads it. A step consumes the presses. */
export interface DriverInput {
  isAccelerating: boolean;
  isDecelerating: boolean;
  isBraking: boolean;
  presses: (Side | 'park')[];
}

/** Anything that moves in the scene. Poses are in world coordinates, at the middle of the body. */
export interface RoadUser {
  /** Unique within a run, so it can also select an appearance. */
  id: number;
  kind: RoadUserKind;
  pose: Pose;
  /** The pose one step earlier, for interpolation. */
  previousPose: Pose;
  speedKmh: number;
  isBraking: boolean;
  indicator: Side | null;
}

/** A road user that follows the route. */
export interface Vehicle extends RoadUser, RoutePosition {
  kind: VehicleKind;
  track: Track;
  /** Route distance of the middle of the body. */
  distanceM: number;
  halfLengthM: number;
  halfWidthM: number;
  /** The lane that it is in or is moving into. Oncoming lanes count down from -1. */
  lane: number;
  lateralM: number;
  /** The middle of `lane`, or one side of it for a motorbike. */
  targetLateralM: number;
  lateralSpeedMps: number;
  /** The nearest vehicle ahead in its lane. */
  leader: Vehicle | null;
}

export interface TrafficVehicle extends Vehicle {
  isOncoming: boolean;
  /** Its preferred share of the speed limit. */
  cruiseRatio: number;
  /** The speed that it would hold on an empty road. */
  cruiseSpeedKmh: number;
  targetSpeedKmh: number;
  /** How hard it slows to `targetSpeedKmh`. */
  brakingMps2: number;
  /** Where it must have left its lane; infinite while the lane goes on. */
  laneEndM: number;
  /** Where it will stop on the verge; infinite while it means to drive on. */
  pullOverM: number;
  /** Where its front must stop; infinite while the road is open. */
  stopM: number;
  script: ScriptedVehicle | null;
  /** The last STOP line at which it has stopped. */
  servedLineM: number | null;
}

export interface Car extends Vehicle {
  /** The turn selected for the next junction. */
  selectedTurn: ExitDirection | null;
  /** Where the player began the latest lane change; null where the car merged by itself. */
  laneChangeSection: Section | null;
  /** The step on which a lane change was last refused. */
  refusalStepCount: number;
  /** Traffic makes room while this is set. */
  needsLaneChange: boolean;
  /** Route distance of the front bumper one step earlier. */
  previousFrontM: number;
  hasMoved: boolean;
  /** Consecutive steps at 0 km/h. */
  stoppedStepCount: number;
}

export interface TrafficLight {
  lineM: number;
  plan: LightPlan;
  color: 'green' | 'yellow' | 'red';
  /** Null until the car is near enough to read the countdown. */
  remainingSec: number | null;
}

export interface ActiveCrossing {
  crossing: Crossing;
  placement: Placement;
  /** In world coordinates. */
  path: Path;
  /** `crossing` lasts until the column has left the carriageway. A railway's signal is on for that long. */
  phase: 'waiting' | 'crossing' | 'cleared';
  /** Distance of the column's head along its path. */
  headDistanceM: number;
  speedKmh: number;
  /** The members that have not yet joined ordinary traffic, in order. */
  members: RoadUser[];
}

export interface Violation {
  /** The event that it belongs to. A more severe offence at the same event updates the violation. */
  eventKey: string;
  fineRuleId: string;
  sign: SignFace | null;
  speedKmh: number;
  /** The limit that was broken; null for an offence that is not about speed. */
  limitKmh: number | null;
  situation: SituationSpec;
}

export interface QuizAnswer {
  signId: string;
  /** Null after a timeout. */
  chosenSignId: string | null;
  isCorrect: boolean;
}

export interface Quiz {
  signId: string;
  optionSignIds: string[];
  /** Real-time steps left to answer or, once `answer` is set, to read the feedback. */
  remainingStepCount: number;
  answer: QuizAnswer | null;
}

export type SimulationEvent =
  | { type: 'violationRecorded'; violation: Violation }
  | { type: 'violationUpdated'; violation: Violation }
  | { type: 'signPassed'; signId: string }
  | { type: 'quizOpened'; quiz: Quiz }
  | { type: 'quizAnswered'; answer: QuizAnswer }
  | { type: 'quizClosed' }
  | { type: 'directionIssued'; direction: Direction }
  | { type: 'directionCompleted'; direction: Direction }
  | { type: 'directionMissed'; direction: Direction; penaltySec: number }
  | { type: 'hintIssued'; hint: ControlHint | 'slow' }
  | { type: 'laneChangeRefused'; side: Side }
  | { type: 'runEnded'; outcome: RunOutcome };

/** What the rules remember between steps. */
interface RuleMemory {
  /** Consecutive steps for which a timed condition has held, by timer name. */
  stepCounts: Record<string, number>;
  speedingEpisode: { eventKey: string; speedMaxKmh: number } | null;
  /** The last STOP line at which the car has stopped. */
  servedLineM: number | null;
  /** The last required lane that the car has been in. */
  metLaneCheckM: number | null;
  /** The lane that the middle of the car was in one step earlier. */
  occupiedLane: number;
  /** Where the car was last on its own side of the centre line. */
  overtakeStartM: number;
}

export interface Simulation {
  road: Road;
  seed: number;
  random: Random;
  quizHistory: QuizHistory;
  timeLimitSec: number | null;

  stepCount: number;
  /** Real time that has not been stepped yet. */
  pendingMs: number;
  /** Game time, penalties included. */
  elapsedSec: number;
  /** Events since the last `advanceSimulation`. */
  events: SimulationEvent[];

  input: DriverInput;
  car: Car;
  /** The situation that the car is in. */
  situation: Situation;
  /** The situations before this distance have been activated. */
  activatedUntilM: number;
  /** The checks of the activated situations, which traffic obeys. */
  checks: Check[];
  /** Activated, but not in the world until the car's route to them is known. */
  pendingCrossings: Crossing[];
  pendingVehicles: ScriptedVehicle[];
  /** Crossings that traffic waits for, whether pending or active. */
  closedCrossings: Crossing[];
  vehicles: TrafficVehicle[];
  crossings: ActiveCrossing[];
  lights: TrafficLight[];
  nextRoadUserId: number;
  direction: Direction | null;

  quiz: Quiz | null;
  pendingQuizSignIds: string[];
  /** The last few signs passed, which are never offered as wrong options. */
  recentSignIds: string[];
  answers: QuizAnswer[];

  ruleMemory: RuleMemory;
  violations: Violation[];
  points: number;
  outcome: RunOutcome | null;
}
