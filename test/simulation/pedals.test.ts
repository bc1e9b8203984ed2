import { stepSimulation } from '../../src/simulation/simulation';
import { getFront } from '../../src/simulation/vehicle';
import { createTestSimulation, driveFor, pressButton } from './testSimulation';

test.each([
  { pedal: 'accelerator', expectedKmh: 50 },
  { pedal: 'decelerator', expectedKmh: 30 },
  { pedal: 'brake', expectedKmh: 10 },
  { pedal: null, expectedKmh: 40 },
] as const)('1 s with the pedal $pedal takes 40 km/h to $expectedKmh', ({ pedal, expectedKmh }) => {
  const simulation = createTestSimulation({ initialSpeedKmh: 40 });

  driveFor(simulation, 1, pedal);

  expect(simulation.car.speedKmh).toBeCloseTo(expectedKmh);
});

test('the brake wins over the accelerator', () => {
  const simulation = createTestSimulation({ initialSpeedKmh: 40 });
  Object.assign(simulation.input, { isAccelerating: true, isBraking: true });

  stepSimulation(simulation);

  expect(simulation.car.speedKmh).toBeCloseTo(39.5);
});

test('speed does not exceed 140 km/h', () => {
  const simulation = createTestSimulation({ initialSpeedKmh: 135 });

  driveFor(simulation, 1, 'accelerator');

  expect(simulation.car.speedKmh).toBe(140);
});

test('speed does not fall below 0 km/h', () => {
  const simulation = createTestSimulation({ initialSpeedKmh: 10 });

  driveFor(simulation, 1, 'brake');

  expect(simulation.car.speedKmh).toBe(0);
});

test('the car does not creep while the speedometer reads 0', () => {
  const simulation = createTestSimulation({ initialSpeedKmh: 0.4 });

  driveFor(simulation, 10);

  expect(getFront(simulation.car)).toBe(0);
});

test('a pedal and a lane button work in the same step', () => {
  const simulation = createTestSimulation({ lanes: 3, initialSpeedKmh: 30 });
  simulation.input.isAccelerating = true;

  pressButton(simulation, 'left');

  expect(simulation.car).toMatchObject({ lane: 0, speedKmh: expect.closeTo(30 + 10 / 60) });
});
