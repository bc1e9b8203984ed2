import { addRoad } from '../../layout/carriageway';
import { updateLimit } from '../../layout/limits';
import { postSign } from '../../layout/signs';
import type { SignFace, SpeedLimit } from '../../sectionTypes';
import { createSpeedFace, getLimitFaces, getMinimumFaces } from '../../speedLimits';
import type { Scenario } from '../scenario';

/** About the shortest distance at which a post beside three lanes is wholly in view. */
export const RETRY_START_M = 16;

const DEFAULT_LENGTH_M = 48;
const SIGN_DISTANCE_M = 30;

/** `value` metres of straight, with the speed signs in force. P.127 as `signId` posts a default maximum too. */
export const start: Scenario = {
  eventType: 'sign',
  fit: {},
  signs: {},
  build(layout, { signId, value = DEFAULT_LENGTH_M }) {
    if (signId === 'p127')
      updateLimit(layout, { sign: createSpeedFace(signId, layout.profile.limit.maxKmh) });
    addRoad(layout, { lengthM: value });

    const faces = getLimitFaces(layout.profile.limit);
    const atM = layout.startM + SIGN_DISTANCE_M;
    if (faces.length > 0) postSign(layout, faces, { atM });
    return atM;
  },
};

function getRetryFaces(limit: SpeedLimit): SignFace[] {
  if (limit.sign.signId !== 'ie452') return [limit.sign, ...getMinimumFaces(limit)];
  // IE.452 states a minimum too, so P.127 replaces it once the minimum has ended.
  return limit.minKmh === null ? getLimitFaces(limit) : [limit.sign];
}

/** The sign that imposes the limit, which a speeding violation names, read before the car moves off. */
export const retryStart: Scenario = {
  eventType: 'sign',
  fit: {},
  signs: {},
  build(layout) {
    addRoad(layout, { lengthM: RETRY_START_M });
    postSign(layout, getRetryFaces(layout.profile.limit));
    return layout.endM;
  },
};
