import { toRadians } from '../../src/road/geometry';
import { type JunctionOptions, MEDIAN_OPENING_ARMS, T_JUNCTION_ARMS } from '../../src/road/layout/junction';
import { getSteeringAction } from '../../src/simulation/steering';
import type { Side, Simulation } from '../../src/simulation/types';
import { getFront } from '../../src/simulation/vehicle';
import {
  addTestJunction,
  createTestSimulation,
  driveFor,
  drivePast,
  LINE_M,
  pressButton,
  type TestOptions,
} from './testSimulation';

function approachJunction(junction: JunctionOptions = {}, options: TestOptions = {}, distanceM = 60) {
  const simulation = createTestSimulation({
    initialSpeedKmh: 50,
    build: (layout) => addTestJunction(layout, junction),
    ...options,
  });
  drivePast(simulation, LINE_M - distanceM);
  return simulation;
}

function takeExit(simulation: Simulation, presses: readonly Side[]) {
  pressButton(simulation, ...presses);
  drivePast(simulation, LINE_M + 1);
  return simulation.car.exit.direction;
}

test.each([
  { distanceM: 81, expectedType: 'changeLane' },
  { distanceM: 80, expectedType: 'selectTurn' },
])('$distanceM m before the line, the edge button does $expectedType', ({ distanceM, expectedType }) => {
  const { car } = approachJunction({}, {}, distanceM);

  expect(getSteeringAction(car, 'right').type).toBe(expectedType);
});

test('in a middle lane both buttons still change lanes', () => {
  const simulation = approachJunction({}, { lanes: 3 });

  expect(takeExit(simulation, ['right'])).toBe('straight');
});

test.each([
  { presses: [], expectedExit: 'straight' },
  { presses: ['right'], expectedExit: 'right' },
  { presses: ['left'], expectedExit: 'left' },
  { presses: ['left', 'left'], expectedExit: 'left' },
  { presses: ['right', 'left'], expectedExit: 'straight' },
] as const)('at crossroads the presses $presses lead $expectedExit', ({ presses, expectedExit }) => {
  expect(takeExit(approachJunction(), presses)).toBe(expectedExit);
});

test.each([
  { presses: ['right'], expectedYawDeg: 90 },
  { presses: [], expectedYawDeg: 0 },
  { presses: ['left'], expectedYawDeg: -90 },
] as const)(
  'at a roundabout the presses $presses turn by $expectedYawDeg°',
  ({ presses, expectedYawDeg }) => {
    const simulation = approachJunction({ kind: 'roundabout' });

    pressButton(simulation, ...presses);
    drivePast(simulation, LINE_M + 150);

    expect(simulation.car.pose.yawRad).toBeCloseTo(toRadians(expectedYawDeg));
  },
);

test('at a median opening the left button selects the U-turn', () => {
  const simulation = approachJunction(
    { kind: 'medianOpening', arms: MEDIAN_OPENING_ARMS },
    { lanes: 2, initialLane: 0 },
  );

  expect(takeExit(simulation, ['left'])).toBe('uturn');
});

test('where a left turn exists too, the second left press selects the U-turn', () => {
  const arms = { ...MEDIAN_OPENING_ARMS, left: -90 };
  const simulation = approachJunction({ kind: 'medianOpening', arms }, { lanes: 2, initialLane: 0 });

  pressButton(simulation, 'left');

  expect(getSteeringAction(simulation.car, 'left')).toEqual({ type: 'selectTurn', turn: 'uturn' });
});

test('a turn-only lane turns the car by itself', () => {
  const simulation = approachJunction(
    { laneArrows: [['straight'], ['right']] },
    { lanes: 2, initialLane: 1 },
  );

  expect(takeExit(simulation, [])).toBe('right');
});

test('a selection does not carry over to the next junction', () => {
  const simulation = approachJunction();

  takeExit(simulation, ['right']);

  expect(simulation.car.selectedTurn).toBeNull();
});

test.each([
  { initialSpeedKmh: 50, distanceM: 60 },
  { initialSpeedKmh: 140, distanceM: 5 },
])(
  'a turn selected $distanceM m ahead at $initialSpeedKmh km/h is taken at 25',
  ({ initialSpeedKmh, distanceM }) => {
    const simulation = approachJunction({}, { initialSpeedKmh }, distanceM);

    pressButton(simulation, 'right');
    drivePast(simulation, LINE_M + 8);

    expect(simulation.car.speedKmh).toBe(25);
  },
);

describe('at a T-junction', () => {
  test('the car waits at the line without a selection', () => {
    const simulation = approachJunction({ arms: T_JUNCTION_ARMS });

    driveFor(simulation, 20, 'accelerator');

    expect(getFront(simulation.car)).toBeCloseTo(LINE_M - 0.5, 0);
  });

  test('a waiting car moves on once a turn is selected', () => {
    const simulation = approachJunction({ arms: T_JUNCTION_ARMS });
    driveFor(simulation, 20);

    pressButton(simulation, 'left');
    drivePast(simulation, LINE_M + 30, 'accelerator');

    expect(simulation.car.pose.yawRad).toBeCloseTo(toRadians(-90));
  });
});
