import * as fc from 'fast-check';
import noop from 'lodash/noop';
import times from 'lodash/times';

import type { Frame } from '../../src/scene/frame';
import { createPlaneRenderer } from '../../src/scene/props/planeRenderer';
import type { Projection, Prop } from '../../src/scene/props/prop';
import { LEARNER_CAR } from '../../src/scene/traffic/fleet';

const AHEAD = { rightM: 0, depthM: 20, yawRad: 0 };
const CACHE_EPOCH = Symbol();
const FRAME_COUNT = 100;

function recordFrame(draw: Prop['draw'], projection: Projection, cacheEpoch: symbol = CACHE_EPOCH) {
  const matrices: number[][] = [];
  const concat = (matrix: number[]) => matrices.push([...matrix]);
  const getPicture = jest.fn();
  const canvas = { save: noop, concat, drawPicture: noop, restore: noop };
  draw({ canvas, resources: { getPicture }, clipScale: 1, cacheEpoch } as unknown as Frame, projection);
  return { matrices, getPicture };
}

test('a renderer that has drawn earlier frames draws the same as a new one', () => {
  const stepM = fc.double({ min: -0.3, max: 0.3, noNaN: true });
  const yaw = fc.double({ min: -Math.PI, max: Math.PI, noNaN: true });

  fc.assert(
    fc.property(stepM, yaw, (rightStepM, yawRad) => {
      const path = times(FRAME_COUNT, (index) => ({
        rightM: 4 + index * rightStepM,
        depthM: 115 - index,
        yawRad,
      }));
      const draw = createPlaneRenderer(LEARNER_CAR.body);

      expect(path.map((projection) => recordFrame(draw, projection).matrices)).toEqual(
        path.map((projection) => recordFrame(createPlaneRenderer(LEARNER_CAR.body), projection).matrices),
      );
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('keeps its pictures while the camera moves straight ahead', () => {
  const draw = createPlaneRenderer(LEARNER_CAR.body);
  times(2, () => recordFrame(draw, AHEAD));

  expect(recordFrame(draw, { ...AHEAD, depthM: 19.9 }).getPicture).not.toHaveBeenCalled();
});

test('asks for its pictures again in a new cacheEpoch', () => {
  const draw = createPlaneRenderer(LEARNER_CAR.body);
  times(2, () => recordFrame(draw, AHEAD));

  expect(recordFrame(draw, AHEAD, Symbol()).getPicture).toHaveBeenCalled();
});
