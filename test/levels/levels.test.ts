import uniq from 'lodash/uniq';

import { getFineRule } from '../../src/content/fineRules';
import { LEVELS } from '../../src/content/levels';
import { MAX_LICENCE_POINTS } from '../../src/content/types';
import { createRunSimulation } from '../../src/drive/runSimulation';
import { getStars } from '../../src/simulation/scoring';
import type { Simulation } from '../../src/simulation/types';
import { auditLawfulRun, auditRandomRun } from '../drivers/auditRun';
import { createConstantSpeedDriver, createSignIgnoringDriver } from '../drivers/drivers';
import { runDriver } from '../drivers/runDriver';

const SEEDS = [1, 2, 3];

const hasFine = ({ violations }: Simulation) =>
  violations.some(({ fineRuleId }) => getFineRule(fineRuleId).fineMinVnd > 0);
const hasLostPoints = ({ points }: Simulation) => points < MAX_LICENCE_POINTS;

describe.each(LEVELS)('level $id', ({ id: levelId, segments }) => {
  const limitsKmh = uniq(segments.map(({ speedMax }) => speedMax));

  test.each(SEEDS)('is finished in time, with no violation and no fault of traffic, on seed %d', (seed) => {
    expect(auditLawfulRun(createRunSimulation({ mode: 'level', levelId }, seed))).toEqual([]);
  });

  test('fines a driver who ignores signs', () => {
    const simulation = createRunSimulation({ mode: 'level', levelId }, levelId);

    runDriver(simulation, createSignIgnoringDriver(), { until: hasFine });

    expect(hasFine(simulation)).toBe(true);
  });

  test.each(limitsKmh)('gives no three stars for holding %d km/h in one lane', (speedKmh) => {
    const simulation = createRunSimulation({ mode: 'level', levelId }, 1);

    runDriver(simulation, createConstantSpeedDriver(speedKmh), { until: hasLostPoints });

    expect(getStars(simulation)).toBeLessThan(3);
  });

  test('has no fault of traffic and no deadlock under random input', () => {
    expect(auditRandomRun(createRunSimulation({ mode: 'level', levelId }, levelId))).toEqual([]);
  });
});
