import { addRoad } from '../../layout/carriageway';
import { updateLimit } from '../../layout/limits';
import { postSign } from '../../layout/signs';
import { createSpeedFace, getLimitFaces, isDefaultLimit } from '../../speedLimits';
import type { Scenario } from '../scenario';

export const START_LENGTH_M = 48;

const SIGN_DISTANCE_M = 30;

/**
 * `value` metres of straight, with the speed signs in force. P.127 as `signId` posts a default maximum
 * too; the variant `areaSign` posts the R.420 or R.421 that imposes it.
 */
export const start: Scenario = {
  eventType: 'sign',
  fit: {},
  signs: {},
  build(layout, { signId, variant, value = START_LENGTH_M }) {
    if (signId === 'p127')
      updateLimit(layout, { sign: createSpeedFace(signId, layout.profile.limit.maxKmh) });
    addRoad(layout, { lengthM: value });

    const { limit } = layout.profile;
    const areaFaces = variant === 'areaSign' && isDefaultLimit(limit) ? [limit.sign] : [];
    const faces = [...getLimitFaces(limit), ...areaFaces];
    const atM = layout.startM + SIGN_DISTANCE_M;
    if (faces.length > 0) postSign(layout, faces, { atM });
    return atM;
  },
};
