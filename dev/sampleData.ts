import dayjs from 'dayjs';
import range from 'lodash/range';

import { createRandom, pickItem, shuffleItems } from '../src/content/random';
import { SIGNS } from '../src/content/signs';
import type { Storage } from '../src/storage/openStorage';
import { addSampleMistakes } from './sampleMistakes';
import { addSampleSnapshots } from './sampleSnapshots';

const LEVEL_RESULTS = [
  { stars: 3, pointsLeft: 12 },
  { stars: 2, pointsLeft: 10 },
  { stars: 2, pointsLeft: 8 },
];
const LEARNED_SHARES = { prohibitory: 0.55, mandatory: 0.2, warning: 0.3, guidance: 0.07, auxiliary: 0.12 };
/** Right answers out of ten, oldest day first. Null is a day without answers. */
const DAILY_CORRECT_COUNTS = [5, 6, 5, 7, 6, null, 7, 8, 7, 8, 9, 8, 9, 9];
const DAILY_ANSWER_COUNT = 10;
const ASKED_SIGN_COUNT = 40;

/** A learner two weeks in: three levels cleared, some signs learned, some due, and a few mistakes. */
export async function addSampleData(storage: Storage, nowMs: number): Promise<void> {
  const random = createRandom(1);
  const learnedSigns = SIGNS.filter(({ group }) => random() < LEARNED_SHARES[group]);
  await storage.setSignsLearned(
    learnedSigns.map(({ id }) => id),
    nowMs,
  );

  const askedSigns = shuffleItems(random, SIGNS).slice(0, ASKED_SIGN_COUNT);
  for (const [dayIndex, correctCount] of DAILY_CORRECT_COUNTS.entries()) {
    if (correctCount === null) continue;
    const answeredAt = dayjs(nowMs)
      .subtract(DAILY_CORRECT_COUNTS.length - 1 - dayIndex, 'day')
      .valueOf();
    for (const answerIndex of range(DAILY_ANSWER_COUNT)) {
      const signId = pickItem(random, askedSigns).id;
      await storage.recordAnswer(
        { signId, chosenSignId: answerIndex < correctCount ? signId : null, answeredAt },
        null,
      );
    }
  }

  await addRuns(storage, { clearedLevelCount: 3, nowMs });
  await addSampleMistakes(storage, nowMs);
  await addSampleSnapshots(storage);
}

/** A learner who has cleared every level, and has learned and just reviewed every sign. */
export async function addCompleteData(storage: Storage, nowMs: number): Promise<void> {
  await storage.setSignsLearned(
    SIGNS.map(({ id }) => id),
    nowMs,
  );
  for (const { id } of SIGNS)
    await storage.recordAnswer({ signId: id, chosenSignId: id, answeredAt: nowMs }, null);
  await addRuns(storage, { clearedLevelCount: 20, nowMs });
}

async function addRuns(
  storage: Storage,
  { clearedLevelCount, nowMs }: { clearedLevelCount: number; nowMs: number },
) {
  const run = { startedAt: nowMs, endedAt: nowMs, distanceM: 8420, quizAsked: 4, quizCorrect: 4 };
  for (const levelId of range(1, clearedLevelCount + 1)) {
    const { stars, pointsLeft } = LEVEL_RESULTS[(levelId - 1) % LEVEL_RESULTS.length];
    await storage.endRun(
      { ...run, id: `level-${levelId}`, mode: 'level', levelId, outcome: 'finished', pointsLeft },
      { stars, timeSec: 160, violationFree: stars === 3 },
    );
  }
  await storage.endRun(
    { ...run, id: 'endless', mode: 'endless', levelId: null, outcome: 'pointsLost', pointsLeft: 0 },
    { stars: 0, timeSec: 600, violationFree: false },
  );
}
