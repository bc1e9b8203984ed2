import uniqueId from 'lodash/uniqueId';

import { SPEEDING } from '../../dev/sampleMistakes';
import type { Storage } from '../../src/storage/openStorage';
import type { MistakeRecord, Run } from '../../src/storage/types';

export function createMistake(fields: Partial<MistakeRecord> = {}): MistakeRecord {
  return {
    ...SPEEDING,
    id: uniqueId('mistake-'),
    runId: 'run',
    mode: 'level',
    levelId: 1,
    snapshotPath: null,
    createdAt: new Date(2027, 0, 14, 9).getTime(),
    understood: false,
    ...fields,
  };
}

export function createRun(fields: Partial<Run> = {}): Run {
  return {
    id: uniqueId('run-'),
    mode: 'level',
    levelId: 1,
    startedAt: 1000,
    endedAt: 2000,
    outcome: 'finished',
    pointsLeft: 12,
    distanceM: 1500,
    quizAsked: 3,
    quizCorrect: 3,
    ...fields,
  };
}

/** Returns the mistake's id. */
export async function addMistakeWithSnapshot(
  storage: Storage,
  fields: Partial<MistakeRecord> = {},
): Promise<string> {
  const mistake = createMistake(fields);
  await storage.addMistake(mistake);
  await storage.attachSnapshot(mistake.id, 'file:///capture.jpg');
  return mistake.id;
}

export function clearLevel(storage: Storage, levelId: number): Promise<void> {
  return storage.endRun(createRun({ levelId }), { stars: 3, timeSec: 150, violationFree: true });
}
