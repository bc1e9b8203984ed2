import times from 'lodash/times';

import { createRunSimulation } from '../../src/drive/runSimulation';
import type { RunRequest } from '../../src/road/types';
import { auditLawfulRun, auditRandomRun } from '../drivers/auditRun';
import { createLawfulDriver } from '../drivers/drivers';
import { runDriver } from '../drivers/runDriver';

const REQUEST: RunRequest = { mode: 'endless' };

function countReachableObjects(root: object): number {
  const objects = new Set([root]);
  for (const object of objects) {
    for (const value of Object.values(object)) if (typeof value === 'object' && value) objects.add(value);
  }
  return objects.size;
}

test('the lawful driver covers 30 km with no violation and no fault of traffic', () => {
  expect(auditLawfulRun(createRunSimulation(REQUEST, 1), 30_000)).toEqual([]);
});

test('10 km have no fault of traffic and no deadlock under random input', () => {
  expect(auditRandomRun(createRunSimulation(REQUEST, 2), 10_000)).toEqual([]);
});

test('apart from the answers, the state stays under 1,500 objects for 60 minutes', () => {
  const simulation = createRunSimulation(REQUEST, 3);
  const driver = createLawfulDriver();

  const objectCounts = times(60, () => {
    runDriver(simulation, driver, { timeoutSec: 60 });
    return countReachableObjects({ ...simulation, answers: [] });
  });

  expect(simulation.outcome).toBeNull();
  expect(Math.max(...objectCounts)).toBeLessThan(1500);
});
