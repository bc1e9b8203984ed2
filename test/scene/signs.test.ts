import once from 'lodash/once';

import { createDrive } from '../../scripts/scene/drives';
import { LEVELS } from '../../src/content/levels';
import { createLevelRoad } from '../../src/road/levelRoad';
import { createSignalProps } from '../../src/scene/signs/signalProps';
import { NEAR_DEPTH_M } from '../../src/scene/viewport';
import { ORIGIN } from '../../src/road/geometry';
import { listUnreadableSigns, measureSigns } from './signReadings';

const SMALL_PHONE = { width: 360, height: 640, pixelRatio: 2 };
const LARGE_PHONE = { width: 430, height: 932, pixelRatio: 3 };
const SMALL_PHONE_HUD = { statusRowBottomPt: 76, directionCardBottomPt: 130 };
const RIGHTMOST_LANE = 3;

describe.each(LEVELS)('level $id', (level) => {
  const getRoad = once(() => createLevelRoad(level, 1));
  const getSmallPhoneReadings = once(() =>
    measureSigns(getRoad(), { lane: RIGHTMOST_LANE, viewport: SMALL_PHONE }),
  );

  // The tall phone has the narrowest view, and the short one the largest signs in proportion.
  test('every sign is readable from the left lane on a 430 x 932 screen', () => {
    expect(listUnreadableSigns(measureSigns(getRoad(), { lane: 0, viewport: LARGE_PHONE }))).toEqual([]);
  });

  test('every sign is readable from the right lane on a 360 x 640 screen', () => {
    expect(listUnreadableSigns(getSmallPhoneReadings())).toEqual([]);
  });

  test('every sign is clear of the HUD for 1.5 s on a 360 x 640 screen', () => {
    const criteria = { hud: SMALL_PHONE_HUD, minLeadSec: 3 };

    expect(listUnreadableSigns(getSmallPhoneReadings(), criteria)).toEqual([]);
  });
});

test('a mouth sign is readable behind an announcement of three faces on a 360 x 640 screen', () => {
  const { road } = createDrive({ sign: 'i423c', setting: 'suburb', lanes: 3 }).simulation;

  expect(listUnreadableSigns(measureSigns(road, { lane: RIGHTMOST_LANE, viewport: SMALL_PHONE }))).toEqual(
    [],
  );
});

describe('a face with a reading depth of 60 m', () => {
  const [faces] = createSignalProps({
    pose: ORIGIN,
    readingDepthM: 60,
    canBeOccluded: true,
    drawFaces: jest.fn(),
  });

  test('is sorted in front of all scenery at 60 m', () => {
    expect(faces.getSortDistance({ rightM: 12, depthM: 60, yawRad: 0 })).toBeLessThan(NEAR_DEPTH_M);
  });

  test('is sorted in front of all scenery at 100 m along a straight road', () => {
    expect(faces.getSortDistance({ rightM: 0, depthM: 100, yawRad: 0 })).toBeLessThan(2 * NEAR_DEPTH_M);
  });

  test('is sorted among the scenery at 100 m around a bend', () => {
    expect(faces.getSortDistance({ rightM: 0, depthM: 100, yawRad: 0.3 })).toBe(100);
  });
});
