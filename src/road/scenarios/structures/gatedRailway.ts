import { addRoad, addTimedRoad, paintMarking } from '../../layout/carriageway';
import { addTrain } from '../../layout/crossings';
import { addSign } from '../../layout/signs';
import { OUTSKIRTS, type Scenario } from '../scenario';

const SIGN = { signId: 'w210' };
const WARNING_SEC = 3;
const SECTION_M = 90;

/** A level crossing with a barrier and a signal, which a train always reaches first. */
export const gatedRailway: Scenario = {
  eventType: 'rail',
  fit: { settings: OUTSKIRTS, lanes: [1, 2], maxKmh: 60 },
  signs: { w210: {} },
  build(layout) {
    addSign(layout, [SIGN]);
    addTimedRoad(layout, WARNING_SEC, { hasSolidCenterLine: true });
    const { startM } = addRoad(layout, { lengthM: SECTION_M, landmark: 'gatedRailway' });
    const lineM = addTrain(layout, startM + SECTION_M / 2);
    paintMarking(layout, 'stopLine', lineM);
    const offence = { fineRuleId: 'runningRailCrossingSignal', sign: SIGN };
    layout.checks.push({ kind: 'railSignal', atM: lineM, offence });
    return lineM;
  },
};
