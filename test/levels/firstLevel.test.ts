import range from 'lodash/range';

import { createRunSimulation } from '../../src/drive/runSimulation';
import { createRunRoad } from '../../src/road/runRoad';
import type { RunRequest } from '../../src/road/types';
import { createSimulation } from '../../src/simulation/simulation';
import { createConstantSpeedDriver, createSignIgnoringDriver } from '../drivers/drivers';
import { runDriver } from '../drivers/runDriver';
import { drivePast, getFineRuleIds } from '../simulation/testSimulation';

const REQUEST: RunRequest = { mode: 'level', levelId: 1 };
const SEEDS = range(5);

test.each(SEEDS)('at least three vehicles start within 60 m of the car, on seed %d', (seed) => {
  const { vehicles } = createRunSimulation(REQUEST, seed);

  expect(vehicles.filter(({ distanceM }) => distanceM < 60).length).toBeGreaterThanOrEqual(3);
});

test.each(SEEDS)("the car's lane is free for 300 m at 140 km/h, on seed %d", (seed) => {
  const simulation = createSimulation({ road: createRunRoad(REQUEST, seed), seed, initialSpeedKmh: 140 });

  drivePast(simulation, 300);

  expect(simulation.car.speedKmh).toBe(140);
});

test.each([20, 35, 50])('no queue keeps a driver at %d km/h from running the first red light', (speedKmh) => {
  const simulation = createRunSimulation(REQUEST, speedKmh);

  runDriver(simulation, createConstantSpeedDriver(speedKmh), {
    until: ({ violations }) => violations.length > 0,
  });

  expect(getFineRuleIds(simulation)).toEqual(['runningRedLight']);
});

test('no queue does the stopping at STOP', () => {
  const simulation = runDriver(createRunSimulation(REQUEST, 1), createSignIgnoringDriver());

  expect(getFineRuleIds(simulation)).toContain('notStoppingAtStopSign');
});
