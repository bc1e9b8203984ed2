import type { ControlHint } from '../content/levelTypes';
import { toStepCount } from '../simulation/timing';
import type { Simulation, SimulationEvent, Violation } from '../simulation/types';

const BANNER_DURATION_SEC = 4;
const HINT_DURATION_SEC = 6;
const NOTICE_DURATION_SEC = 3;

export type Notice =
  | { name: ControlHint | 'slow' | 'laneBlocked' | 'driveOn' | 'rerouted' }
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
      if (content)
        notice = createMessage(
          content,
          event.type === 'hintIssued' ? HINT_DURATION_SEC : NOTICE_DURATION_SEC,
        );
    },

    readMessages: () => ({ violation: getContent(banner), notice: getContent(notice) }),
  };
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
