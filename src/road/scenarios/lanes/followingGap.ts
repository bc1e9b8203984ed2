import { addRoad } from '../../layout/carriageway';
import { addSign, createExtentPlate } from '../../layout/signs';
import { COUNTRY, getSignRow, type Scenario, type SignRow } from '../scenario';

const LEADER_SIGN_DISTANCE_M = 50;

interface FollowingGap extends SignRow {
  gapM: number;
  lengthM: number;
  leader: { speedKmh: number; triggerGapM: number };
  fineRuleId: string;
}

const SIGNS: Record<string, FollowingGap> = {
  p121: {
    faces: [{ signId: 'p121', variant: '30' }, createExtentPlate(200)],
    gapM: 30,
    lengthM: 200,
    leader: { speedKmh: 32, triggerGapM: 90 },
    fineRuleId: 'followingCloserThanSignedDistance',
    settings: ['suburb', ...COUNTRY],
    lanes: [1],
    maxKmh: 60,
  },
  // Circular 38/2024, Article 11: the least gap at any speed above 60 km/h, such as the leader's.
  ie471: {
    gapM: 55,
    lengthM: 400,
    leader: { speedKmh: 70, triggerGapM: 180 },
    fineRuleId: 'expresswayFollowingTooClosely',
    settings: ['expressway'],
  },
};

/** A signed gap behind a slower lorry. */
export const followingGap: Scenario = {
  eventType: 'sign',
  fit: {},
  signs: SIGNS,
  build(layout, { signId }) {
    const { faces, gapM, lengthM, leader, fineRuleId } = getSignRow(SIGNS, signId);
    // Other traffic could cut into the gap.
    layout.hasTraffic = false;
    const signM = addSign(layout, faces);
    addRoad(layout, { lengthM, hasSolidCenterLine: true });
    const { endM, profile } = layout;
    const atM = signM + LEADER_SIGN_DISTANCE_M;
    layout.vehicles.push({ kind: 'lorry', atM, lane: profile.lanes - 1, releaseM: endM, ...leader });
    layout.checks.push({
      kind: 'minimumGap',
      atM: signM,
      endM,
      gapM,
      offence: { fineRuleId, sign: faces[0] },
    });
    return signM;
  },
};
