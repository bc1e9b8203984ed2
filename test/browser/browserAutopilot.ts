import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { RunRequest } from '../../src/road/types';
import { createAutopilot, type Autopilot, type Touchscreen } from '../support/autopilot';

/** The longest frame that does not make the app reduce its drawing quality. */
const FRAME_MS = 25;
/** Sign images load only between two batches of frames. */
const MAX_BATCH_MS = 2000;

/** Runs in the page. React commits a store's change in a microtask, so each frame is followed by one. */
async function playFrames({ frameCount, deltaMs }: { frameCount: number; deltaMs: number }): Promise<void> {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    window.manualFrames.advanceFrames(1, deltaMs);
    await Promise.resolve();
  }
  // Reanimated applies the last picture in one display frame, and Skia draws it in the next.
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

/** Real touch points, which Playwright's own API offers only one at a time. */
async function createTouchscreen(page: Page): Promise<Touchscreen> {
  const devTools = await page.context().newCDPSession(page);
  const touchPoints = new Map<string, { id: number; x: number; y: number }>();

  return {
    async advanceTime(durationMs) {
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= MAX_BATCH_MS) {
        const frameCount = Math.min(remainingMs, MAX_BATCH_MS) / FRAME_MS;
        await page.evaluate(playFrames, { frameCount, deltaMs: FRAME_MS });
      }
    },

    async holdButton(label) {
      const box = await page.getByRole('button', { name: label }).boundingBox();
      if (!box) throw new Error(`label must match a visible button, received ${label}`);
      touchPoints.set(label.source, {
        id: touchPoints.size,
        x: box.x + box.width / 2,
        y: box.y + box.height / 2,
      });
      await devTools.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [...touchPoints.values()],
      });
    },

    async releaseButton(label) {
      const touchPoint = touchPoints.get(label.source);
      if (!touchPoint) throw new Error(`label must match a held button, received ${label}`);
      touchPoints.delete(label.source);
      await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [touchPoint] });
    },
  };
}

/** Call it after the press that starts the run of `request`, in a preview opened with `frames=manual` and a `seed`. */
export async function waitForDrive(page: Page, t: TFunction, request: RunRequest): Promise<Autopilot> {
  await page.getByRole('img', { name: t('drive.scene') }).waitFor();
  await page.evaluate(() => window.manualFrames.waitForSubscriber());
  const seed = Number(new URL(page.url()).searchParams.get('seed'));
  return createAutopilot({ touchscreen: await createTouchscreen(page), t, request, seed });
}
