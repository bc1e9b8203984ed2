import noop from 'lodash/noop';
import pick from 'lodash/pick';

import type { RunRequest } from '../road/types';
import type { Services } from '../services/types';
import type { Simulation, SimulationEvent, Violation } from '../simulation/types';
import type { Storage } from '../storage/openStorage';
import { summarizeRun, type RunSummary, type ViolationSummary } from './runSummary';

export interface RunRecorderOptions {
  request: RunRequest;
  services: Services;
  storage: Storage;
  endlessBestM: number;
  /** Returns the URI of a temporary image of the road. */
  captureScene(): Promise<string>;
  /** Called when the run ends, and again for each snapshot that is saved after that. */
  onDataChanged(): void;
}

/** Storage has already retried and logged a failed write; the run continues in memory. */
function writeInBackground(write: Promise<unknown>): void {
  write.catch(noop);
}

/** Saves a run as it happens, and never makes a frame wait. */
export function createRunRecorder(options: RunRecorderOptions) {
  const { request, storage, endlessBestM, captureScene, onDataChanged } = options;
  const { clock, logger, createId } = options.services;
  const runId = createId();
  const startedAt = clock.getNowMs();
  // A retry saves no run and no mistake.
  const origin =
    request.mode === 'retry'
      ? null
      : { mode: request.mode, levelId: request.mode === 'level' ? request.levelId : null };
  const violationsByEventKey = new Map<string, ViolationSummary>();
  const passedSignIds = new Set<string>();
  let hasEnded = false;

  async function saveSnapshot(mistakeId: string): Promise<void> {
    try {
      await storage.attachSnapshot(mistakeId, await captureScene());
      if (hasEnded) onDataChanged();
    } catch (error) {
      logger.logError(`Cannot save the snapshot of mistakeId ${mistakeId}`, error);
    }
  }

  function recordViolation({ eventKey, sign, situation, ...offence }: Violation): void {
    const recordedId = violationsByEventKey.get(eventKey)?.id;
    const fields = {
      ...offence,
      id: recordedId ?? createId(),
      signId: sign?.signId ?? null,
      signVariant: sign?.variant ?? null,
    };
    violationsByEventKey.set(eventKey, fields);
    if (!origin) return;
    if (recordedId) {
      writeInBackground(storage.updateMistake(fields));
      return;
    }
    const createdAt = clock.getNowMs();
    writeInBackground(
      storage.addMistake({
        ...fields,
        ...origin,
        runId,
        situation,
        createdAt,
        snapshotPath: null,
        understood: false,
      }),
    );
    void saveSnapshot(fields.id);
  }

  return {
    startRun(): void {
      if (origin) writeInBackground(storage.startRun({ ...origin, id: runId, startedAt }));
    },

    handleEvent(event: SimulationEvent): void {
      if ('violation' in event) recordViolation(event.violation);
      if (event.type === 'signPassed') {
        passedSignIds.add(event.signId);
        writeInBackground(storage.recordSignSeen(event.signId));
      }
      if (event.type === 'quizAnswered') {
        const { signId, chosenSignId } = event.answer;
        writeInBackground(
          storage.recordAnswer({ signId, chosenSignId, answeredAt: clock.getNowMs() }, runId),
        );
      }
    },

    endRun(simulation: Simulation): RunSummary {
      hasEnded = true;
      const violations = [...violationsByEventKey.values()];
      const summary = summarizeRun(simulation, {
        runId,
        request,
        violations,
        passedSignIds: [...passedSignIds],
        endlessBestM,
      });
      if (origin) {
        const result = pick(summary, 'outcome', 'pointsLeft', 'distanceM', 'quizAsked', 'quizCorrect');
        const run = { ...origin, ...result, id: runId, startedAt, endedAt: clock.getNowMs() };
        writeInBackground(storage.endRun(run, summary));
      } else if (request.mode === 'retry' && summary.violationFree) {
        writeInBackground(storage.updateMistake({ id: request.mistakeId, understood: true }));
      }
      // Storage runs in call order, so the reads that this starts see every write above.
      onDataChanged();
      return summary;
    },
  };
}
