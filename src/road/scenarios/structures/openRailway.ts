import type { Landmark } from '../../landmarks';
import { addApproach, addRoad, paintMarking } from '../../layout/carriageway';
import { createFaces, postSign } from '../../layout/signs';
import type { SignFace } from '../../sectionTypes';
import { requireStop } from '../priority/stopSign';
import { getSignRow, OUTSKIRTS, type Scenario, type SignRow } from '../scenario';

const SECTION_M = 72;
// QCVN 41, C.42.
const LINE_TO_TRACK_M = 10;

interface OpenRailway extends SignRow {
  landmark: Landmark;
  /** From the furthest to the nearest. */
  warnings: { faces: SignFace[]; distanceM: number }[];
}

const WARNING = { faces: createFaces('w211'), distanceM: 70 };
const SINGLE_TRACK: OpenRailway = {
  landmark: 'openRailway',
  warnings: [WARNING],
  faces: createFaces('r122', 'w242a'),
};
const OBLIQUE_TRACK: OpenRailway = {
  landmark: 'obliqueRailway',
  // QCVN 41, C.43: one stripe for each 50 m.
  warnings: [
    { faces: createFaces('w211', 'w243c'), distanceM: 150 },
    { faces: createFaces('w211', 'w243b'), distanceM: 100 },
    { faces: createFaces('w211', 'w243a'), distanceM: 50 },
  ],
  faces: createFaces('r122'),
};
const SIGNS: Record<string, OpenRailway> = {
  w211: SINGLE_TRACK,
  w242a: SINGLE_TRACK,
  w242b: { landmark: 'doubleRailway', warnings: [WARNING], faces: createFaces('r122', 'w242b') },
  w243a: OBLIQUE_TRACK,
  w243b: OBLIQUE_TRACK,
  w243c: OBLIQUE_TRACK,
};

/** A level crossing with no barrier or signal, at which every vehicle stops (Law 36/2024, Article 24). */
export const openRailway: Scenario = {
  eventType: 'rail',
  fit: { settings: OUTSKIRTS, lanes: [1], maxKmh: 60 },
  signs: SIGNS,
  build(layout, { signId }) {
    const { landmark, warnings, faces } = getSignRow(SIGNS, signId);
    addApproach(layout);
    addRoad(layout, { lengthM: warnings[0].distanceM - SECTION_M / 2, hasSolidCenterLine: true });
    const trackM = addRoad(layout, { lengthM: SECTION_M, landmark }).startM + SECTION_M / 2;
    for (const warning of warnings) postSign(layout, warning.faces, { atM: trackM - warning.distanceM });
    const lineM = trackM - LINE_TO_TRACK_M;
    paintMarking(layout, 'stopLine', lineM);
    requireStop(layout, { lineM, faces, fineRuleId: 'disobeyingRailCrossingSign' });
    return lineM;
  },
};
