import { fireEvent, screen } from '@testing-library/react-native';

import { createLawfulDriver } from '../drivers/drivers';
import { startFirstLevel } from '../support/startDrive';

test('finishing with 12 points and every answer correct earns 3 stars and unlocks level 2', async () => {
  const { driveToResult } = await startFirstLevel();

  await driveToResult(createLawfulDriver());

  expect(await screen.findByLabelText('3 stars')).toBeOnTheScreen();
  expect(screen.getByText('No violations')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(await screen.findByRole('button', { name: /^Level 2,/, disabled: false })).toBeOnTheScreen();
});
