// Audits every level on many seeds, which is too slow for `npm test`. docs/game-rules.md lists the options.
import { parseArgs } from 'node:util';

import range from 'lodash/range';

import { LEVELS } from '../../src/content/levels';
import { createRunSimulation } from '../../src/drive/runSimulation';
import { auditLawfulRun, auditRandomRun } from '../../test/drivers/auditRun';

const { values: options } = parseArgs({
  options: {
    level: { type: 'string' },
    'first-seed': { type: 'string', default: '1' },
    'seed-count': { type: 'string', default: '200' },
    random: { type: 'boolean', default: false },
  },
});

/** Prints each fault and the level's summary, and returns the number of faults. */
function sweepLevel(levelId: number, seeds: number[]): number {
  const auditRun = options.random ? auditRandomRun : auditLawfulRun;
  let faultCount = 0;
  let slowestSec = 0;
  for (const seed of seeds) {
    const simulation = createRunSimulation({ mode: 'level', levelId }, seed);
    const faults = auditRun(simulation);
    for (const fault of faults) console.log(`Level ${levelId}, seed ${seed}: ${fault}`);
    faultCount += faults.length;
    slowestSec = Math.max(slowestSec, simulation.elapsedSec);
  }
  console.log(
    `Level ${levelId}: ${faultCount} faults in ${seeds.length} runs, slowest ${Math.ceil(slowestSec)} s`,
  );
  return faultCount;
}

const firstSeed = Number(options['first-seed']);
const seeds = range(firstSeed, firstSeed + Number(options['seed-count']));
const levelIds = options.level ? [Number(options.level)] : LEVELS.map(({ id }) => id);
for (const levelId of levelIds) {
  if (sweepLevel(levelId, seeds) > 0) process.exitCode = 1;
}
