import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
// From src/, like the Swipeable itself (see jest.config.js), so that both use one gesture class.
import { fireGestureHandler } from 'react-native-gesture-handler/src/jestUtils';
import { measure } from 'react-native-reanimated';

import { createFakeServices } from '../fakes/fakeServices';
import { flushUpdates, getControl, pressControls, queryControl } from '../support/controls';
import { addMistakeWithSnapshot } from '../support/records';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

// Jest has no layout, and a row stays open only if its action has a width.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: jest.fn(),
}));

async function swipeLeft(label: string): Promise<void> {
  let element = getControl(label);
  while (element.props.gesture?.handlerName !== 'PanGestureHandler') element = element.parent!;
  // The row measures its left action, its left edge and its right action, in that order.
  for (const pageX of [0, 0, -84]) (measure as jest.Mock).mockReturnValueOnce({ pageX });
  fireGestureHandler(element.props.gesture, [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { translationX: -120 },
    { state: State.END, translationX: -120 },
  ]);
  await flushUpdates();
}

test('swipe-deleting a mistake removes its row and its snapshot file, and no other', async () => {
  const services = await createFakeServices();
  await addMistakeWithSnapshot(services.storage, { fineRuleId: 'runningRedLight' });
  const keptId = await addMistakeWithSnapshot(services.storage, { fineRuleId: 'speedingFrom10To20' });
  await renderApp(services);
  await pressControls('Mistakes');

  await swipeLeft('Running a red light');
  await pressControls('Delete');

  expect(queryControl('Running a red light')).toBeNull();
  expect(screen.getByText('Speeding by 10–20 km/h')).toBeOnTheScreen();
  expect(services.snapshotFiles.listPaths()).toEqual([`${keptId}.jpg`]);
});
