import { addRoad } from '../../../src/road/layout/carriageway';
import {
  createTestSimulation,
  driveFor,
  drivePast,
  getFineRuleIds,
  OFFENCE,
  pressButton,
} from '../testSimulation';

// At 36 km/h the middle of the car crosses the lane line 4.5 m after a press.
const TWO_LANES = { lanes: 2, initialLane: 1, initialSpeedKmh: 36 };

describe('lane 0 required at 100 m', () => {
  test.each([
    { action: 'entered', initialLane: 1, side: 'left', atM: 115, expectedCount: 0 },
    { action: 'entered', initialLane: 1, side: 'left', atM: 117, expectedCount: 1 },
    { action: 'left', initialLane: 0, side: 'right', atM: 76, expectedCount: 0 },
    { action: 'left', initialLane: 0, side: 'right', atM: 74, expectedCount: 1 },
  ] as const)(
    '$action by a press at $atM m records $expectedCount violations',
    ({ initialLane, side, atM, expectedCount }) => {
      const simulation = createTestSimulation({
        ...TWO_LANES,
        initialLane,
        build: (layout) => layout.checks.push({ kind: 'requiredLane', atM: 100, lane: 0, offence: OFFENCE }),
      });
      drivePast(simulation, atM);

      pressButton(simulation, side);
      drivePast(simulation, 150);

      expect(simulation.violations).toHaveLength(expectedCount);
    },
  );
});

test.each([
  { initialLane: 1, durationSec: 0.9, expectedCount: 0 },
  { initialLane: 1, durationSec: 1, expectedCount: 1 },
  { initialLane: 1, durationSec: 9, expectedCount: 1 },
  { initialLane: 0, durationSec: 9, expectedCount: 0 },
])(
  'with lane 1 reserved, $durationSec s in lane $initialLane records $expectedCount violations',
  ({ initialLane, durationSec, expectedCount }) => {
    const simulation = createTestSimulation({
      ...TWO_LANES,
      initialLane,
      build: (layout) =>
        layout.checks.push({
          kind: 'reservedLanes',
          atM: 0,
          endM: 100,
          lanes: [1],
          vehicleKinds: [],
          offence: OFFENCE,
        }),
    });

    driveFor(simulation, durationSec);

    expect(simulation.violations).toHaveLength(expectedCount);
  },
);

test.each([
  { durationSec: 1.9, expectedIds: [] },
  { durationSec: 2, expectedIds: ['expresswayEmergencyLaneDriving'] },
])('$durationSec s in the emergency lane records $expectedIds', ({ durationSec, expectedIds }) => {
  const simulation = createTestSimulation({ ...TWO_LANES, setting: 'expressway', initialLane: 2 });

  driveFor(simulation, durationSec);

  expect(getFineRuleIds(simulation)).toEqual(expectedIds);
});

describe('a solid lane line from 100 m to 200 m', () => {
  test.each([
    { setting: 'city', atM: 99, expectedIds: [] },
    { setting: 'city', atM: 103, expectedIds: ['laneChangeWhereProhibited'] },
    { setting: 'city', atM: 196, expectedIds: ['laneChangeWhereProhibited'] },
    { setting: 'city', atM: 199, expectedIds: [] },
    { setting: 'expressway', atM: 150, expectedIds: ['expresswayLaneChangeWhereProhibited'] },
  ] as const)(
    'a press at $atM m in the setting $setting records $expectedIds',
    ({ setting, atM, expectedIds }) => {
      const simulation = createTestSimulation({
        ...TWO_LANES,
        setting,
        build: (layout) => {
          addRoad(layout, { lengthM: 100 });
          addRoad(layout, { lengthM: 100, hasSolidLaneLines: true });
        },
      });
      drivePast(simulation, atM);

      pressButton(simulation, 'left');
      driveFor(simulation, 2);

      expect(getFineRuleIds(simulation)).toEqual(expectedIds);
    },
  );
});
