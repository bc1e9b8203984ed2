import { screen } from '@testing-library/react-native';

import type { Simulation } from '../../src/simulation/types';
import { getFront } from '../../src/simulation/vehicle';
import { createConstantSpeedDriver, createLawfulDriver } from '../drivers/drivers';
import { startFirstLevel } from '../support/startDrive';

const hasPassedLight = ({ car, lights }: Simulation) => lights.some(({ lineM }) => getFront(car) > lineM + 1);
const isWaitingAtRed = ({ car, lights }: Simulation) =>
  car.hasMoved && car.stoppedStepCount > 12 && lights[0]?.color === 'red';

test('stopping before a red light and leaving on green is no violation', async () => {
  const { services, driveWith } = await startFirstLevel();
  const driver = createLawfulDriver();

  await driveWith(driver, { until: isWaitingAtRed });
  expect(screen.getByLabelText('Speed 0 km/h')).toBeOnTheScreen();
  await driveWith(driver, { until: hasPassedLight });

  expect(screen.getByLabelText('12 licence points left')).toBeOnTheScreen();
  expect(await services.storage.listMistakes()).toEqual([]);
});

test('driving through a red light costs 4 points and shows its rule', async () => {
  const { driveWith } = await startFirstLevel();

  await driveWith(createConstantSpeedDriver(30), { until: hasPassedLight });

  expect(screen.getByRole('alert')).toHaveTextContent(/Running a red light/);
  expect(screen.getByLabelText('8 licence points left')).toBeOnTheScreen();
});
