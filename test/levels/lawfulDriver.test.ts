import { LEVELS } from '../../src/content/levels';
import { createRunSimulation } from '../../src/drive/runSimulation';
import { auditLawfulRun } from '../drivers/auditRun';

const SEEDS = [1, 2, 3];

describe.each(LEVELS)('level $id', ({ id: levelId }) => {
  test.each(SEEDS)('is finished in time, with no violation and no fault of traffic, on seed %d', (seed) => {
    expect(auditLawfulRun(createRunSimulation({ mode: 'level', levelId }, seed))).toEqual([]);
  });
});
