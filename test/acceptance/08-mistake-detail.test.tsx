import { fireEvent, screen } from '@testing-library/react-native';

import { getFineRule } from '../../src/content/fineRules';
import { speedForThreeSeconds, startFirstLevel } from '../support/startDrive';

test('a speeding mistake shows its snapshot, sign, correct handling, fine and decree', async () => {
  const drive = await startFirstLevel();
  await speedForThreeSeconds(drive);
  await drive.tapButton('Pause');
  fireEvent.press(screen.getByRole('button', { name: 'Quit' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  fireEvent.press(await screen.findByLabelText('Mistakes'));
  fireEvent.press(await screen.findByRole('button', { name: /^Speeding by 10–20 km\/h/ }));

  expect(await screen.findByText(getFineRule('speedingFrom10To20').correctHandlingEn)).toBeOnTheScreen();
  expect(screen.getByLabelText('Snapshot of the violation')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^P\.127/ })).toBeOnTheScreen();
  expect(screen.getByText(/^4\.000\.000–6\.000\.000\s₫$/)).toBeOnTheScreen();
  expect(screen.getByText('Điểm đ khoản 5 Điều 6 Nghị định 168/2024/NĐ-CP')).toBeOnTheScreen();
});
