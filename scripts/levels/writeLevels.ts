// Usage: npm run levels:layout [-- LEVEL_ID...]
// Rewrites the derived numbers in content/levels/*.json.
import range from 'lodash/range';

import { getLevel, LEVELS } from '../../src/content/levels';
import type { Level } from '../../src/content/levelTypes';
import { createLevelRoad } from '../../src/road/levelRoad';
import { createSimulation } from '../../src/simulation/simulation';
import { createLawfulDriver } from '../../test/drivers/drivers';
import { runDriver } from '../../test/drivers/runDriver';
import { writeFormattedFile } from '../writeFormattedFile';
import { layOutLevel } from './layOutLevel';

const SEED_COUNT = 12;
const TIME_LIMIT_RATIO = 1.25;
const TIME_LIMIT_STEP_SEC = 5;

function measureLawfulSec(level: Level, seed: number): number {
  const simulation = createSimulation({ road: createLevelRoad(level, seed), seed, timeLimitSec: null });
  const { outcome, elapsedSec } = runDriver(simulation, createLawfulDriver());
  if (outcome !== 'finished')
    throw new Error(`level ${level.id} with seed ${seed} has the outcome ${outcome}`);
  return elapsedSec;
}

async function writeLevel(source: Level): Promise<void> {
  const level = layOutLevel(source);
  const slowestSec = Math.max(...range(SEED_COUNT).map((seed) => measureLawfulSec(level, seed)));
  const timeLimitSec = Math.ceil((slowestSec * TIME_LIMIT_RATIO) / TIME_LIMIT_STEP_SEC) * TIME_LIMIT_STEP_SEC;
  const filepath = `content/levels/${String(level.id).padStart(2, '0')}.json`;
  await writeFormattedFile(filepath, JSON.stringify({ ...level, timeLimitSec }, null, 2));
  console.log(`${filepath}: ${level.lengthM} m, slowest lawful time ${slowestSec.toFixed(0)} s`);
}

async function writeLevels(levelIds: number[]): Promise<void> {
  for (const level of levelIds.length > 0 ? levelIds.map(getLevel) : LEVELS) await writeLevel(level);
}

void writeLevels(process.argv.slice(2).map(Number));
