// Some defects of perspective drawing appear only on Skia's GPU backend, which is the one that phones use.
import { expect, test } from '@playwright/test';

import { openScenePage } from '../../scripts/scene/browser/scenePage';
import type { DriveSpec } from '../../scripts/scene/drives';

// The backends select different mipmap levels for decals, which accounts for up to 0.5%.
const MAX_DIFFERING_PERCENT = 1;
const DRIVES: Record<string, DriveSpec> = {
  'a right turn in the city': { scenario: 'trafficLight', variant: 'green', lane: 2, exit: 'right' },
  'a U-turn at night': { scenario: 'uTurn', sign: 'p124a', lanes: 2, exit: 'uturn', night: true },
  'a roundabout in the suburb': { scenario: 'roundabout', sign: 'r303', setting: 'suburb', exit: 'left' },
  'a railway in the countryside': { sign: 'w210', setting: 'rural' },
  'a tunnel on the mountain pass': {
    landmark: 'tunnel',
    length: 120,
    turn: 30,
    setting: 'mountain',
    speed: 60,
  },
  'an expressway exit at night': { sign: 'ie466', setting: 'expressway', exit: 'right', night: true },
};

for (const [name, spec] of Object.entries(DRIVES)) {
  test(`the GPU and the CPU draw ${name} alike`, async ({ page }) => {
    const scenePage = await openScenePage(page);

    const { differingPercent, atM } = await scenePage
      .compareBackends({ spec, intervalSec: 0.8, frameCount: 26 })
      .finally(scenePage.close);

    expect(differingPercent, `at ${Math.round(atM)} m; see npm run frames:gpu`).toBeLessThan(
      MAX_DIFFERING_PERCENT,
    );
  });
}
