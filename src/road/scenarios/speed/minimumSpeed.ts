import { addRunOut, addTimedRoad } from '../../layout/carriageway';
import type { Layout } from '../../layout/layout';
import { addEndOfMinimum, updateLimit } from '../../layout/limits';
import { addSign } from '../../layout/signs';
import { createSpeedFace } from '../../speedLimits';
import type { Scenario } from '../scenario';

const DEFAULT_MINIMUM_KMH = 40;
// Longer than the 3 s that driving below the minimum takes to be recorded.
const ENFORCEMENT_SEC = 4;

function addMinimum(layout: Layout, minKmh: number): number {
  const signM = addSign(layout, [createSpeedFace('r306', minKmh)]);
  updateLimit(layout, { minKmh });
  addTimedRoad(layout, ENFORCEMENT_SEC);
  return signM;
}

/** R.306 at `value` km/h. It stands only outside built-up areas (QCVN 41, D.6). */
export const minimumSpeed: Scenario = {
  eventType: 'sign',
  fit: { settings: ['rural', 'expressway'] },
  signs: { r306: { settings: ['rural'] } },
  build: (layout, { value = DEFAULT_MINIMUM_KMH }) => addMinimum(layout, value),
};

/** Ends the R.306 in force, and posts one first if there is none. */
export const endOfMinimumSpeed: Scenario = {
  eventType: 'sign',
  fit: minimumSpeed.fit,
  signs: { r307: { settings: ['rural'] } },
  build(layout) {
    const { minKmh } = layout.profile.limit;
    if (minKmh === null) addMinimum(layout, DEFAULT_MINIMUM_KMH);
    const signM = addEndOfMinimum(layout, minKmh ?? DEFAULT_MINIMUM_KMH);
    addRunOut(layout);
    return signM;
  },
};
