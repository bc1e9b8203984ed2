import { addRoad } from '../../layout/carriageway';
import { addSign, createDistancePlate, createFaces } from '../../layout/signs';
import type { SignFace } from '../../sectionTypes';
import { BUILT_UP, getSignRow, type Scenario, type SignRow } from '../scenario';
import { addClosure, CLOSURE_M } from './roadworks';

const ANNOUNCEMENT_M = 100;
const MIDDLE_LANE = 1;

interface Obstacle extends SignRow {
  markerId: string;
  /** The only lane in which the marker lets vehicles pass. */
  passingLane?: number;
}

function announceMarker(markerId: string): { markerId: string; faces: SignFace[] } {
  return { markerId, faces: [{ signId: markerId }, createDistancePlate(ANNOUNCEMENT_M)] };
}

const SIGNS: Record<string, Obstacle> = {
  r302a: { ...announceMarker('r302a'), passingLane: 2 },
  r302b: { ...announceMarker('r302b'), passingLane: 0 },
  r302c: announceMarker('r302c'),
  w246a: { markerId: 'r302c' },
  sg11c: { markerId: 'r302c' },
  ie468b: { markerId: 'ie468b', faces: createFaces('w246a'), settings: ['expressway'] },
};

/** The middle one of three lanes is closed, so a driver can pass on the side that the sign forbids. */
export const obstacle: Scenario = {
  eventType: 'sign',
  fit: { settings: BUILT_UP, lanes: [3], maxKmh: 60 },
  signs: SIGNS,
  build(layout, { signId }) {
    const { faces, markerId, passingLane } = getSignRow(SIGNS, signId);
    addSign(layout, faces);
    addRoad(layout, { lengthM: ANNOUNCEMENT_M });
    const atM = addClosure(layout, { lane: MIDDLE_LANE, markerId }) + Math.round(CLOSURE_M / 2);
    if (passingLane !== undefined) {
      const offence = { fineRuleId: 'disobeyingSignOrMarking', sign: { signId: markerId } };
      layout.checks.push({ kind: 'requiredLane', atM, lane: passingLane, offence });
    }
    return atM;
  },
};
