import { addRoad, addRunOut } from '../../layout/carriageway';
import { getEndOfLimitFaces, getReducedMaximum, restoreDefaultLimit, updateLimit } from '../../layout/limits';
import { addSign } from '../../layout/signs';
import { createSpeedFace } from '../../speedLimits';
import { BUILT_UP, type Scenario } from '../scenario';

const MARKET_M = 45;

/** A zone around a market, limited to `value` km/h. */
export const speedZone: Scenario = {
  eventType: 'sign',
  fit: { settings: BUILT_UP, maxKmh: 60 },
  signs: { re9d: {}, re10d: {} },
  build(layout, { value = getReducedMaximum(layout) }) {
    const sign = createSpeedFace('re9d', value);
    const signM = addSign(layout, [...getEndOfLimitFaces(layout), sign]);
    updateLimit(layout, { maxKmh: value, sign });
    addRoad(layout, { lengthM: MARKET_M, landmark: 'market' });
    addSign(layout, [createSpeedFace('re10d', value)]);
    restoreDefaultLimit(layout);
    addRunOut(layout);
    return signM;
  },
};
