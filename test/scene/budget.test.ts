import max from 'lodash/max';
import times from 'lodash/times';

import { getPercentile } from '../../scripts/percentile';
import { VIEWPORT } from '../../scripts/scene/benchmarks/selection';
import { createDrive, type DriveSpec } from '../../scripts/scene/drives';
import { SETTINGS } from '../../src/content/types';
import { createScene, type DrawOptions } from '../../src/scene/createScene';
import { toStepCount } from '../../src/simulation/timing';
import { createCountingSkia, waitForImages } from './countingSkia';

async function startScene(spec: DriveSpec) {
  const counter = createCountingSkia();
  const { simulation, step } = createDrive(spec);
  const scene = await createScene({ ...counter, simulation });
  /** Returns the number of calls. */
  const drawFrame = (quality?: DrawOptions['quality']) => {
    const previousCallCount = counter.getCallCount();
    scene.draw(counter.canvas, { viewport: VIEWPORT, quality });
    return counter.getCallCount() - previousCallCount;
  };
  /** Draws a frame every second, and returns what `measure` returns after each. */
  const drive = async (durationSec: number, measure: () => number) => {
    const values: number[] = [];
    while (values.length < durationSec) {
      times(toStepCount(1), step);
      drawFrame();
      await waitForImages();
      values.push(measure());
    }
    return values;
  };
  return { ...counter, scene, drawFrame, drive };
}

describe.each(SETTINGS)('%s at night', (setting) => {
  test('the first frame takes at most 20,000 Skia calls', async () => {
    const { drawFrame, getCallCount } = await startScene({ setting, night: true });

    drawFrame();

    expect(getCallCount()).toBeLessThanOrEqual(20_000);
  });

  test('the median frame takes at most 700 calls', async () => {
    const { drive, drawFrame } = await startScene({ setting, night: true });

    expect(getPercentile(await drive(20, drawFrame), 50)).toBeLessThanOrEqual(700);
  });
});

test('the reduced quality level takes fewer calls', async () => {
  const { drawFrame } = await startScene({ level: 1 });
  drawFrame();

  expect(drawFrame('reduced')).toBeLessThan(drawFrame('full'));
});

test('live Skia objects do not accumulate along a street', async () => {
  const { drive, getLiveObjectCount } = await startScene({ setting: 'city', length: 4000 });

  const earlyCounts = await drive(60, getLiveObjectCount);
  const lateCounts = await drive(180, getLiveObjectCount);

  expect(max(lateCounts)).toBeLessThan(1.25 * max(earlyCounts)!);
});

test('dispose releases every Skia object', async () => {
  const { scene, drive, getLiveObjectCount } = await startScene({ level: 1 });
  await drive(30, getLiveObjectCount);

  scene.dispose();
  await waitForImages();

  expect(getLiveObjectCount()).toBe(0);
});
