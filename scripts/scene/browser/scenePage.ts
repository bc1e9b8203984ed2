import type { Page } from '@playwright/test';

import { serveDirectory } from '../../browser/serveDirectory';
import { createBundle } from '../bundle';
import type { DriveSpec } from '../drives';
import type { ComparisonRequest } from './backendComparison';
import type * as pageEntry from './pageEntry';

declare const sceneJobs: typeof pageEntry;

const DIRECTORY = 'scripts/scene/browser';

/** Loads CanvasKit and the scene into `page`, without the rest of the app. */
export async function openScenePage(page: Page) {
  const { bundlePath, assetPaths } = await createBundle(`${DIRECTORY}/pageEntry.ts`, {
    globalName: 'sceneJobs',
    define: { global: 'globalThis' },
    external: ['react-native'],
  });
  const server = await serveDirectory('.');
  await page.goto(`${server.url}/${DIRECTORY}/page.html`);
  await page.addScriptTag({ path: bundlePath });
  return {
    measurePlayback: (spec: DriveSpec) =>
      page.evaluate((input) => sceneJobs.measurePlayback(input.assetPaths, input.spec), { assetPaths, spec }),
    compareBackends: (request: ComparisonRequest) =>
      page.evaluate((input) => sceneJobs.compareBackends(input.assetPaths, input.request), {
        assetPaths,
        request,
      }),
    close: server.close,
  };
}
