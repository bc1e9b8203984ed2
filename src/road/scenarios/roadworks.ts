import { addApproach, addRoad } from '../layout/carriageway';
import { postSign } from '../layout/signs';
import type { Scenario } from './scenario';

const CLOSURE_M = 54;

export const roadworks: Scenario = {
  eventType: 'sign',
  build(layout) {
    addApproach(layout);
    postSign(layout, [{ signId: 'w227' }]);
    addApproach(layout);
    postSign(layout, [{ signId: 'r302b' }]);
    return addRoad(layout, { lengthM: CLOSURE_M, closedLanes: [layout.profile.lanes - 1] }).startM;
  },
};
