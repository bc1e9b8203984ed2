import type { Flow } from '../previewDriver';

export const captureFailures: Flow = async ({
  t,
  openPreview,
  pressControl,
  scrollToHeading,
  saveScreenshot,
}) => {
  await openPreview('data=empty&fault=databaseOpen');
  await saveScreenshot('failure-database');

  await openPreview('data=empty&fault=newerDatabase');
  await saveScreenshot('failure-newer-database');

  await openPreview('data=sample&fault=render');
  await pressControl(t('common.tab.mistakes'), 'tab');
  await saveScreenshot('failure-render');

  await openPreview('data=empty&fault=write');
  await pressControl(t('common.tab.progress'), 'tab');
  await pressControl(t('progress.haptics'), 'switch');
  await saveScreenshot('failure-save');

  await openPreview('data=empty&fault=noVoice');
  await saveScreenshot('failure-voice');
  await pressControl(t('launch.acknowledge'));
  await pressControl(t('common.tab.progress'), 'tab');
  await scrollToHeading(t('progress.settings'));
  await saveScreenshot('failure-voice-settings');
};
