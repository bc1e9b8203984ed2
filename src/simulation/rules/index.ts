import type { Simulation } from '../types';
import { judgeEmergencyLane } from './emergencyLane';
import { judgeFollowingGap } from './followingGap';
import { judgeJunctionExit } from './junctionExit';
import { judgeLaneArrow } from './laneArrow';
import { judgeMinimumSpeed } from './minimumSpeed';
import { judgeOncomingLane } from './oncomingLane';
import { judgeOncomingPriority } from './oncomingPriority';
import { judgeOvertaking } from './overtaking';
import { judgeRailSignal } from './railSignal';
import { judgeRequiredLane } from './requiredLane';
import { judgeReservedLane } from './reservedLane';
import { judgeSolidLine } from './solidLine';
import { judgeSpeeding } from './speeding';
import { judgeStopLine } from './stopLine';
import { judgeStopping } from './stopping';
import { judgeTrafficLight } from './trafficLight';
import { judgeYielding } from './yielding';

type Rule = (simulation: Simulation) => void;

/** Rules that hold on every road. */
const GENERAL_RULES: Rule[] = [
  judgeSpeeding,
  judgeMinimumSpeed,
  judgeStopping,
  judgeSolidLine,
  judgeOncomingLane,
  judgeEmergencyLane,
  judgeOncomingPriority,
];

/** Rules that judge the checks of the current situation. */
const CHECK_RULES: Rule[] = [
  judgeTrafficLight,
  judgeStopLine,
  judgeRailSignal,
  judgeYielding,
  judgeJunctionExit,
  judgeLaneArrow,
  judgeRequiredLane,
  judgeReservedLane,
  judgeOvertaking,
  judgeFollowingGap,
];

/** A question suspends every rule and its timer. */
export function judgeRules(simulation: Simulation): void {
  if (simulation.quiz) return;
  for (const judge of GENERAL_RULES) judge(simulation);
  if (simulation.situation.checks.length === 0) return;
  for (const judge of CHECK_RULES) judge(simulation);
}
