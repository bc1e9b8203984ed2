import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { createLawfulDriver } from '../drivers/drivers';
import { startFirstLevel } from '../support/startDrive';

test('without a network, a level is driven with voice directions and saved', async () => {
  const openConnection = jest.fn();
  Object.assign(globalThis, {
    fetch: openConnection,
    XMLHttpRequest: openConnection,
    WebSocket: openConnection,
  });
  onlineManager.setOnline(false);
  const { services, driveToResult } = await startFirstLevel();

  await driveToResult(createLawfulDriver());

  expect(services.speech.speak).toHaveBeenCalledWith({
    text: expect.stringContaining('rẽ phải'),
    voiceId: 'vi-vn-x-gft-local',
    rate: 1,
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Close' }));
  expect(await screen.findByRole('button', { name: /^Level 2,/, disabled: false })).toBeOnTheScreen();
  expect(openConnection).not.toHaveBeenCalled();
});
