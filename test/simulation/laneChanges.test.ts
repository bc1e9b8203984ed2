import { getLaneCenter } from '../../src/road/crossSection';
import { addRoad, addTaper } from '../../src/road/layout/carriageway';
import type { Layout } from '../../src/road/layout/layout';
import { getFront, getOccupiedLane } from '../../src/simulation/vehicle';
import {
  addTestVehicle,
  createTestSimulation,
  driveFor,
  drivePast,
  driveUntil,
  getEvents,
  pressButton,
} from './testSimulation';

const THREE_LANES = { lanes: 3, initialLane: 1, initialSpeedKmh: 50 };

test('a lane button moves the car to the middle of the next lane', () => {
  const simulation = createTestSimulation(THREE_LANES);

  pressButton(simulation, 'right');
  driveFor(simulation, 3);

  expect(simulation.car).toMatchObject({ lateralM: expect.closeTo(getLaneCenter(2)), indicator: null });
});

test('the indicator shows the side of a lane change', () => {
  const simulation = createTestSimulation(THREE_LANES);

  pressButton(simulation, 'left');

  expect(simulation.car.indicator).toBe('left');
});

test.each([
  { initialLane: 0, side: 'left' },
  { initialLane: 2, side: 'right' },
] as const)('a change off the $side edge is refused', ({ initialLane, side }) => {
  const simulation = createTestSimulation({ ...THREE_LANES, initialLane });

  pressButton(simulation, side);

  expect(getEvents(simulation, 'laneChangeRefused')).toEqual([{ type: 'laneChangeRefused', side }]);
});

test.each([
  { obstacle: 'a vehicle alongside', atM: 1, speedKmh: 50, expectedLane: 1 },
  { obstacle: 'a standing vehicle too close to brake for', atM: 30, speedKmh: 0, expectedLane: 1 },
  { obstacle: 'a standing vehicle with room to brake', atM: 40, speedKmh: 0, expectedLane: 2 },
])('a change towards $obstacle ends in lane $expectedLane', ({ atM, speedKmh, expectedLane }) => {
  const simulation = createTestSimulation({
    ...THREE_LANES,
    build: (layout) => addTestVehicle(layout, { atM, speedKmh, lane: 2 }),
  });

  pressButton(simulation, 'right');

  expect(simulation.car.lane).toBe(expectedLane);
});

describe('where lanes end', () => {
  const addNarrowing = (layout: Layout) => {
    addRoad(layout, { lengthM: 100, hasSolidLaneLines: true });
    addTaper(layout, { lanes: 1 });
  };

  test('the car merges one lane at a time', () => {
    const simulation = createTestSimulation({ ...THREE_LANES, initialLane: 2, build: addNarrowing });

    driveUntil(simulation, () => simulation.car.lane === 0);

    expect(getOccupiedLane(simulation.car)).toBe(1);
  });

  test('the merge costs no speed and no fine', () => {
    const simulation = createTestSimulation({ ...THREE_LANES, initialLane: 2, build: addNarrowing });

    drivePast(simulation, 150);

    expect(simulation).toMatchObject({ car: { speedKmh: 50 }, violations: [] });
  });
});

test('the car stops before a closed lane instead of choosing a side', () => {
  const simulation = createTestSimulation({
    ...THREE_LANES,
    build: (layout) => {
      addRoad(layout, { lengthM: 100 });
      addRoad(layout, { lengthM: 50, closedLanes: [1] });
    },
  });

  driveFor(simulation, 15);

  expect(getFront(simulation.car)).toBeCloseTo(98, 0);
});

test.each([
  { atM: 80, expectedLane: 0 },
  { atM: 85, expectedLane: 1 },
  { atM: 110, expectedLane: 1 },
  { atM: 115, expectedLane: 0 },
])(
  'with toll booths at 100 m, a left press at $atM m ends in lane $expectedLane',
  ({ atM, expectedLane }) => {
    const simulation = createTestSimulation({
      ...THREE_LANES,
      initialSpeedKmh: 30,
      build: (layout) => addRoad(layout, { lengthM: 200, landmark: 'tollStation' }),
    });
    drivePast(simulation, atM);

    pressButton(simulation, 'left');

    expect(simulation.car.lane).toBe(expectedLane);
  },
);
