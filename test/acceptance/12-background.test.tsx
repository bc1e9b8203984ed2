import { screen } from '@testing-library/react-native';

import { getLevel } from '../../src/content/levels';
import { formatDuration } from '../../src/i18n/formatters';
import { createPedalDriver } from '../support/autopilot';
import { emitAppStateEvent, startFirstLevel } from '../support/startDrive';

test.each(['inactive', 'background'] as const)(
  'after 30 s in state %s, Drive is paused and the timer has not advanced',
  async (state) => {
    const { driveWith, touchscreen } = await startFirstLevel();
    await driveWith(createPedalDriver('accelerator'), { durationSec: 3.5 });

    await emitAppStateEvent('change', state);
    await touchscreen.advanceTime(30_000);
    await emitAppStateEvent('change', 'active');
    await touchscreen.advanceTime(5000);

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
    expect(
      screen.getByLabelText(`${formatDuration(getLevel(1).timeLimitSec - 3)} time left`),
    ).toBeOnTheScreen();
  },
);
