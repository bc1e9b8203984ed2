import { addApproach, addRunOut, addTaper } from '../../layout/carriageway';
import type { Layout } from '../../layout/layout';
import { addEnforcementRoad } from '../../layout/limits';
import { addSign, createFaces, postSign } from '../../layout/signs';
import { LOWLAND, type Scenario } from '../scenario';

const MEDIAN_M = 3;

/** Returns where W.235 stands. */
export function startMedian(layout: Layout): number {
  const signM = addSign(layout, createFaces('w235'));
  addTaper(layout, { medianM: MEDIAN_M });
  return signM;
}

/** The road so far must end in a straight on which W.236 can be read. */
export function endMedian(layout: Layout): void {
  addRunOut(layout);
  postSign(layout, createFaces('w236'));
  addTaper(layout, { medianM: 0 });
  addEnforcementRoad(layout);
}

/** A stretch with a median, on which the default limit is 10 km/h higher. */
export const dividedRoad: Scenario = {
  eventType: 'sign',
  fit: { settings: LOWLAND, lanes: [2] },
  signs: { w235: {}, w236: {} },
  build(layout) {
    const signM = startMedian(layout);
    addApproach(layout);
    endMedian(layout);
    return signM;
  },
};
