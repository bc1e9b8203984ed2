// Usage: npm run screenshots [-- --flow handbook --variant vi-390x844]. Both options can be repeated.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import keyBy from 'lodash/keyBy';

import { getChromiumLaunchOptions } from '../browser/chromium';
import { serveDirectory } from '../browser/serveDirectory';
import { FLOWS } from './flows';
import { createPreviewDriver } from './previewDriver';
import { VARIANTS } from './variants';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev/dist');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../artifacts/screenshots');
const PIXEL_RATIO = 2;

function selectByName<Item>(itemsByName: Record<string, Item>, names = Object.keys(itemsByName)): Item[] {
  return names.map((name) => {
    if (name in itemsByName) return itemsByName[name];
    throw new RangeError(`name must be one of ${Object.keys(itemsByName).join(', ')}, received ${name}`);
  });
}

function reportPageError(error: Error): void {
  console.error(error);
  process.exitCode = 1;
}

async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: { flow: { type: 'string', multiple: true }, variant: { type: 'string', multiple: true } },
  });
  const flows = selectByName(FLOWS, values.flow);
  const variants = selectByName(keyBy(VARIANTS, 'name'), values.variant);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const server = await serveDirectory(PREVIEW_DIRECTORY);

  try {
    for (const variant of variants) {
      const outputDirectory = path.join(OUTPUT_DIRECTORY, variant.name);
      const viewport = { width: variant.width, height: variant.height };
      const page = await browser.newPage({ viewport, deviceScaleFactor: PIXEL_RATIO });
      page.on('pageerror', reportPageError);
      const driver = createPreviewDriver({ page, baseUrl: server.url, variant, outputDirectory });
      for (const flow of flows) await flow(driver);
      await page.close();
      console.log(outputDirectory);
    }
  } finally {
    await browser.close();
    server.close();
  }
}

void captureScreenshots();
