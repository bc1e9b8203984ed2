import { addRoad, paintMarking } from '../../layout/carriageway';
import { addSign, createDistancePlate } from '../../layout/signs';
import { requireStop } from '../priority/stopSign';
import { COUNTRY, type Scenario } from '../scenario';

const SIGN = { signId: 'p129' };
const ANNOUNCEMENT_M = 50;

/** P.129: every vehicle stops at the checkpoint's line. */
export const checkpoint: Scenario = {
  eventType: 'stopZone',
  fit: { settings: ['suburb', ...COUNTRY], lanes: [1, 2], maxKmh: 60 },
  signs: { p129: {} },
  build(layout) {
    const lineM = addSign(layout, [SIGN, createDistancePlate(ANNOUNCEMENT_M)]) + ANNOUNCEMENT_M;
    addRoad(layout, { lengthM: 2 * ANNOUNCEMENT_M, landmark: 'checkpoint' });
    paintMarking(layout, 'stopLine', lineM);
    requireStop(layout, { lineM, faces: [SIGN], fineRuleId: 'disobeyingSignOrMarking' });
    return lineM;
  },
};
