import times from 'lodash/times';

import { loadSheets } from '../../src/scene/graphics/sheets';
import { createCountingSkia, waitForImages } from './countingSkia';

const SWEEP_COUNT = 1000;

async function loadSheetCache() {
  const { skia, loadImage, getLiveObjectCount } = createCountingSkia();
  const cache = await loadSheets(skia, loadImage, false);
  return { cache, citySheet: cache.sheets.city!, getLiveObjectCount };
}

test('replaces a sheet that has gone out of use', async () => {
  const { cache, citySheet } = await loadSheetCache();
  citySheet.idleSweepCount = 0;

  times(SWEEP_COUNT, cache.sweep);
  await waitForImages();

  expect(cache.sheets.city!.image).not.toBe(citySheet.image);
});

test('keeps a sheet that has never been drawn', async () => {
  const { cache, citySheet } = await loadSheetCache();

  times(SWEEP_COUNT, cache.sweep);
  await waitForImages();

  expect(cache.sheets.city).toBe(citySheet);
});

test('disposes a replacement that loads after clear', async () => {
  const { cache, citySheet, getLiveObjectCount } = await loadSheetCache();
  citySheet.idleSweepCount = 0;
  times(SWEEP_COUNT, cache.sweep);

  cache.clear();
  await waitForImages();

  expect(getLiveObjectCount()).toBe(0);
});
