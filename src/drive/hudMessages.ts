import compact from 'lodash/compact';

import type { ControlHint } from '../content/levelTypes';
import { findExit } from '../road/placement';
import { findJunctionAhead, findLaneEnd } from '../simulation/lookahead';
import { findCheckNear } from '../simulation/rules/checks';
import { getIntendedTurn } from '../simulation/steering';
import { toStepCount } from '../simulation/timing';
import type { Simulation, SimulationEvent, Violation } from '../simulation/types';
import { getFront } from '../simulation/vehicle';

const BANNER_DURATION_SEC = 4;
const NOTICE_DURATION_SEC = 5;
/** A blocked lane can be free a moment later. */
const LANE_BLOCKED_DURATION_SEC = 1.5;
const DEAD_END_RANGE_M = 10;
const EARLY_STOP_RANGE = { fromM: -50, toM: 0 };

type StopManeuver = 'stop' | 'park';

export type Notice =
  | { name: ControlHint | 'slow' | 'laneBlocked' | 'laneClosed' | 'turnRequired' }
  | { name: StopManeuver | 'earlyStop' | 'driveOn' | 'rerouted' }
  | { name: 'timePenalty'; penaltySec: number };

interface Message<Content> {
  content: Content;
  endStep: number;
}

/** The violation banner and the notice. They expire in steps, so a pause keeps them. */
export function createHudMessages(simulation: Simulation) {
  let banner: Message<Violation> | null = null;
  let notice: Message<Notice> | null = null;
  let controlHint: { content: Notice; endM: number } | null = null;
  const shownNoticeNames = new Set<Notice['name']>();

  function createMessage<Content>(content: Content, durationSec: number): Message<Content> {
    return { content, endStep: simulation.stepCount + toStepCount(durationSec) };
  }

  function getContent<Content>(message: Message<Content> | null): Content | null {
    return message && simulation.stepCount < message.endStep ? message.content : null;
  }

  function showNotice(content: Notice): void {
    // One explanation a run of how to stop or park is enough.
    if (isStopManeuver(content.name) && shownNoticeNames.has(content.name)) return;
    shownNoticeNames.add(content.name);
    notice = createMessage(
      content,
      content.name === 'laneBlocked' ? LANE_BLOCKED_DURATION_SEC : NOTICE_DURATION_SEC,
    );
  }

  /** A control's hint lasts until the position that needs the control, however slowly the learner drives. */
  function getControlHint({ car, lights }: Simulation): Notice | null {
    if (!controlHint || getFront(car) >= controlHint.endM || car.selectedTurn) return null;
    const { content, endM } = controlHint;
    const isGreen = lights.some(({ lineM, color }) => lineM === endM && color === 'green');
    return content.name === 'brake' && isGreen ? null : content;
  }

  return {
    handleEvent(event: SimulationEvent): void {
      if ('violation' in event) {
        banner = createMessage(event.violation, BANNER_DURATION_SEC);
      } else if (event.type === 'hintIssued' && event.hint !== 'slow') {
        controlHint = { content: { name: event.hint }, endM: simulation.situation.anchorM };
      } else {
        const content = findNotice(event);
        if (content) showNotice(content);
      }
    },

    /** A refusal answers only the press that caused it. */
    handlePress(): void {
      if (notice?.content.name === 'laneBlocked') notice = null;
    },

    readMessages() {
      const { direction, quiz, outcome } = simulation;
      const violation = getContent(banner);
      // A hint outlasts a banner, so it can wait. A timed notice would expire unseen.
      const hint = violation ? null : (findStandstillNotice(simulation) ?? getControlHint(simulation));
      const visibleNotice = quiz || outcome ? null : (getContent(notice) ?? hint);
      return {
        violation,
        notice: visibleNotice,
        hasStackedCards: compact([direction, violation, visibleNotice]).length > 1,
      };
    },
  };
}

/** Explains why a stop does not count, or why a car that has stopped by itself does not answer the accelerator. */
function findStandstillNotice(simulation: Simulation): Notice | null {
  const { car, ruleMemory } = simulation;
  if (car.stoppedStepCount === 0) return null;
  const stopLine = findCheckNear(simulation, 'stopLine', EARLY_STOP_RANGE);
  if (stopLine && stopLine.atM !== ruleMemory.servedLineM) return { name: 'earlyStop' };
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
