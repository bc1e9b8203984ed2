import { getFineRule } from '../../../src/content/fineRules';
import { getLocalizedText } from '../../../src/i18n/localizedContent';
import { waitForDrive } from '../../../test/browser/browserAutopilot';
import { createPedalDriver, hasViolation } from '../../../test/support/autopilot';
import type { Flow, PreviewDriver } from '../previewDriver';

async function swipeRowLeft({ page, findControl, waitForAnimations }: PreviewDriver, title: string) {
  // A row that has just mounted ignores a swipe.
  await waitForAnimations();
  const row = (await findControl(title).boundingBox())!;
  await page.mouse.move(row.width - 40, row.y + row.height / 2);
  await page.mouse.down();
  await page.mouse.move(row.width / 2, row.y + row.height / 2, { steps: 8 });
  await page.mouse.up();
}

export const captureMistakes: Flow = async (driver) => {
  const { t, language, openPreview, pressControl, scrollToHeading, saveScreenshot } = driver;
  const getTitle = (fineRuleId: string) => getLocalizedText(getFineRule(fineRuleId), 'title', language);

  await openPreview('data=sample');
  await pressControl(t('common.tab.mistakes'), 'tab');
  await saveScreenshot('mistakes');

  await swipeRowLeft(driver, getTitle('runningRedLight'));
  await saveScreenshot('mistakes-swiped');
  await pressControl(t('mistakes.delete'));

  await pressControl(getTitle('runningRedLight'));
  await saveScreenshot('mistake-understood');
  await pressControl(t('common.back'));

  await pressControl(t('mistakes.filter.unresolved'), 'radio');
  await pressControl(getTitle('speedingFrom10To20'));
  await saveScreenshot('mistake');
  await scrollToHeading(t('mistakes.correctHandling'));
  await saveScreenshot('mistake-scrolled');
  await pressControl(t('mistakes.markUnderstood'));
  await pressControl(t('common.back'));

  await pressControl(getTitle('notStoppingAtStopSign'));
  await saveScreenshot('mistake-without-snapshot');
  await pressControl(t('mistakes.markUnderstood'));
  await pressControl(t('common.back'));
  await saveScreenshot('mistakes-all-understood');

  await pressControl(t('mistakes.clearAll'));
  await saveScreenshot('mistakes-clear');
  await pressControl(t('mistakes.clearConfirm'));
  await saveScreenshot('mistakes-empty');
};

export const captureDeletedMistake: Flow = async (driver) => {
  const { page, t, language, openPreview, pressControl, saveScreenshot } = driver;

  await openPreview('frames=manual&data=empty');
  await pressControl(t('common.mode.endless'));
  await pressControl(t('common.start'));
  const { replica, driveWith, tapButton } = await waitForDrive(page, t, { mode: 'endless' });
  await driveWith(createPedalDriver('accelerator'), { until: hasViolation });
  await tapButton(t('drive.pause'));
  await pressControl(t('drive.pauseMenu.quit'));
  const title = getLocalizedText(getFineRule(replica.violations[0].fineRuleId), 'title', language);

  await pressControl(t('result.reviewMistakes'));
  await swipeRowLeft(driver, title);
  await pressControl(t('mistakes.delete'));
  await saveScreenshot('run-mistakes-empty');
  await pressControl(t('common.back'));
  await page.getByRole('button', { name: title }).click();
  await saveScreenshot('mistake-not-found');
};
