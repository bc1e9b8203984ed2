import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/fakeServices';
import { createMistake } from '../support/records';
import { renderApp } from '../support/renderApp';
import { speedForThreeSeconds, waitForDrive } from '../support/startDrive';

const SPEEDING_ROW_LABEL = /^Speeding .* Endless · Today/;

/** Opens the list of a run with one speeding mistake. An earlier run has a red-light mistake. */
async function openRunMistakes() {
  const services = await createFakeServices();
  await services.storage.addMistake(createMistake({ runId: 'earlier-run', fineRuleId: 'runningRedLight' }));
  await renderApp(services);
  fireEvent.press(screen.getByText('Endless'));
  fireEvent.press(await screen.findByText('Start'));
  const drive = await waitForDrive(services, { mode: 'endless' });
  await speedForThreeSeconds(drive);
  await drive.tapButton('Pause');
  fireEvent.press(screen.getByText('Quit'));
  fireEvent.press(await screen.findByText('Review mistakes'));
}

async function deleteSpeedingMistake() {
  const row = await screen.findByLabelText(SPEEDING_ROW_LABEL);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

test('"Review mistakes" on Result lists the mistakes of that run only', async () => {
  await openRunMistakes();

  expect(await screen.findByLabelText(SPEEDING_ROW_LABEL)).toBeOnTheScreen();
  expect(screen.queryByText('Running a red light')).toBeNull();
});

test("deleting the last mistake of a run shows the list's empty state", async () => {
  await openRunMistakes();

  await deleteSpeedingMistake();

  expect(await screen.findByText('No mistakes left')).toBeOnTheScreen();
});

test('a violation on Result whose mistake was deleted opens "Mistake not found"', async () => {
  await openRunMistakes();
  await deleteSpeedingMistake();
  fireEvent.press(screen.getByLabelText('Back'));

  fireEvent.press(await screen.findByText(/^Speeding /));

  expect(await screen.findByText('Mistake not found')).toBeOnTheScreen();
});
