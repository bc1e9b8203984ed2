import { addRoad, addTimedRoad, paintMarking } from '../../layout/carriageway';
import { addSign, createFaces } from '../../layout/signs';
import { addOncomingColumn } from '../../layout/vehicles';
import { COUNTRY, getSignRow, type Scenario, type SignRow } from '../scenario';

const WARNING_SEC = 3.5;
const BRIDGE_M = 30;
const RUN_OUT_M = 72;
// From here the column is on the bridge when a car that approaches at the limit arrives.
const COLUMN = { lineDistanceM: 66, vehicleCount: 3 };

const SIGNS: Record<string, SignRow & { mustYield: boolean }> = {
  p132: { mustYield: true },
  w212: { mustYield: true, faces: createFaces('p132', 'w212') },
  i406: { mustYield: false },
};

/** A bridge that takes one direction at a time. P.132 gives oncoming traffic priority, I.406 the player. */
export const narrowBridge: Scenario = {
  eventType: 'yield',
  fit: { settings: COUNTRY, lanes: [1], maxKmh: 60 },
  signs: SIGNS,
  build(layout, { signId }) {
    const { faces, mustYield } = getSignRow(SIGNS, signId);
    layout.hasTraffic = false;
    addSign(layout, faces);
    addTimedRoad(layout, WARNING_SEC, { hasSolidCenterLine: true });
    const atM = addRoad(layout, { lengthM: BRIDGE_M, landmark: 'narrowBridge' }).startM;
    addRoad(layout, { lengthM: RUN_OUT_M, hasSolidCenterLine: true });
    if (mustYield) {
      paintMarking(layout, 'yieldLine', atM);
      addOncomingColumn(layout, { headM: atM + COLUMN.lineDistanceM, vehicleCount: COLUMN.vehicleCount });
      const offence = { fineRuleId: 'failingToYieldOnNarrowRoadOrSlope', sign: faces[0] };
      layout.checks.push({ kind: 'narrowPassage', atM, endM: atM + BRIDGE_M, offence });
    }
    return atM;
  },
};
