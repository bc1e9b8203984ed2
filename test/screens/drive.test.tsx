import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { RED_LIGHT } from '../../dev/sampleMistakes';
import { getFineRule } from '../../src/content/fineRules';
import { getSign } from '../../src/content/signs';
import type { Simulation } from '../../src/simulation/types';
import { createConstantSpeedDriver, createLawfulDriver } from '../drivers/drivers';
import { createFakeServices } from '../fakes/fakeServices';
import { createPedalDriver } from '../support/autopilot';
import { createMistake } from '../support/records';
import { renderApp } from '../support/renderApp';
import {
  emitAppStateEvent,
  speedForThreeSeconds,
  startFirstLevel,
  waitForDrive,
} from '../support/startDrive';

async function startRetry() {
  const services = await createFakeServices();
  const mistake = createMistake(RED_LIGHT);
  await services.storage.addMistake(mistake);
  await renderApp(services);
  fireEvent.press(screen.getByRole('tab', { name: 'Mistakes' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Running a red light/ }));
  fireEvent.press(await screen.findByRole('button', { name: /^Retry/ }));
  return waitForDrive(services, { mode: 'retry', mistakeId: mistake.id, situation: mistake.situation });
}

async function quitEndless(until: (replica: Simulation) => boolean): Promise<Simulation> {
  const services = await renderApp();
  fireEvent.press(screen.getByRole('button', { name: /^Endless/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Start' }));
  const { driveWith, tapButton, replica } = await waitForDrive(services, { mode: 'endless' });
  await driveWith(createLawfulDriver(), { until });
  await tapButton('Pause');
  fireEvent.press(screen.getByRole('button', { name: 'Quit' }));
  return replica;
}

async function doubleTap(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

function expectOneRunningDrive(): void {
  expect(screen.getAllByLabelText('The road ahead', { includeHiddenElements: true })).toHaveLength(1);
  expect(screen.queryByText('Paused')).toBeNull();
}

test('passing a retry marks the mistake as understood', async () => {
  const { driveToResult } = await startRetry();

  await driveToResult(createLawfulDriver());
  fireEvent.press(await screen.findByRole('button', { name: 'Done' }));

  expect(await screen.findByText('Understood')).toBeOnTheScreen();
});

test('failing a retry shows the correct handling', async () => {
  const { driveToResult, replica } = await startRetry();

  await driveToResult(createConstantSpeedDriver(70));

  expect(
    await screen.findByText(getFineRule(replica.violations[0].fineRuleId).correctHandlingEn),
  ).toBeOnTheScreen();
});

test('a double tap on Retry starts one run', async () => {
  const { driveToResult } = await startRetry();
  await driveToResult(createConstantSpeedDriver(70));

  await doubleTap('Retry');

  expectOneRunningDrive();
});

test('a double tap on Start starts one run', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('button', { name: /^Endless/ }));

  await doubleTap('Start');

  expectOneRunningDrive();
});

test('quitting Endless shows the new record', async () => {
  await quitEndless(({ car }) => car.distanceM > 0);

  expect(await screen.findByText('New record')).toBeOnTheScreen();
});

test('a sign met opens its detail from Result', async () => {
  const { recentSignIds } = await quitEndless((replica) => replica.recentSignIds.length > 0);
  const sign = getSign(recentSignIds[0]);

  fireEvent.press(await screen.findByText(sign.nameVi));

  expect(await screen.findByText(sign.responseVi)).toBeOnTheScreen();
});

test('Restart saves the run as quit and starts again with 12 points', async () => {
  const drive = await startFirstLevel();
  await speedForThreeSeconds(drive);

  await drive.tapButton('Pause');
  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(await screen.findByLabelText('12 licence points left')).toBeOnTheScreen();
  expect(await drive.services.database.getAllAsync('SELECT outcome FROM runs', [])).toEqual([
    { outcome: 'quit' },
  ]);
});

test("Android's Back pauses instead of leaving", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { driveWith } = await startFirstLevel();
  await driveWith(createPedalDriver('accelerator'), { durationSec: 1 });

  await act(async () => addListener.mock.calls.some(([, handleBack]) => handleBack()));

  expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
});

test("Android's notification shade pauses", async () => {
  await startFirstLevel();

  await emitAppStateEvent('blur', 'active');

  expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
});

test('a violation is announced to a screen reader', async () => {
  await speedForThreeSeconds(await startFirstLevel());

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Speeding by 10–20 km/h');
});

test('the mute button saves the voice setting', async () => {
  const { services, tapButton } = await startFirstLevel();

  await tapButton('Mute directions');

  expect(await screen.findByLabelText('Unmute directions')).toBeOnTheScreen();
  expect((await services.storage.getSettings()).voiceOn).toBe(false);
});

test('a scene that cannot load reaches the error boundary', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = await renderApp();
  services.loadImage.mockRejectedValue(new Error('Out of memory'));

  fireEvent.press(screen.getByRole('button', { name: 'Start driving' }));

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});
