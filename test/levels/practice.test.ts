import difference from 'lodash/difference';

import { getSignsInGroup, SIGNS } from '../../src/content/signs';
import { SIGN_GROUPS } from '../../src/content/types';
import { createRunSimulation } from '../../src/drive/runSimulation';
import { auditLawfulRun } from '../drivers/auditRun';
import { createLawfulDriver } from '../drivers/drivers';
import { runDriver } from '../drivers/runDriver';

// More than any sign's situation takes, so that a run uses up its pool.
const MINUTES_PER_SIGN = 0.6;

describe.each(SIGN_GROUPS)('Practice with the group %s', (group) => {
  const signIds = getSignsInGroup(group).map(({ id }) => id);
  const simulation = createRunSimulation(
    { mode: 'practice', signIds, durationMin: signIds.length * MINUTES_PER_SIGN },
    1,
  );
  let faults: string[];

  beforeAll(() => {
    const { situations } = simulation.road;
    const endsM = signIds.map(
      (id) => situations.find(({ askedSignIds }) => askedSignIds.includes(id))?.endM ?? 0,
    );
    faults = auditLawfulRun(simulation, Math.max(...endsM));
  });

  test('has no violation and no fault of traffic for the lawful driver', () => {
    expect(faults).toEqual([]);
  });

  test('asks the driver about every sign of the group', () => {
    expect(
      difference(
        signIds,
        simulation.answers.map(({ signId }) => signId),
      ),
    ).toEqual([]);
  });
});

test('a 3 minute Practice finishes after about 3 minutes of lawful driving', () => {
  const simulation = createRunSimulation(
    { mode: 'practice', signIds: SIGNS.map(({ id }) => id), durationMin: 3 },
    1,
  );

  runDriver(simulation, createLawfulDriver());

  expect(simulation.elapsedSec / 60).toBeCloseTo(3, 0);
});
