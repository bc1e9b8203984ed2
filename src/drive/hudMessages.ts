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

export type Notice =
  | { name: ControlHint | 'slow' | 'laneBlocked' | 'laneClosed' | 'turnRequired' | 'driveOn' | 'rerouted' }
  | { name: 'timePenalty'; penaltySec: number };

interface Message<Content> {
  content: Content;
  endStep: number;
}

/** The violation banner and the notice above the controls. They expire in steps, so a pause keeps them. */
export function createHudMessages(simulation: Simulation) {
  let banner: Message<Violation> | null = null;
  let notice: Message<Notice> | null = null;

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
      if (!content) return;
      notice = createMessage(content, NOTICE_DURATIONS_SEC[content.name] ?? DEFAULT_NOTICE_DURATION_SEC);
    },

    readMessages() {
      const { car } = simulation;
      if (notice?.content.name === 'turn' && car.selectedTurn) notice = null;
      return { violation: getContent(banner), notice: getContent(notice) ?? findDeadEndNotice(car) };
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
    case 'directionCompleted':
      return ['stop', 'park'].includes(event.direction.maneuver) ? { name: 'driveOn' } : null;
    default:
      return null;
  }
}
