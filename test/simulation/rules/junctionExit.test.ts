import type { Check } from '../../../src/road/types';
import type { Side } from '../../../src/simulation/types';
import {
  addTestJunction,
  createTestSimulation,
  drivePast,
  LINE_M,
  OFFENCE,
  pressButton,
} from '../testSimulation';

function driveThroughJunction(check: Check, presses: readonly Side[]) {
  const simulation = createTestSimulation({
    initialSpeedKmh: 40,
    build: (layout) => {
      addTestJunction(layout, { laneArrows: [['straight', 'right']] });
      layout.checks.push(check);
    },
  });
  drivePast(simulation, LINE_M - 40);
  pressButton(simulation, ...presses);
  drivePast(simulation, LINE_M + 40);
  return simulation;
}

const CASES = [
  { presses: ['left'], expectedCount: 1 },
  { presses: [], expectedCount: 0 },
  { presses: ['right'], expectedCount: 0 },
  { presses: ['left', 'right'], expectedCount: 0 },
] as const;

test.each(CASES)(
  'under a left-turn ban, the presses $presses record $expectedCount violations',
  ({ presses, expectedCount }) => {
    const check: Check = { kind: 'junctionExit', atM: LINE_M, offences: { left: OFFENCE } };

    expect(driveThroughJunction(check, presses).violations).toHaveLength(expectedCount);
  },
);

test.each(CASES)(
  'in a lane for straight on and right, the presses $presses record $expectedCount violations',
  ({ presses, expectedCount }) => {
    const check: Check = { kind: 'laneArrow', atM: LINE_M, offence: OFFENCE };

    expect(driveThroughJunction(check, presses).violations).toHaveLength(expectedCount);
  },
);
