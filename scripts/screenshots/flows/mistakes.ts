import { getFineRule } from '../../../src/content/fineRules';
import { getLocalizedText } from '../../../src/i18n/localizedContent';
import type { Flow } from '../previewDriver';

export const captureMistakes: Flow = async (driver) => {
  const { page, t, language, openPreview, findControl, pressControl, scrollToHeading, saveScreenshot } =
    driver;
  const getTitle = (fineRuleId: string) => getLocalizedText(getFineRule(fineRuleId), 'title', language);

  await openPreview('data=sample');
  await pressControl(t('common.tab.mistakes'), 'tab');
  await saveScreenshot('mistakes');

  const row = (await findControl(getTitle('runningRedLight')).boundingBox())!;
  await page.mouse.move(row.width - 40, row.y + row.height / 2);
  await page.mouse.down();
  await page.mouse.move(row.width / 2, row.y + row.height / 2, { steps: 8 });
  await page.mouse.up();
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
