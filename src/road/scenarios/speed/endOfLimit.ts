import {
  addEnforcementRoad,
  addSpeedLimit,
  getEndOfLimitFaces,
  getReducedMaximum,
  restoreDefaultLimit,
} from '../../layout/limits';
import { addSign, createFaces } from '../../layout/signs';
import { isDefaultLimit } from '../../speedLimits';
import { BUILT_UP, OFF_EXPRESSWAY, type Scenario } from '../scenario';

/** Ends the P.127 in force, and posts one first if there is none. DP.135 ends a horn ban with it. */
export const endOfLimit: Scenario = {
  eventType: 'sign',
  fit: { settings: OFF_EXPRESSWAY },
  signs: { dp134: {}, dp135: { settings: BUILT_UP } },
  build(layout, { signId }) {
    if (isDefaultLimit(layout.profile.limit)) {
      addSpeedLimit(layout, getReducedMaximum(layout));
      addEnforcementRoad(layout);
    }
    if (signId === 'dp135') addSign(layout, createFaces('p128'));
    const signM = addSign(layout, signId === 'dp135' ? createFaces(signId) : getEndOfLimitFaces(layout));
    restoreDefaultLimit(layout);
    addEnforcementRoad(layout);
    return signM;
  },
};
