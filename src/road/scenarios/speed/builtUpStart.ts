import {
  addEnforcementRoad,
  addSpeedLimit,
  getEndOfLimitFaces,
  MAX_LIMIT_STEP_KMH,
  restoreDefaultLimit,
} from '../../layout/limits';
import { addSign } from '../../layout/signs';
import { getDefaultLimit } from '../../speedLimits';
import { enterSetting } from '../route/settingChange';
import { COUNTRY, type Scenario } from '../scenario';

const INTERMEDIATE_LIMIT_KMH = 60;

/** R.420. The variant is the setting that it opens. */
export const builtUpStart: Scenario = {
  eventType: 'sign',
  fit: { settings: COUNTRY },
  signs: { r420: {} },
  changesSetting: true,
  build(layout, request) {
    const { maxKmh, sign } = getDefaultLimit('suburb', layout.profile);
    if (layout.profile.limit.maxKmh > maxKmh + MAX_LIMIT_STEP_KMH)
      addSpeedLimit(layout, INTERMEDIATE_LIMIT_KMH);
    // A P.127 would hold inside the area too (QCVN 41, D.17), so it ends here.
    const signM = addSign(layout, [...getEndOfLimitFaces(layout), sign]);
    enterSetting(layout, request, 'suburb');
    restoreDefaultLimit(layout);
    addEnforcementRoad(layout);
    return signM;
  },
};
