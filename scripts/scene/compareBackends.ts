// Usage: npm run frames:gpu -- [DRIVE OPTIONS]. Writes the frame in which the GPU and the CPU differ most.
import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { getChromiumLaunchOptions } from '../browser/chromium';
import { openScenePage } from './browser/scenePage';
import { parseOptions } from './options';

async function compareBackends(): Promise<void> {
  const { every, count, out, ...spec } = parseOptions({
    every: 0.5,
    count: 60,
    out: 'artifacts/backends.png',
  });
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const scenePage = await openScenePage(await browser.newPage());
  const { differingPercent, atM, gpuPng, cpuPng } = await scenePage.compareBackends({
    spec,
    intervalSec: every,
    frameCount: count,
  });
  await browser.close();
  scenePage.close();
  await sharp(
    [gpuPng, cpuPng].map((png) => Buffer.from(png, 'base64')),
    { join: { across: 2 } },
  ).toFile(out);
  console.log(
    `${differingPercent.toFixed(2)}% of the frame differs at ${Math.round(atM)} m. ${out} has the GPU on the left.`,
  );
}

void compareBackends();
