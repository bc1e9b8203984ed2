import { screen, waitFor } from '@testing-library/react-native';

import { speedForThreeSeconds, startFirstLevel } from '../support/startDrive';

test('3 s above 50 km/h shows one banner and deducts 2 points', async () => {
  const drive = await startFirstLevel();

  await speedForThreeSeconds(drive);

  expect(screen.getByRole('alert')).toHaveTextContent(/Speeding by 10–20 km\/h/);
  expect(screen.getByLabelText('10 licence points left')).toBeOnTheScreen();
  expect(drive.services.haptics.signalViolation).toHaveBeenCalledTimes(1);
});

test('3 s above 50 km/h saves one mistake with a 480 px snapshot', async () => {
  const drive = await startFirstLevel();
  const { storage, snapshotFiles, captureView } = drive.services;

  await speedForThreeSeconds(drive);

  await waitFor(() => expect(snapshotFiles.listPaths()).toHaveLength(1));
  expect(await storage.listMistakes()).toMatchObject([
    {
      fineRuleId: 'speedingFrom10To20',
      levelId: 1,
      limitKmh: 50,
      snapshotPath: snapshotFiles.listPaths()[0],
    },
  ]);
  expect(captureView.mock.calls[0][1].widthPx).toBe(480);
});
