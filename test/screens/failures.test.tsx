import { screen } from '@testing-library/react-native';
import noop from 'lodash/noop';

import { createFakeServices } from '../fakes/fakeServices';
import { flushUpdates, getControl, pressControls } from '../support/controls';
import { addMistakeWithSnapshot } from '../support/records';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

const VOICE_NOTICE_TITLE = 'No Vietnamese voice installed';

test('Retry opens the app after saved data failed to open', async () => {
  const services = await createFakeServices();
  services.openDatabase.mockRejectedValueOnce(new Error('unable to open database file'));
  await renderApp(services);
  expect(screen.getByText('Cannot open saved data')).toBeOnTheScreen();

  await pressControls('Retry');

  expect(getControl('Start driving')).toBeOnTheScreen();
});

test('saved data from a newer version asks for an update', async () => {
  const services = await createFakeServices();
  await services.database.execAsync('PRAGMA user_version = 99');

  await renderApp(services);

  expect(screen.getByText(/^A newer version saved this data/)).toBeOnTheScreen();
});

test('a render error is logged and offers a way back to Play', async () => {
  const services = await createFakeServices();
  const error = new Error('Injected render error');
  await addMistakeWithSnapshot(services.storage);
  await renderApp(services);
  jest.spyOn(services.snapshotFiles, 'findUri').mockImplementation(() => {
    throw error;
  });
  const consoleError = jest.spyOn(console, 'error').mockImplementation(noop);

  await pressControls('Mistakes', 'Back to the main screen');

  consoleError.mockRestore();
  expect(services.logger.logError).toHaveBeenCalledWith('A screen failed to render', error);
  expect(getControl('Start driving')).toBeOnTheScreen();
});

test('a failed save is reported and leaves its switch unchanged', async () => {
  const { database } = await renderApp();
  database.failWrites();

  await pressControls('Progress', 'Haptics on violations');

  expect(screen.getByText(/^That change was not saved/)).toBeOnTheScreen();
  expect(getControl('Haptics on violations')).toBeChecked();
});

describe('without a Vietnamese voice', () => {
  async function dismissVoiceNotice() {
    const services = await createFakeServices();
    services.speech.findVoiceId.mockResolvedValue(null);
    await renderApp(services);
    await screen.findByText(VOICE_NOTICE_TITLE);
    await pressControls('Got it');
    return services;
  }

  test('the notice does not return after a restart', async () => {
    const services = await dismissVoiceNotice();

    screen.unmount();
    await renderApp(services);
    await flushUpdates();

    expect(screen.queryByText(VOICE_NOTICE_TITLE)).toBeNull();
  });

  test('Settings shows the installation steps again', async () => {
    await dismissVoiceNotice();

    await pressControls('Progress', 'Install a Vietnamese voice');

    expect(screen.getByText('How to install one')).toBeOnTheScreen();
  });
});
