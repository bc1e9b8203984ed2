import { addRunOut } from '../../layout/carriageway';
import { addSign, postSign } from '../../layout/signs';
import { LOWLAND, type Scenario } from '../scenario';
import { addReservedStretch } from './reservedLanes';

const SIGN = { signId: 'r415' };
const MOTORBIKE_LANE = 2;

/** R.415 assigns three lanes on one board. Its right lane is not for cars. */
export const laneBoard: Scenario = {
  eventType: 'sign',
  fit: { settings: LOWLAND, lanes: [3] },
  signs: { r415: {} },
  build(layout) {
    const signM = addSign(layout, [SIGN], 'gantry');
    addReservedStretch(layout, { sign: SIGN, lanes: [MOTORBIKE_LANE], vehicleKinds: ['motorbike'] });
    postSign(layout, [{ signId: 'r412o', lane: MOTORBIKE_LANE }]);
    addRunOut(layout);
    return signM;
  },
};
