import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';

import { createI18n } from '../../src/i18n/createI18n';
import { createLawfulDriver } from '../drivers/drivers';
import { createPedalDriver, overrideDriver } from '../support/autopilot';
import { waitForDrive } from './browserAutopilot';

const { t } = createI18n('en');

async function openFirstLevel(page: Page, query: string): Promise<void> {
  await page.goto(`/?language=en&seed=1&${query}`);
  await page.getByRole('button', { name: 'Start driving' }).tap();
}

test('level 1 is won through the on-screen buttons, with a lane change while the accelerator is held', async ({
  page,
}) => {
  await openFirstLevel(page, 'frames=manual');
  const { replica, driveWith, driveToResult } = await waitForDrive(page, t, { mode: 'level', levelId: 1 });
  const accelerator = createPedalDriver('accelerator');

  await driveWith(accelerator, { durationSec: 1 });
  // From the middle of three lanes, only a second tap is refused.
  await driveWith(overrideDriver(accelerator, { press: 'right' }), { durationSec: 0.1 });
  await driveWith(accelerator, { durationSec: 1.9 });
  await expect(page.getByText(t('drive.notice.laneBlocked'))).toBeHidden();
  await driveWith(overrideDriver(accelerator, { press: 'right' }), { durationSec: 0.1 });
  await driveWith(accelerator, { durationSec: 0.9 });
  await driveWith(createPedalDriver(null), { durationSec: 0.2 });

  expect(replica.car.lane).toBe(2);
  await expect(page.getByText(t('drive.notice.laneBlocked'))).toBeVisible();
  await expect(page.getByLabel('Speed 40 km/h')).toBeVisible();

  await driveToResult(createLawfulDriver());

  await expect(page.getByRole('img', { name: '3 stars' })).toBeVisible();
});

test('a violation in real time saves a 480 px wide JPEG of the scene', async ({ page }) => {
  await openFirstLevel(page, '');
  const readSnapshot = () =>
    page.evaluate(() => Object.entries(localStorage).find(([key]) => key.startsWith('snapshots/'))?.[1]);

  await page.getByRole('button', { name: 'Faster' }).hover();
  await page.mouse.down();
  await expect.poll(readSnapshot, { timeout: 180_000 }).toBeDefined();

  const image = sharp(Buffer.from((await readSnapshot()).split(',')[1], 'base64'));
  expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 480 });
  // A blank image has an entropy of 0 bits.
  expect((await image.stats()).entropy).toBeGreaterThan(5);
});
