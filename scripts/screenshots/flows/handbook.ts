import maxBy from 'lodash/maxBy';

import { SIGNS } from '../../../src/content/signs';
import type { Flow } from '../previewDriver';

export const captureHandbook: Flow = async ({ page, t, openPreview, pressControl, saveScreenshot }) => {
  await openPreview('data=sample');
  await pressControl(t('common.tab.handbook'), 'tab');
  await saveScreenshot('handbook');
  await pressControl(t('handbook.group.auxiliary'), 'radio');
  await saveScreenshot('handbook-last-group');
  await pressControl(t('handbook.group.guidance'), 'radio');
  await page.mouse.wheel(0, 7600);
  await saveScreenshot('handbook-scrolled');
  await page.getByRole('searchbox').click();
  await page.keyboard.type('toc do');
  await saveScreenshot('handbook-search');
  await page.getByRole('searchbox').fill('xyz');
  await saveScreenshot('handbook-search-empty');

  await openPreview('data=empty');
  await pressControl(t('common.tab.handbook'), 'tab');
  await pressControl(t('handbook.filter.learned'), 'radio');
  await saveScreenshot('handbook-none-learned');

  await openPreview('data=complete');
  await pressControl(t('common.tab.handbook'), 'tab');
  await pressControl(t('handbook.filter.unlearned'), 'radio');
  await saveScreenshot('handbook-all-learned');
};

export const captureSignDetail: Flow = async ({
  page,
  t,
  openPreview,
  pressControl,
  scrollToHeading,
  saveScreenshot,
}) => {
  async function openSign(code: string) {
    await page.getByRole('searchbox').fill(code);
    await pressControl(code);
  }

  await openPreview('data=empty');
  await pressControl(t('common.tab.handbook'), 'tab');
  await openSign('P.102');
  await pressControl(t('handbook.markLearned'), 'switch');
  await saveScreenshot('sign');
  await scrollToHeading(t('handbook.lookAlikes'));
  await saveScreenshot('sign-look-alikes');
  await pressControl(t('common.back'));

  await openSign(maxBy(SIGNS, ({ nameVi }) => nameVi.length)!.code);
  await saveScreenshot('sign-longest-name');
  await pressControl(t('common.back'));
  await saveScreenshot('sign-longest-name-row');

  await openSign(maxBy(SIGNS, ({ fineIds }) => fineIds.length)!.code);
  await scrollToHeading(t('handbook.fines'));
  await saveScreenshot('sign-most-fines');
};
