import { addTimedRoad } from '../../layout/carriageway';
import { addEnforcementRoad, addSpeedLimit, updateLimit } from '../../layout/limits';
import { addSign } from '../../layout/signs';
import { createSpeedFace } from '../../speedLimits';
import { BUILT_UP, type Scenario } from '../scenario';

const NIGHT_INCREASE_KMH = 20;
const STRETCH_SEC = 4;

/** P.127a raises the maximum at night, until a P.127 lowers it again. By day it changes nothing. */
export const nightLimit: Scenario = {
  eventType: 'sign',
  fit: { settings: BUILT_UP, lanes: [2, 3, 4], maxKmh: 60 },
  signs: { p127a: {} },
  build(layout) {
    const dayKmh = layout.profile.limit.maxKmh;
    const nightKmh = dayKmh + NIGHT_INCREASE_KMH;
    const sign = createSpeedFace('p127a', nightKmh);
    const signM = addSign(layout, [sign]);
    if (layout.isNight) {
      updateLimit(layout, { maxKmh: nightKmh, sign });
      addTimedRoad(layout, STRETCH_SEC);
      addSpeedLimit(layout, dayKmh);
    }
    addEnforcementRoad(layout);
    return signM;
  },
};
