import { screen } from '@testing-library/react-native';

import { createLawfulDriver } from '../drivers/drivers';
import { createPedalDriver, hasQuiz } from '../support/autopilot';
import { startFirstLevel } from '../support/startDrive';

test("no answer for 8 s counts as wrong and increases the sign's quizWrong", async () => {
  const { services, replica, driveWith } = await startFirstLevel();
  await driveWith(createLawfulDriver(), { until: hasQuiz });

  await driveWith(createPedalDriver(null), { durationSec: 7.8 });
  expect(screen.getByText('Which sign did you just pass?')).toBeOnTheScreen();
  await driveWith(createPedalDriver(null), { durationSec: 0.2 });

  expect(screen.getByText(/^Time is up/)).toBeOnTheScreen();
  const progressById = await services.storage.getSignProgress();
  expect(progressById[replica.answers[0].signId]).toMatchObject({ quizWrong: 1, quizCorrect: 0 });
});
