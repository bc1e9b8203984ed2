import { addTaper, addTimedRoad } from '../../layout/carriageway';
import type { Layout } from '../../layout/layout';
import { addEnforcementRoad } from '../../layout/limits';
import { addSign, createFaces } from '../../layout/signs';
import { LOWLAND, type Scenario } from '../scenario';

const MEDIAN_M = 3;
const DIVIDED_SEC = 1;

/** Returns where W.235 stands. */
export function startMedian(layout: Layout): number {
  const signM = addSign(layout, createFaces('w235'));
  addTaper(layout, { medianM: MEDIAN_M });
  return signM;
}

export function endMedian(layout: Layout): void {
  addSign(layout, createFaces('w236'));
  addTaper(layout, { medianM: 0 });
}

/** A stretch with a median, on which the default limit is 10 km/h higher. */
export const dividedRoad: Scenario = {
  eventType: 'sign',
  fit: { settings: LOWLAND, lanes: [2] },
  signs: { w235: {}, w236: {} },
  build(layout) {
    const signM = startMedian(layout);
    addTimedRoad(layout, DIVIDED_SEC);
    endMedian(layout);
    addEnforcementRoad(layout);
    return signM;
  },
};
