import { getLaneCenter } from '../../src/road/crossSection';
import { getBarrierOpenRatio } from '../../src/scene/landmarks/toll/barrierState';

const BARRIER = { atM: 100, lateralM: getLaneCenter(0) };
const CAR = { lateralM: getLaneCenter(0), halfLengthM: 2, speedKmh: 30 };

test('a barrier is closed while a car is 20 m away at 30 km/h', () => {
  expect(getBarrierOpenRatio(BARRIER, [{ ...CAR, distanceM: 78 }])).toBe(0);
});

test.each([0, 30, 140])('a barrier is open 2 m before a bumper at %i km/h', (speedKmh) => {
  expect(getBarrierOpenRatio(BARRIER, [{ ...CAR, distanceM: 96, speedKmh }])).toBe(1);
});

test('a barrier is already open 15 m before a bumper at 140 km/h', () => {
  expect(getBarrierOpenRatio(BARRIER, [{ ...CAR, distanceM: 83, speedKmh: 140 }])).toBe(1);
});

test('a barrier stays open until the rear of a coach has passed', () => {
  expect(getBarrierOpenRatio(BARRIER, [{ ...CAR, distanceM: 105.5, halfLengthM: 5.5 }])).toBe(1);
});

test('a barrier is closed again 7 m behind a car', () => {
  expect(getBarrierOpenRatio(BARRIER, [{ ...CAR, distanceM: 109 }])).toBe(0);
});

test('a barrier ignores a motorbike on the near side of the next lane', () => {
  const motorbike = { ...CAR, distanceM: 100, lateralM: getLaneCenter(1) - 0.7 };

  expect(getBarrierOpenRatio(BARRIER, [motorbike])).toBe(0);
});

test('the barrier of an oncoming lane opens for a car that approaches from beyond it', () => {
  const lateralM = getLaneCenter(-1);

  expect(getBarrierOpenRatio({ ...BARRIER, lateralM }, [{ ...CAR, distanceM: 107, lateralM }])).toBe(1);
});
