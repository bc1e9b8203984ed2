import { addApproach, addRoad } from '../../layout/carriageway';
import { getTravelDistance } from '../../layout/layout';
import type { Scenario } from '../scenario';

const STRETCH_SEC = 6;
const MIN_STRETCH_M = 72;

/** A stretch on which every line is solid, so that the car must keep its lane. */
export const solidLines: Scenario = {
  eventType: 'sign',
  fit: {},
  signs: {},
  build(layout) {
    addApproach(layout);
    const lengthM = Math.max(MIN_STRETCH_M, getTravelDistance(layout, STRETCH_SEC));
    return addRoad(layout, { lengthM, hasSolidCenterLine: true, hasSolidLaneLines: true }).startM;
  },
};
