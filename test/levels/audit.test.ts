import { updateLimit } from '../../src/road/layout/limits';
import type { Simulation } from '../../src/simulation/types';
import { auditLawfulRun } from '../drivers/auditRun';
import { createConstantSpeedDriver, createLawfulDriver } from '../drivers/drivers';
import { runDriver } from '../drivers/runDriver';
import { createTrafficMonitor } from '../drivers/trafficMonitor';
import {
  addTestVehicle,
  createTestSimulation,
  OFFENCE,
  type TestOptions,
} from '../simulation/testSimulation';

// An audit that could not fail would prove nothing about the levels.
function auditRoad(build: TestOptions['build']) {
  return auditLawfulRun(createTestSimulation({ finishM: 300, build })).join();
}

test('a limit that no sign posts is reported as an unfair fine', () => {
  expect(auditRoad((layout) => updateLimit(layout, { maxKmh: 30 }))).toContain('fined: speedingFrom10To20');
});

test('a stop that no sign demands is reported as an unfair fine', () => {
  const report = auditRoad((layout) => layout.checks.push({ kind: 'stopLine', atM: 100, offence: OFFENCE }));

  expect(report).toContain(`fined: ${OFFENCE.fineRuleId}`);
});

test('a road that stays blocked is reported', () => {
  expect(auditRoad((layout) => addTestVehicle(layout, { atM: 100 }))).toContain('did not finish');
});

test.each<{ fault: string; injectFault: (simulation: Simulation) => unknown }>([
  { fault: 'overlap', injectFault: ({ car, vehicles }) => (vehicles[0].distanceM = car.distanceM + 4) },
  { fault: 'vanished in view', injectFault: ({ vehicles }) => vehicles.pop() },
  { fault: 'exceeded its limit', injectFault: ({ vehicles }) => (vehicles[0].speedKmh = 60) },
])('the traffic monitor reports: $fault', ({ fault, injectFault }) => {
  const simulation = createTestSimulation({ build: (layout) => addTestVehicle(layout, { atM: 50 }) });
  const { faults, onStep } = createTrafficMonitor(simulation);

  injectFault(simulation);
  runDriver(simulation, createConstantSpeedDriver(0), { timeoutSec: 0.2, onStep });

  expect(faults.join()).toContain(fault);
});

test('the lawful driver reacts after 1 s', () => {
  const simulation = runDriver(createTestSimulation(), createLawfulDriver(), {
    until: ({ input }) => input.isAccelerating,
  });

  expect(simulation.elapsedSec).toBeCloseTo(1, 1);
});
