import {
  addTestJunction,
  addTestVehicle,
  createTestSimulation,
  drivePast,
  holdSpeed,
  LINE_M,
  OFFENCE,
  pressButton,
  stopAt,
  type TestOptions,
} from '../testSimulation';

function approachStopLine(options: TestOptions = {}) {
  return createTestSimulation({
    initialSpeedKmh: 30,
    ...options,
    build: (layout) => {
      addTestJunction(layout, { line: 'stopLine' });
      layout.checks.push({ kind: 'stopLine', atM: LINE_M, offence: OFFENCE });
      options.build?.(layout);
    },
  });
}

test.each([
  { distanceM: 15.5, expectedCount: 1 },
  { distanceM: 15, expectedCount: 0 },
  { distanceM: 0.5, expectedCount: 0 },
  { distanceM: -0.1, expectedCount: 1 },
])(
  'a stop $distanceM m before the line records $expectedCount violations',
  ({ distanceM, expectedCount }) => {
    const simulation = approachStopLine();
    stopAt(simulation, LINE_M - distanceM);

    drivePast(simulation, LINE_M + 10, 'accelerator');

    expect(simulation.violations).toHaveLength(expectedCount);
  },
);

test('rolling over the line at 1 km/h is no stop', () => {
  const simulation = approachStopLine();
  drivePast(simulation, LINE_M - 2);

  holdSpeed(simulation, 1, 10);

  expect(simulation.violations).toMatchObject([OFFENCE]);
});

test('stopping, changing lane and going records nothing', () => {
  const simulation = approachStopLine({ lanes: 3 });
  stopAt(simulation, LINE_M - 10);

  pressButton(simulation, 'left');
  drivePast(simulation, LINE_M + 10, 'accelerator');

  expect(simulation).toMatchObject({ car: { lane: 0 }, violations: [] });
});

test.each([
  { distanceM: 9, expectedCount: 0 },
  { distanceM: 17, expectedCount: 1 },
])(
  'a stop in a queue $distanceM m before the line records $expectedCount violations',
  ({ distanceM, expectedCount }) => {
    const atM = LINE_M - distanceM + 5;
    const simulation = approachStopLine({
      build: (layout) => addTestVehicle(layout, { atM, releaseM: atM, triggerGapM: 8 }),
    });
    stopAt(simulation, LINE_M - distanceM, 10);

    drivePast(simulation, LINE_M + 10, 'accelerator');

    expect(simulation.violations).toHaveLength(expectedCount);
  },
);
