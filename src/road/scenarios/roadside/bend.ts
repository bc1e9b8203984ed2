import { getRightEdge } from '../../crossSection';
import type { Landmark } from '../../landmarks';
import { addTimedRoad } from '../../layout/carriageway';
import type { Layout } from '../../layout/layout';
import { createFaces, POST_SETBACK_M, postMarker } from '../../layout/signs';
import type { Section } from '../../sectionTypes';
import { COUNTRY, getSignRow, type Scenario, type SignRow } from '../scenario';
import { addWarnedStretch } from './warnedStretch';

const WARNING_SEC = 1.5;
// The warning hides a chevron that is nearer behind it.
const CHEVRON_WARNING_SEC = 4;
const BEND_SEC = 4.5;
const CHEVRON_SHARES = [0, 0.2];

interface Bend extends SignRow {
  /** Positive bends right. A dangerous bend turns by at least 45 degrees (QCVN 41, C.1). */
  turnsDeg: number[];
  landmark?: Landmark;
  /** Posted along the outside of the bend. */
  chevronId?: string;
}

const SIGNS: Record<string, Bend> = {
  w201a: { turnsDeg: [-55] },
  w201b: { turnsDeg: [55] },
  w201c: { turnsDeg: [-65] },
  w201d: { turnsDeg: [65] },
  w202a: { turnsDeg: [-50, 50] },
  w202b: { turnsDeg: [50, -50] },
  // The drop on the outside of the bend lies straight ahead of the approach.
  w215a: { turnsDeg: [-65], landmark: 'dropRight', settings: ['mountain'] },
  w219: { turnsDeg: [30, -30], settings: ['mountain'] },
  w220: { turnsDeg: [-30, 30], settings: ['mountain'] },
  w244: { turnsDeg: [45] },
  r309: { turnsDeg: [65], landmark: 'cliffRight', settings: ['mountain'] },
  i445b: { turnsDeg: [-35], settings: ['mountain'] },
  i445g: { turnsDeg: [-45] },
  i445h: { turnsDeg: [35, -35], settings: ['mountain'] },
  s507: { turnsDeg: [-55], faces: createFaces('w201a'), chevronId: 's507' },
  ie469: {
    turnsDeg: [25],
    faces: createFaces('ie473'),
    chevronId: 'ie469',
    settings: ['expressway'],
  },
  ie473: { turnsDeg: [-20], settings: ['expressway'], lanes: [2, 3] },
};

function postChevrons(layout: Layout, section: Section, signId: string): void {
  const isRightBend = section.strips[0].curvature > 0;
  const lateralM = isRightBend ? -POST_SETBACK_M : getRightEdge(section.profile) + POST_SETBACK_M;
  for (const share of CHEVRON_SHARES) {
    postMarker(layout, createFaces(signId), { atM: section.startM + share * section.lengthM, lateralM });
  }
}

function addBends(layout: Layout, { turnsDeg, landmark, chevronId }: Bend): void {
  addTimedRoad(layout, chevronId ? CHEVRON_WARNING_SEC : WARNING_SEC, { hasSolidCenterLine: true });
  for (const turnDeg of turnsDeg) {
    const section = addTimedRoad(layout, BEND_SEC, { turnDeg, landmark });
    if (chevronId) postChevrons(layout, section, chevronId);
  }
}

/** A warning and then its bends. The variant `limited` posts a lower maximum for them. */
export const bend: Scenario = {
  eventType: 'sign',
  fit: { settings: COUNTRY, lanes: [1, 2] },
  signs: SIGNS,
  actions: ['slow'],
  build(layout, { signId, variant }) {
    const row = getSignRow(SIGNS, signId);
    return addWarnedStretch(layout, { faces: row.faces, variant, addStretch: () => addBends(layout, row) });
  },
};
