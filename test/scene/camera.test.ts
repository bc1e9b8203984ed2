import max from 'lodash/max';
import memoize from 'lodash/memoize';

import { createDrive, type DriveSpec } from '../../scripts/scene/drives';
import type { Pose } from '../../src/road/geometry';
import { createCamera, followCar, getRelativePose } from '../../src/scene/camera';
import { PAVEMENT_M } from '../../src/scene/settings/city/frontage';
import { getSurroundings, getZoneDistance } from '../../src/scene/world/surroundings';
import { STEP_SEC, toStepCount } from '../../src/simulation/timing';

const MANEUVERS: DriveSpec[] = [
  { scenario: 'trafficLight', variant: 'green', lanes: 1, exit: 'left' },
  { scenario: 'trafficLight', variant: 'green', lanes: 1, exit: 'right' },
  { scenario: 'trafficLight', variant: 'green', lanes: 3, lane: 2, exit: 'right' },
  { scenario: 'roundabout', sign: 'r303', lanes: 1, exit: 'left' },
  { scenario: 'uTurn', sign: 'p124a', lanes: 2, exit: 'uturn' },
];

const getCachedSurroundings = memoize(getSurroundings);

/** Returns, for each step, the camera's pose and its distance from the asphalt. */
function recordCamera(spec: DriveSpec): (Pose & { setbackM: number })[] {
  const { simulation, step } = createDrive(spec);
  const samples = [];
  let camera = createCamera(simulation);
  while (simulation.stepCount < toStepCount(30) && !simulation.outcome) {
    const { placement } = simulation.car;
    camera = followCar(camera, simulation, STEP_SEC);
    const setbackM = getZoneDistance(
      getCachedSurroundings(placement).zones,
      getRelativePose(placement.origin, camera.pose),
    );
    samples.push({ ...camera.pose, setbackM });
    step();
  }
  return samples;
}

describe.each(MANEUVERS)('$scenario with $lanes lanes, exit $exit', (spec) => {
  const samples = recordCamera(spec);

  test('the camera ends up looking along the new road', () => {
    const expectedYawRad = { straight: 0, left: -Math.PI / 2, right: Math.PI / 2, uturn: -Math.PI }[
      spec.exit!
    ];

    expect(samples[samples.length - 1].yawRad).toBeCloseTo(expectedYawRad);
  });

  test('the camera stays in front of the houses', () => {
    expect(max(samples.map(({ setbackM }) => setbackM))).toBeLessThan(PAVEMENT_M);
  });

  test('the rate of turn changes by less than 0.1 rad/s in a step', () => {
    const rates = samples.slice(1).map(({ yawRad }, index) => (yawRad - samples[index].yawRad) / STEP_SEC);

    expect(max(rates.slice(1).map((rate, index) => Math.abs(rate - rates[index])))).toBeLessThan(0.1);
  });
});
