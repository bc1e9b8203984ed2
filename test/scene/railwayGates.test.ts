import { createDrive } from '../../scripts/scene/drives';
import { toMps } from '../../src/road/units';
import { findTrain, getGateOpenRatio, getLitSide } from '../../src/scene/landmarks/railway/gateState';
import { toStepCount } from '../../src/simulation/timing';
import { getFront } from '../../src/simulation/vehicle';
import { createConstantSpeedDriver } from '../drivers/drivers';
import { runDriver } from '../drivers/runDriver';
import type { Driver } from '../drivers/types';

const SPEED_KMH = 60;

const brakingDriver: Driver = () => ({ pedal: 'brake', press: null, answerSignId: null });

/** Returns a gated crossing whose line the car would reach in `remainingSec` at the limit. */
function approachCrossing(remainingSec: number) {
  const { simulation } = createDrive({ scenario: 'gatedRailway', setting: 'rural', speed: SPEED_KMH });
  const { sections, crossings } = simulation.road.situations.find(
    (situation) => situation.crossings.length > 0,
  )!;
  const section = sections.find(({ landmark }) => landmark === 'gatedRailway')!;
  runDriver(simulation, createConstantSpeedDriver(SPEED_KMH), {
    until: () => getFront(simulation.car) >= crossings[0].lineM - remainingSec * toMps(SPEED_KMH),
  });
  const brakeUntil = (until: () => boolean) => runDriver(simulation, brakingDriver, { until });
  return { simulation, brakeUntil, train: findTrain(simulation, section)! };
}

test('the lamps alternate 5 s before the line', () => {
  const { train } = approachCrossing(5);

  expect([0, 0.5, 1].map((timeSec) => getLitSide(train, timeSec))).toEqual(['left', 'right', 'left']);
});

test('the entrance booms are closed 3 s before the line', () => {
  const { train } = approachCrossing(3);

  expect(getGateOpenRatio(train, 'entrance')).toBe(0);
});

test('the exit booms close after the entrance booms', () => {
  const { train } = approachCrossing(6);

  expect(getGateOpenRatio(train, 'exit')).toBeGreaterThan(getGateOpenRatio(train, 'entrance'));
});

test('the lamps are off as soon as the train has cleared the road', () => {
  const { train, brakeUntil } = approachCrossing(3);

  brakeUntil(() => train.phase === 'cleared');

  expect(getLitSide(train, 0)).toBeNull();
});

test('the booms are upright 1 s after the train has cleared the road', () => {
  const { simulation, train, brakeUntil } = approachCrossing(3);
  brakeUntil(() => train.phase === 'cleared');
  const dueStepCount = simulation.stepCount + toStepCount(1);

  brakeUntil(() => simulation.stepCount >= dueStepCount);

  expect(getGateOpenRatio(train, 'entrance')).toBe(1);
});
