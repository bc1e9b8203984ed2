import { fireEvent, screen } from '@testing-library/react-native';

import { createLawfulDriver } from '../drivers/drivers';
import { overrideDriver } from '../support/autopilot';
import { startFirstLevel } from '../support/startDrive';

test('at 0 points the run ends with "Points lost" and level 2 stays locked', async () => {
  const { driveToResult } = await startFirstLevel();

  await driveToResult(overrideDriver(createLawfulDriver(), { pedal: 'accelerator' }));

  expect(await screen.findByRole('heading', { name: 'Points lost' })).toBeOnTheScreen();
  expect(screen.getByLabelText('0/12 points left')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next level' })).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(await screen.findByRole('button', { name: /^Level 2,/ })).toBeDisabled();
});
