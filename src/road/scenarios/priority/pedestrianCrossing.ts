import type { Landmark } from '../../landmarks';
import { addApproach, addRoad, paintMarking } from '../../layout/carriageway';
import { addPedestrians } from '../../layout/crossings';
import { postSign } from '../../layout/signs';
import type { SignFace } from '../../sectionTypes';
import { BUILT_UP, getSignRow, type Scenario, type SignRow } from '../scenario';

const WARNING_GAP_M = 27;
const SECTION_M = 54;

interface PedestrianCrossing extends SignRow {
  isWarning?: boolean;
  /** Stands at the crossing, where the warning does not itself announce one. */
  marker?: SignFace;
  landmark?: Landmark;
}

const SIGNS: Record<string, PedestrianCrossing> = {
  w224: { isWarning: true },
  w225: { isWarning: true, marker: { signId: 'i423a' }, landmark: 'school' },
  i423a: {},
  i423b: {},
};

/** Pedestrians on a marked crossing. A warning stands ahead of it, and I.423 beside it. */
export const pedestrianCrossing: Scenario = {
  eventType: 'yield',
  fit: { settings: BUILT_UP, lanes: [1, 2], maxKmh: 50 },
  signs: SIGNS,
  build(layout, { signId }) {
    const { faces, isWarning, marker, landmark } = getSignRow(SIGNS, signId);
    addApproach(layout);
    const warningM = addRoad(layout, { lengthM: WARNING_GAP_M, hasSolidCenterLine: true }).startM;
    const { startM } = addRoad(layout, { lengthM: SECTION_M, landmark, hasSolidCenterLine: true });
    const crosswalkM = startM + SECTION_M / 2;
    paintMarking(layout, 'crosswalk', crosswalkM);
    const lineM = addPedestrians(layout, crosswalkM);
    postSign(layout, faces, { atM: isWarning ? warningM : lineM });
    if (marker) postSign(layout, [marker], { atM: lineM });
    const offence = { fineRuleId: 'failingToYieldAtCrosswalkGoingStraight', sign: marker ?? faces[0] };
    layout.checks.push({ kind: 'yield', atM: lineM, offence });
    return lineM;
  },
};
