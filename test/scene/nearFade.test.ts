import type { Frame } from '../../src/scene/frame';
import { getNearOpacity } from '../../src/scene/props/nearFade';

const FADE_DEPTH_M = 10;

function listOpacities(speedKmh: number, depthsM: number[]): number[] {
  const frame = { simulation: { car: { speedKmh } } } as Frame;
  return depthsM.map((depthM) => getNearOpacity(frame, depthM, FADE_DEPTH_M));
}

test('fades out over 4 m at 50 km/h', () => {
  expect(listOpacities(50, [12, 10, 8])).toEqual([1, 0.5, 0]);
});

test('is opaque or hidden beside a stopped car', () => {
  expect(listOpacities(0, [10.01, 9.99])).toEqual([1, 0]);
});
