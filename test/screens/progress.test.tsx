import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { LineChart } from 'react-native-gifted-charts';

import { SIGNS } from '../../src/content/signs';
import { createFakeServices } from '../fakes/fakeServices';
import { getControl, pressControls } from '../support/controls';
import { addMistakeWithSnapshot, clearLevel, createRun } from '../support/records';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

describe('progress on the Play tab', () => {
  test('offers the first level that is not cleared', async () => {
    const services = await createFakeServices();
    await clearLevel(services.storage, 1);

    await renderApp(services);

    expect(screen.getByText(/^Next: level 2 /)).toBeOnTheScreen();
  });

  test('offers the level with the fewest stars once all are cleared', async () => {
    const services = await createFakeServices();
    for (const levelId of range(1, 21)) {
      const stars = levelId === 7 ? 1 : 3;
      await services.storage.endRun(createRun({ levelId }), { stars, timeSec: 150, violationFree: false });
    }

    await renderApp(services);

    expect(screen.getByText(/^Replay: level 7 /)).toBeOnTheScreen();
  });
});

test.each([
  { dueCount: 3, expectedFilter: 'Prohibitory' },
  { dueCount: 4, expectedFilter: 'Due for review' },
])('with $dueCount signs due, Practice opens on $expectedFilter', async ({ dueCount, expectedFilter }) => {
  const services = await createFakeServices();
  const answeredAt = new Date(2027, 0, 14, 20).getTime();
  for (const { id } of SIGNS.slice(0, dueCount)) {
    await services.storage.recordAnswer({ signId: id, chosenSignId: null, answeredAt }, null);
  }
  await renderApp(services);

  await pressControls(`Practice, ${dueCount} signs due for review`);

  expect(getControl(expectedFilter)).toBeChecked();
});

test('the chart leaves a gap for a day without answers, and plots 0% for a day of wrong ones', async () => {
  const services = await createFakeServices();
  for (const { dayOfMonth, chosenSignId } of [
    { dayOfMonth: 13, chosenSignId: 'p101' },
    { dayOfMonth: 15, chosenSignId: 'p102' },
  ]) {
    const answeredAt = new Date(2027, 0, dayOfMonth, 8).getTime();
    await services.storage.recordAnswer({ signId: 'p102', chosenSignId, answeredAt }, null);
  }
  await renderApp(services);

  await pressControls('Progress');

  expect(getControl('13 Jan: 0%, 15 Jan: 100%')).toBeOnTheScreen();
  const lastPoints = screen.UNSAFE_getByType(LineChart).props.data.slice(-3);
  expect(lastPoints).toMatchObject([{ value: 0 }, { value: undefined }, { value: 100 }]);
});

describe('settings', () => {
  test('the switches are saved', async () => {
    const { storage } = await renderApp();

    await pressControls('Progress', 'Voice directions', 'Haptics on violations');

    expect(await storage.getSettings()).toMatchObject({ voiceOn: false, hapticsOn: false });
  });

  test('choosing a voice speed saves it and speaks a sample at that speed', async () => {
    const { storage, speech } = await renderApp();

    await pressControls('Progress', '1.25×');

    expect(await storage.getSettings()).toMatchObject({ voiceRate: 1.25 });
    expect(speech.speak).toHaveBeenCalledWith(expect.objectContaining({ rate: 1.25 }));
  });

  test('choosing a language translates the other tabs at once', async () => {
    await renderApp();

    await pressControls('Progress', 'Tiếng Việt', 'Lái xe');

    expect(screen.getByText('Đường vô tận')).toBeOnTheScreen();
  });
});

test('About names the sources, the date of the legal data and that no data is collected', async () => {
  await renderApp();

  await pressControls('Progress', 'About');

  for (const text of ['Decree 168/2024/NĐ-CP', /^Legal data as of \d/, 'No data is collected']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("About leads to a bundled library's notice and licence terms", async () => {
  await renderApp();

  await pressControls('Progress', 'About', 'Open source');

  expect(screen.getByText(/^Copyright .* Shopify/)).toBeOnTheScreen();
  expect(screen.getByText(/^Permission is hereby granted.* this software/)).toBeOnTheScreen();
});

describe('Reset all progress', () => {
  async function passFirstConfirmation() {
    const services = await createFakeServices();
    await clearLevel(services.storage, 1);
    await addMistakeWithSnapshot(services.storage);
    await renderApp(services);
    await pressControls('Progress', 'Reset all progress', 'Continue');
    return services;
  }

  test('keeps everything when the second confirmation is cancelled', async () => {
    const { snapshotFiles } = await passFirstConfirmation();

    await pressControls('Cancel');

    expect(getControl('1/20 levels cleared')).toBeOnTheScreen();
    expect(snapshotFiles.listPaths()).toHaveLength(1);
  });

  test('returns to level 1 and deletes the snapshots after both confirmations', async () => {
    const { snapshotFiles } = await passFirstConfirmation();

    await pressControls('Delete everything');

    expect(screen.getByText(/^Next: level 1 /)).toBeOnTheScreen();
    expect(snapshotFiles.listPaths()).toEqual([]);
  });
});
