import { addRoad, addTimedRoad } from '../../layout/carriageway';
import { addDirection } from '../../layout/directions';
import { addSign, createFaces, postSign } from '../../layout/signs';
import { COUNTRY, getSignRow, type Scenario, type SignRow } from '../scenario';

// Gentle enough to keep the centre line broken.
const BAN_STRETCH = { lengthM: 150, turnDeg: -18 };
const OVERTAKING_SEC = 11;
const LORRY = { signDistanceM: 55, speedKmh: 28, triggerGapM: 75 };

const SIGNS: Record<string, SignRow & { bindsCars: boolean }> = {
  p125: { bindsCars: true },
  p126: { bindsCars: false },
  dp133: { bindsCars: true, faces: createFaces('p125') },
};

/** A slow lorry on a two-way road. The centre line is broken throughout, so only the signs decide. */
export const overtaking: Scenario = {
  eventType: 'sign',
  fit: { settings: ['suburb', ...COUNTRY], lanes: [1], maxKmh: 60 },
  signs: SIGNS,
  build(layout, { signId, voiceText }) {
    const { faces, bindsCars } = getSignRow(SIGNS, signId);
    layout.hasTraffic = false;
    const signM = addSign(layout, faces);
    addRoad(layout, BAN_STRETCH);
    postSign(layout, createFaces('dp133'));
    const ban = { atM: signM, endM: layout.endM };
    addTimedRoad(layout, OVERTAKING_SEC);

    const { signDistanceM, ...script } = LORRY;
    layout.vehicles.push({
      kind: 'lorry',
      atM: signM + signDistanceM,
      lane: 0,
      releaseM: layout.endM,
      ...script,
    });
    if (bindsCars) {
      const offence = { fineRuleId: 'overtakingProhibitedBySign', sign: faces[0] };
      layout.checks.push({ kind: 'noOvertaking', ...ban, offence });
    }
    addDirection(layout, {
      maneuver: 'overtake',
      places: [ban, { atM: ban.endM, endM: layout.endM }],
      voiceText,
    });
    return signM;
  },
};
