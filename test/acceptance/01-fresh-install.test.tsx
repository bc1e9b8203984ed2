import { screen } from '@testing-library/react-native';

import { pressControls } from '../support/controls';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

test('only level 1 is unlocked', async () => {
  await renderApp();

  await pressControls('Levels');

  const [firstTile, ...otherTiles] = screen.getAllByLabelText(/^Level \d+,/);
  expect(firstTile).toBeEnabled();
  expect(otherTiles).toHaveLength(19);
  for (const tile of otherTiles) expect(tile).toBeDisabled();
});

test('Handbook shows 0/379 learned', async () => {
  await renderApp();

  await pressControls('Handbook');

  expect(screen.getByText('0/379 learned')).toBeOnTheScreen();
});

test('Mistakes shows its empty state', async () => {
  await renderApp();

  await pressControls('Mistakes');

  expect(screen.getByText('No mistakes yet — go drive.')).toBeOnTheScreen();
});
