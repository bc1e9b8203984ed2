import type { Flow } from '../previewDriver';

export const captureProgress: Flow = async ({
  page,
  t,
  openPreview,
  pressControl,
  scrollToHeading,
  saveScreenshot,
}) => {
  for (const data of ['empty', 'complete', 'sample']) {
    await openPreview(`data=${data}`);
    await pressControl(t('common.tab.progress'), 'tab');
    await saveScreenshot(`progress-${data}`);
    await scrollToHeading(t('progress.chartTitle'));
    await saveScreenshot(`progress-${data}-chart`);
  }

  await scrollToHeading(t('progress.settings'));
  await saveScreenshot('settings');
  await pressControl(t('progress.reset'));
  await saveScreenshot('settings-reset-1');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('progress.resetStep.first.confirm') })
    .click();
  await saveScreenshot('settings-reset-2');
  await pressControl(t('common.cancel'));

  await pressControl(t('about.title'));
  await saveScreenshot('about');
  await page.getByText(t('common.disclaimer')).last().scrollIntoViewIfNeeded();
  await saveScreenshot('about-scrolled');
  await pressControl(t('about.licencesTitle'));
  await saveScreenshot('about-licences');
  await scrollToHeading('MIT License');
  await saveScreenshot('about-licences-scrolled');
};
