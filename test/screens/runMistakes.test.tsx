import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/fakeServices';
import { createMistake } from '../support/records';
import { renderApp } from '../support/renderApp';
import { speedForThreeSeconds, waitForDrive } from '../support/startDrive';

test('"Review mistakes" on Result lists the mistakes of that run only', async () => {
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

  expect(await screen.findByLabelText(/^Speeding .* Endless · Today/)).toBeOnTheScreen();
  expect(screen.queryByText('Running a red light')).toBeNull();
});
