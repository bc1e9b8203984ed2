import { screen, within } from '@testing-library/react-native';

import { getControl, pressControls } from '../support/controls';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

test('marking P.102 as learned shows its checkmark and raises the prohibitory bar by 1', async () => {
  await renderApp();
  await pressControls('Progress');
  expect(getControl('Prohibitory')).toHaveAccessibilityValue({ now: 0 });

  await pressControls('Handbook', 'P.102', 'Mark as learned', 'Back');

  expect(within(getControl('P.102')).getByLabelText('Learned')).toBeOnTheScreen();
  await pressControls('Progress');
  expect(getControl('Prohibitory')).toHaveAccessibilityValue({ now: 1 });
});

test('the learned mark survives a restart', async () => {
  const services = await renderApp();
  await pressControls('Handbook', 'P.102', 'Mark as learned');

  screen.unmount();
  await renderApp(services);
  await pressControls('Handbook');

  expect(within(getControl('P.102')).getByLabelText('Learned')).toBeOnTheScreen();
});
