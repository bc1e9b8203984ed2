import { createDrive, type DriveSpec } from '../../scripts/scene/drives';
import { getVisibleDistance } from '../../src/scene/atmosphere/fog';
import type { Frame } from '../../src/scene/frame';
import { FOLLOW_DISTANCE_M } from '../../src/scene/viewport';
import { getNearbyPlacements } from '../../src/scene/world/nearbyPlacements';
import type { Car } from '../../src/simulation/types';
import { getFront } from '../../src/simulation/vehicle';
import { VIEW_DISTANCE_M } from '../../src/simulation/view';

const U_TURN: DriveSpec = { scenario: 'uTurn', sign: 'p124a', lanes: 2, exit: 'uturn' };

/** Returns the car when its front is `offsetM` beyond the line of the first junction. */
function driveToLine(spec: DriveSpec, offsetM: number): Car {
  const { simulation, step } = createDrive(spec);
  const { car } = simulation;
  while (getFront(car) < (car.placement.section.junction?.lineM ?? Infinity) + offsetM && !simulation.outcome)
    step();
  return car;
}

function listDrawnExits(car: Car) {
  return getNearbyPlacements(car).flatMap(({ previous }) =>
    previous?.placement === car.placement ? [previous.exit.direction] : [],
  );
}

test('draws the road after every exit of a crossroads', () => {
  const car = driveToLine({ scenario: 'trafficLight', variant: 'green', exit: 'straight' }, -1);

  expect(listDrawnExits(car)).toEqual(['straight', 'right', 'left']);
});

test('omits the road after a U-turn until the car has crossed the line', () => {
  expect(listDrawnExits(driveToLine(U_TURN, -1))).toEqual(['straight']);
});

test('draws the road after a U-turn once the car has crossed the line', () => {
  expect(listDrawnExits(driveToLine(U_TURN, 1))).toEqual(['straight', 'uturn']);
});

test('omits the road before a U-turn once the car has crossed the line', () => {
  const car = driveToLine(U_TURN, 1);

  expect(getNearbyPlacements(car)[0]).toBe(car.placement);
});

test.each([-2.15, 0, 0.01, 15.99, 100_000.5])(
  'the fog is opaque within the view distance at %p m',
  (distanceM) => {
    const visibleM = getVisibleDistance({ camera: { distanceM } } as Frame);

    expect(visibleM - FOLLOW_DISTANCE_M).toBeLessThanOrEqual(VIEW_DISTANCE_M);
  },
);
