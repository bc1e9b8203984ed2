import { addRoad } from '../layout/carriageway';
import { postSign } from '../layout/signs';
import { createSpeedFace } from '../speedLimits';
import type { Scenario } from './scenario';

const SIGN_DISTANCE_M = 36;
const DEFAULT_LENGTH_M = 72;

/** `value` metres of empty straight. It posts the limits in force, a default one only if P.127 is requested. */
export const start: Scenario = {
  eventType: 'sign',
  build(layout, { signId, value = DEFAULT_LENGTH_M }) {
    const { limit } = layout.profile;
    layout.hasTraffic = false;
    addRoad(layout, { lengthM: SIGN_DISTANCE_M });
    const signM = layout.endM;
    if (signId === 'p127' || limit.sign.signId === 'p127') {
      const sign = createSpeedFace('p127', limit.maxKmh);
      postSign(layout, limit.minKmh === null ? [sign] : [sign, createSpeedFace('r306', limit.minKmh)]);
      layout.profile = { ...layout.profile, limit: { ...limit, sign } };
    }
    addRoad(layout, { lengthM: value - SIGN_DISTANCE_M });
    return signM;
  },
};
