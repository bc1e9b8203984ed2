// Plays a test driver through the on-screen buttons, in Jest and in Chromium. The driver watches a replica of the
// app's simulation, which stays identical because it has the same seed and gets the same input on the same steps.
import type { TFunction } from 'i18next';
import escapeRegExp from 'lodash/escapeRegExp';

import { getSign } from '../../src/content/signs';
import { createRunSimulation } from '../../src/drive/runSimulation';
import { COUNTDOWN_MS, ENDING_MS, QUIZ_TOUCH_GUARD_SEC } from '../../src/drive/timings';
import type { RunRequest } from '../../src/road/types';
import { getQuizRemainingSec, QUIZ_DURATION_SEC } from '../../src/simulation/quiz';
import { advanceSimulation } from '../../src/simulation/simulation';
import { toStepCount } from '../../src/simulation/timing';
import type { Simulation } from '../../src/simulation/types';
import { applyControls } from '../drivers/runDriver';
import { DECISIONS_PER_SEC, type Controls, type Driver } from '../drivers/types';
import { createView } from '../drivers/view';

const DECISION_INTERVAL_MS = 1000 / DECISIONS_PER_SEC;
const TIMEOUT_SEC = 900;
const PARK_BUTTON_DELAY_SEC = 0.3;

export interface Touchscreen {
  advanceTime(durationMs: number): Promise<void>;
  holdButton(label: RegExp): Promise<void>;
  releaseButton(label: RegExp): Promise<void>;
}

interface AutopilotOptions {
  touchscreen: Touchscreen;
  t: TFunction;
  request: RunRequest;
  seed: number;
}

interface DriveOptions {
  until?: (replica: Simulation) => boolean;
  durationSec?: number;
}

export type Autopilot = ReturnType<typeof createAutopilot>;

export const hasQuiz = ({ quiz }: Simulation) => quiz !== null;
export const hasViolation = ({ violations }: Simulation) => violations.length > 0;

export function createPedalDriver(pedal: Controls['pedal']): Driver {
  return () => ({ pedal, press: null, answerSignId: null });
}

export function overrideDriver(driver: Driver, controls: Partial<Controls>): Driver {
  return (view) => ({ ...driver(view), ...controls });
}

function createLabelPattern(...labels: string[]): RegExp {
  return new RegExp(`^(${labels.map(escapeRegExp).join('|')})$`);
}

export function createAutopilot({ touchscreen, t, request, seed }: AutopilotOptions) {
  const replica = createRunSimulation(request, seed);
  const pressLabels = {
    left: [t('drive.control.left'), t('drive.maneuver.left'), t('drive.maneuver.uturn')],
    right: [t('drive.control.right'), t('drive.maneuver.right')],
    park: [t('drive.maneuver.park')],
  };
  let heldPedal: Controls['pedal'] = null;
  /** How far the app is behind the replica. It catches up before a touch and at a violation. */
  let lagMs = COUNTDOWN_MS;

  async function synchronizeApp(): Promise<void> {
    await touchscreen.advanceTime(lagMs);
    lagMs = 0;
  }

  async function tapButton(...labels: string[]): Promise<void> {
    await touchscreen.holdButton(createLabelPattern(...labels));
    await touchscreen.releaseButton(createLabelPattern(...labels));
  }

  async function touchControls({ pedal, press, answerSignId }: Controls): Promise<void> {
    if (pedal === heldPedal && !press && !answerSignId) return;
    await synchronizeApp();
    if (pedal !== heldPedal) {
      if (heldPedal) await touchscreen.releaseButton(createLabelPattern(t(`drive.control.${heldPedal}`)));
      if (pedal) await touchscreen.holdButton(createLabelPattern(t(`drive.control.${pedal}`)));
      heldPedal = pedal;
    }
    if (press) await tapButton(...pressLabels[press]);
    if (answerSignId) await tapButton(getSign(answerSignId).shortNameVi);
  }

  /** Drops what the screen does not offer at this moment. */
  function restrictControls(controls: Controls): Controls {
    if (replica.quiz) {
      const isGuarded = getQuizRemainingSec(replica.quiz) >= QUIZ_DURATION_SEC - QUIZ_TOUCH_GUARD_SEC;
      return {
        pedal: null,
        press: null,
        answerSignId: isGuarded || replica.quiz.answer ? null : controls.answerSignId,
      };
    }
    const isParkEarly =
      controls.press === 'park' && replica.car.stoppedStepCount < toStepCount(PARK_BUTTON_DELAY_SEC);
    return { ...controls, press: isParkEarly ? null : controls.press, answerSignId: null };
  }

  /** Drives until the run ends, `until` holds or `durationSec` has passed. */
  async function driveWith(
    driver: Driver,
    { until, durationSec = TIMEOUT_SEC }: DriveOptions = {},
  ): Promise<void> {
    const endStepCount = replica.stepCount + toStepCount(durationSec);
    while (!replica.outcome && replica.stepCount < endStepCount && !until?.(replica)) {
      const controls = restrictControls(driver(createView(replica)));
      await touchControls(controls);
      applyControls(replica, controls);
      const events = advanceSimulation(replica, DECISION_INTERVAL_MS);
      lagMs += DECISION_INTERVAL_MS;
      // The snapshot is taken asynchronously, and would otherwise show a later frame.
      if (events.some(({ type }) => type === 'violationRecorded')) await synchronizeApp();
    }
    await synchronizeApp();
  }

  return {
    replica,
    touchscreen,
    tapButton,
    driveWith,

    async driveToResult(driver: Driver): Promise<void> {
      await driveWith(driver);
      await touchscreen.advanceTime(ENDING_MS);
    },
  };
}
