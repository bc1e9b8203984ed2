import times from 'lodash/times';

import { addRoad } from '../../src/road/layout/carriageway';
import { addCrossTraffic } from '../../src/road/layout/crossings';
import { addDirection } from '../../src/road/layout/directions';
import { MEDIAN_OPENING_ARMS } from '../../src/road/layout/junction';
import type { Layout } from '../../src/road/layout/layout';
import { getFront, getRear } from '../../src/simulation/vehicle';
import { createConstantSpeedDriver, createLawfulDriver } from '../drivers/drivers';
import { runDriver } from '../drivers/runDriver';
import { createTrafficMonitor } from '../drivers/trafficMonitor';
import {
  addTestJunction,
  addTestVehicle,
  createTestSimulation,
  driveFor,
  drivePast,
  getEvents,
  holdSpeed,
  LINE_M,
  OFFENCE,
  pressButton,
  stopAt,
} from './testSimulation';

const THREE_LANES = { lanes: 3, initialLane: 1, initialSpeedKmh: 50 };

/** Adds a vehicle that is ordinary traffic from the first step. */
function addOrdinaryVehicle(layout: Layout, vehicle: Parameters<typeof addTestVehicle>[1]) {
  addTestVehicle(layout, { speedKmh: 50, releaseM: vehicle.atM, ...vehicle });
}

test.each([
  { kind: 'car', expectedKmh: 80 },
  { kind: 'lorry', expectedKmh: 70 },
  { kind: 'motorbike', expectedKmh: 60 },
] as const)('a $kind drives at most $expectedKmh km/h on a country road', ({ kind, expectedKmh }) => {
  const simulation = createTestSimulation({
    setting: 'rural',
    speedMax: 80,
    build: (layout) => addOrdinaryVehicle(layout, { kind, atM: 50 }),
  });

  holdSpeed(simulation, 50, 5);

  expect(simulation.vehicles[0].speedKmh).toBe(expectedKmh);
});

test('a vehicle ahead of the player moves to the right', () => {
  const simulation = createTestSimulation({
    ...THREE_LANES,
    build: (layout) => addOrdinaryVehicle(layout, { atM: 50, lane: 1 }),
  });

  driveFor(simulation, 2);

  expect(simulation.vehicles[0].lane).toBe(2);
});

test("a vehicle in the player's kerb lane leaves it before a STOP line", () => {
  const simulation = createTestSimulation({
    ...THREE_LANES,
    initialLane: 2,
    build: (layout) => {
      addTestJunction(layout);
      layout.checks.push({ kind: 'stopLine', atM: LINE_M, offence: OFFENCE });
      addOrdinaryVehicle(layout, { atM: 50, lane: 2 });
    },
  });

  drivePast(simulation, LINE_M);

  expect(simulation).toMatchObject({ car: { speedKmh: 50 }, violations: [OFFENCE] });
});

describe('a vehicle alongside', () => {
  const addNeighbour = (layout: Layout) => addOrdinaryVehicle(layout, { atM: 0, lane: 2 });

  test('makes room within 2.5 s of a refused lane change', () => {
    const simulation = createTestSimulation({ ...THREE_LANES, build: addNeighbour });
    pressButton(simulation, 'right');
    driveFor(simulation, 2.5);

    pressButton(simulation, 'right');

    expect(getEvents(simulation, 'laneChangeRefused')).toHaveLength(1);
  });

  test('makes room within 2.5 s of a direction that needs its lane', () => {
    const simulation = createTestSimulation({
      ...THREE_LANES,
      build: (layout) => {
        addNeighbour(layout);
        addDirection(layout, { maneuver: 'park', places: [{ atM: 200, endM: 250 }] });
      },
    });
    driveFor(simulation, 2.5);

    pressButton(simulation, 'right');

    expect(simulation.car.lane).toBe(2);
  });
});

test.each([
  { kind: 'car', presses: ['right'] },
  { kind: 'bus', presses: [] },
] as const)(
  'after the presses $presses, a $kind that was passed stops behind the camera',
  ({ kind, presses }) => {
    const simulation = createTestSimulation({
      ...THREE_LANES,
      build: (layout) => addTestVehicle(layout, { kind, atM: 0, lane: 2, speedKmh: 30 }),
    });
    const [vehicle] = simulation.vehicles;
    driveFor(simulation, 2.5);

    pressButton(simulation, ...presses);
    driveFor(simulation, 10, 'brake');

    expect(getRear(simulation.car) - getFront(vehicle)).toBeGreaterThan(9);
  },
);

test("after the player's U-turn, an oncoming vehicle that has passed is traffic ahead", () => {
  const simulation = createTestSimulation({
    lanes: 2,
    initialLane: 0,
    initialSpeedKmh: 25,
    build: (layout) => {
      addTestJunction(layout, { kind: 'medianOpening', arms: MEDIAN_OPENING_ARMS });
      addTestVehicle(layout, { atM: LINE_M, lane: -1, speedKmh: 20, triggerGapM: 5 });
    },
  });
  const [vehicle] = simulation.vehicles;
  drivePast(simulation, LINE_M - 40);

  pressButton(simulation, 'left');
  drivePast(simulation, LINE_M + 45);

  expect(vehicle).toMatchObject({ isOncoming: false, exit: { direction: 'uturn' } });
});

describe('on a single country lane', () => {
  function followVehicles(vehicleCount: number) {
    const simulation = createTestSimulation({
      setting: 'rural',
      speedMax: 80,
      build: (layout) => {
        addRoad(layout, { lengthM: 300 });
        times(vehicleCount, (index) => addOrdinaryVehicle(layout, { kind: 'lorry', atM: 30 + 20 * index }));
      },
    });
    const vehicles = [...simulation.vehicles];
    runDriver(simulation, createLawfulDriver(), { timeoutSec: 60 });
    return { car: simulation.car, vehicles };
  }

  test('a vehicle ahead stops on the verge to let the player by', () => {
    expect(followVehicles(1).vehicles).toMatchObject([{ lane: 1, speedKmh: 0 }]);
  });

  test('vehicles that find the verge full drive on', () => {
    expect(followVehicles(7).car.distanceM).toBeGreaterThan(400);
  });
});

test('a vehicle that cannot leave a turn lane leaves room for the player to enter it at the line', () => {
  const simulation = createTestSimulation({
    ...THREE_LANES,
    initialSpeedKmh: 30,
    build: (layout) => {
      addTestJunction(layout, { laneArrows: [['left'], ['straight'], ['straight']] });
      addOrdinaryVehicle(layout, { atM: LINE_M - 25, lane: 0, speedKmh: 0, triggerGapM: 25 });
    },
  });
  stopAt(simulation, LINE_M - 2);

  pressButton(simulation, 'left');

  expect(simulation.car.lane).toBe(0);
});

test('cross traffic far ahead of the car does not pile up as it leaves the junction', () => {
  const simulation = createTestSimulation({
    ...THREE_LANES,
    build: (layout) =>
      addCrossTraffic(layout, addTestJunction(layout), { fromSide: 'left', vehicleCount: 6 }),
  });
  stopAt(simulation, LINE_M - 80);
  const { faults, onStep } = createTrafficMonitor(simulation);

  runDriver(simulation, createConstantSpeedDriver(0), { timeoutSec: 20, onStep });

  expect(faults).toEqual([]);
});
