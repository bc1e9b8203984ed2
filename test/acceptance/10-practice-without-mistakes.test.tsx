import { screen } from '@testing-library/react-native';

import { getControl, pressControls } from '../support/controls';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

test('"From my mistakes" without mistakes shows the reason and disables Start', async () => {
  await renderApp();
  await pressControls('Practice');
  expect(getControl('Start')).toBeEnabled();

  await pressControls('From my mistakes');

  expect(screen.getByText('Not enough signs in this filter')).toBeOnTheScreen();
  expect(getControl('Start')).toBeDisabled();
});
