import { fireEvent, screen } from '@testing-library/react-native';

import { getCropPositionPercent } from '../../src/components/snapshotCrop';
import { createView } from '../../src/scene/viewport';
import type { MistakeRecord } from '../../src/storage/types';
import { createFakeServices } from '../fakes/fakeServices';
import { flushUpdates, getControl, pressControls, queryControl } from '../support/controls';
import { addMistakeWithSnapshot } from '../support/records';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

const SPEEDING = { fineRuleId: 'speedingFrom10To20' };
const SPEEDING_TITLE = 'Speeding by 10–20 km/h';

async function openMistakes(mistakes: Partial<MistakeRecord>[]) {
  const services = await createFakeServices();
  for (const fields of mistakes) await addMistakeWithSnapshot(services.storage, fields);
  await renderApp(services);
  await pressControls('Mistakes');
  return services;
}

test('lists mistakes newest first, with their level or mode and their date', async () => {
  await openMistakes([
    { mode: 'endless', levelId: null, createdAt: new Date(2027, 0, 5).getTime() },
    { levelId: 3, createdAt: new Date(2027, 0, 15, 8, 30).getTime() },
  ]);

  const captions = screen.getAllByText(/ · /).map(({ props }) => props.children);

  expect(captions).toEqual(['Level 3 · Today, 08:30', 'Endless · 5 Jan 2027']);
});

test('a mistake marked as understood leaves the unresolved list', async () => {
  await openMistakes([SPEEDING]);

  await pressControls('Unresolved', SPEEDING_TITLE, 'Mark as understood', 'Back');

  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});

test('a screen reader deletes a mistake through an accessibility action', async () => {
  await openMistakes([SPEEDING]);

  fireEvent(getControl(SPEEDING_TITLE), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await flushUpdates();

  expect(queryControl(SPEEDING_TITLE)).toBeNull();
});

test('Clear all deletes nothing when cancelled', async () => {
  const { storage } = await openMistakes([SPEEDING]);

  await pressControls('Clear all', 'Cancel');

  expect(await storage.listMistakes()).toHaveLength(1);
});

test('Clear all deletes every mistake and snapshot once confirmed', async () => {
  const { snapshotFiles } = await openMistakes([SPEEDING, SPEEDING]);

  await pressControls('Clear all', 'Delete all mistakes');

  expect(screen.getByText('No mistakes yet — go drive.')).toBeOnTheScreen();
  expect(snapshotFiles.listPaths()).toEqual([]);
});

test('the detail opens without a snapshot whose file has gone', async () => {
  const { snapshotFiles } = await openMistakes([SPEEDING]);
  snapshotFiles.deleteFile(snapshotFiles.listPaths()[0]);

  await pressControls(SPEEDING_TITLE);

  expect(screen.getByText('66 km/h')).toBeOnTheScreen();
  expect(queryControl('Snapshot of the violation')).toBeNull();
});

test('the detail of a minimum-speed mistake calls its limit a minimum', async () => {
  await openMistakes([{ fineRuleId: 'belowMinimumSpeed', speedKmh: 40, limitKmh: 60 }]);

  await pressControls('Below the minimum speed');

  expect(screen.getByText('minimum 60')).toBeOnTheScreen();
});

test.each([
  { width: 360, height: 640 },
  { width: 360, height: 800 },
  { width: 390, height: 844 },
  { width: 411, height: 960 },
])(
  'the square crop of a $width x $height snapshot holds the traffic light and the car',
  ({ width, height }) => {
    // In design units from the horizon, with the car at the stop line.
    const [lightTopY, carBottomY] = [-80, 290];
    const { top, pointsPerUnit } = createView({ width, height, pixelRatio: 1 });

    const cropTopPt = (getCropPositionPercent({ width, height }, 1) / 100) * (height - width);

    expect(top + cropTopPt / pointsPerUnit).toBeLessThan(lightTopY);
    expect(top + (cropTopPt + width) / pointsPerUnit).toBeGreaterThan(carBottomY);
  },
);
