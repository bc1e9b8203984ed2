import type { ControlHint } from '../content/levelTypes';
import { findExit } from '../road/placement';
import { findJunctionAhead, findLaneEnd } from '../simulation/lookahead';
import { getIntendedTurn } from '../simulation/steering';
import { toStepCount } from '../simulation/timing';
import type { Car, Simulation, SimulationEvent, Violation } from '../simulation/types';

const BANNER_DURATION_SEC = 4;
const DEFAULT_NOTICE_DURATION_SEC = 5;
/** A blocked lane can be free a moment later; the turn hint must last until its arrow appears. */
const NOTICE_DURATIONS_SEC: Partial<Record<Notice['name'], number>> = { laneBlocked: 1.5, turn: 9 };
const DEAD_END_RANGE_M = 10;

type StopManeuver = 'stop' | 'park';

export type Notice =
  | { name: ControlHint | 'slow' | 'laneBlocked' | 'laneClosed' | 'turnRequired' }
  | { name: StopManeuver | 'driveOn' | 'rerouted' }
  | { name: 'timePenalty'; penaltySec: number };

interface Message<Content> {
  content: Content;
  endStep: number;
}

/** The violation banner and the notice, of which one shows at a time. They expire in steps, so a pause keeps them. */
export function createHudMessages(simulation: Simulation) {
  let banner: Message<Violation> | null = null;
  let notice: Message<Notice> | null = null;
  const shownNoticeNames = new Set<Notice['name']>();

  function createMessage<Content>(content: Content, durationSec: number): Message<Content> {
    return { content, endStep: simulation.stepCount + toStepCount(durationSec) };
  }

  function getContent<Content>(message: Message<Content> | null): Content | null {
    // A learner who has not yet found the accelerator still needs its hint.
    return message && (simulation.stepCount < message.endStep || !simulation.car.hasMoved)
      ? message.content
      : null;
  }

  return {
    handleEvent(event: SimulationEvent): void {
      if ('violation' in event) banner = createMessage(event.violation, BANNER_DURATION_SEC);
      const content = findNotice(event);
      // One explanation a run of how to stop or park is enough.
      if (!content || (isStopManeuver(content.name) && shownNoticeNames.has(content.name))) return;
      shownNoticeNames.add(content.name);
      notice = createMessage(content, NOTICE_DURATIONS_SEC[content.name] ?? DEFAULT_NOTICE_DURATION_SEC);
    },

    readMessages() {
      const { car, direction, quiz, outcome } = simulation;
      if (notice?.content.name === 'turn' && car.selectedTurn) notice = null;
      const violation = getContent(banner);
      const visibleNotice =
        violation || quiz || outcome ? null : (getContent(notice) ?? findDeadEndNotice(car));
      return {
        violation,
        notice: visibleNotice,
        hasStackedCards: direction !== null && (violation ?? visibleNotice) !== null,
      };
    },
  };
}

/** Explains why a car that has stopped by itself does not answer the accelerator. */
function findDeadEndNotice(car: Car): Notice | null {
  if (car.stoppedStepCount === 0) return null;
  const section = findJunctionAhead(car, DEAD_END_RANGE_M);
  if (section && !findExit(section, 'straight') && !getIntendedTurn(car)) return { name: 'turnRequired' };
  return findLaneEnd(car, car.lane, DEAD_END_RANGE_M) && { name: 'laneClosed' };
}

function isStopManeuver(name: string): name is StopManeuver {
  return name === 'stop' || name === 'park';
}

function findNotice(event: SimulationEvent): Notice | null {
  switch (event.type) {
    case 'hintIssued':
      return { name: event.hint };
    case 'laneChangeRefused':
      return { name: 'laneBlocked' };
    case 'directionMissed':
      return event.penaltySec > 0
        ? { name: 'timePenalty', penaltySec: event.penaltySec }
        : { name: 'rerouted' };
    case 'directionIssued':
      return isStopManeuver(event.direction.maneuver) ? { name: event.direction.maneuver } : null;
    case 'directionCompleted':
      return isStopManeuver(event.direction.maneuver) ? { name: 'driveOn' } : null;
    default:
      return null;
  }
}
