import type { Flow } from '../previewDriver';

export const capturePlay: Flow = async ({ t, openPreview, pressControl, findControl, saveScreenshot }) => {
  for (const data of ['sample', 'complete', 'empty']) {
    await openPreview(`data=${data}`);
    await saveScreenshot(`play-${data}`);

    await pressControl(t('common.mode.level'));
    await saveScreenshot(`levels-${data}`);
    await findControl(t('common.levelNumber', { levelId: 17 })).scrollIntoViewIfNeeded();
    await saveScreenshot(`levels-${data}-scrolled`);
    await pressControl(t('common.back'));
  }
};

export const captureSetup: Flow = async ({ t, openPreview, pressControl, saveScreenshot }) => {
  for (const data of ['sample', 'empty']) {
    await openPreview(`data=${data}`);
    await pressControl(t('common.mode.endless'));
    await saveScreenshot(`endless-${data}`);
    await pressControl(t('common.back'));

    await pressControl(t('common.mode.practice'));
    await saveScreenshot(`practice-${data}`);
  }
  await pressControl(t('play.practice.filter.mistakes'), 'radio');
  await saveScreenshot('practice-not-enough-signs');
};
