import { addEnforcementRoad, getEndOfLimitFaces, restoreDefaultLimit } from '../../layout/limits';
import { addSign } from '../../layout/signs';
import { enterSetting } from '../route/settingChange';
import { BUILT_UP, type Scenario } from '../scenario';

/** R.421. The variant is the setting that follows it. */
export const builtUpEnd: Scenario = {
  eventType: 'sign',
  fit: { settings: BUILT_UP, lanes: [1, 2, 3] },
  signs: { r421: {} },
  changesSetting: true,
  build(layout, request) {
    const signM = addSign(layout, [...getEndOfLimitFaces(layout), { signId: 'r421' }]);
    enterSetting(layout, request, 'rural');
    restoreDefaultLimit(layout);
    addEnforcementRoad(layout);
    return signM;
  },
};
