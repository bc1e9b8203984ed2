import { getLaneCenter } from '../../crossSection';
import { addRoad, addRunOut, getApproachLength } from '../../layout/carriageway';
import { getTravelDistance, type Layout } from '../../layout/layout';
import { addSign, createFaces, postMarker } from '../../layout/signs';
import type { SignFace } from '../../sectionTypes';
import { getSignRow, LOWLAND, type Scenario, type SignRow } from '../scenario';

export const CLOSURE_M = 45;

const MERGE_SEC = 5;
const MARKER_INSET_M = 1;
const REMINDER_DISTANCE_M = 100;

interface Roadworks extends SignRow {
  closesLeftLane?: boolean;
  /** The sign on the closure, where it is not R.302. */
  markerId?: string;
  /** The distance that the sign states. */
  distanceM?: number;
  /** Posted `REMINDER_DISTANCE_M` before the closure. */
  reminderFaces?: SignFace[];
}

const SIGNS: Record<string, Roadworks> = {
  w227: {},
  w246b: {},
  w246c: { closesLeftLane: true },
  w247: { faces: createFaces('w246b'), markerId: 'w247' },
  i440: { faces: createFaces('w227', 'i440') },
  i441a: {
    faces: createFaces('w227', 'i441a'),
    distanceM: 500,
    reminderFaces: createFaces('w227', 'i441b'),
    settings: ['rural'],
  },
  i441b: { faces: createFaces('w227', 'i441b'), distanceM: REMINDER_DISTANCE_M },
  i441c: { faces: createFaces('w227', 'i441c'), distanceM: 50, maxKmh: 50 },
  sg12b: { lanes: [3] },
  ie468a: { faces: createFaces('w227'), markerId: 'ie468a', settings: ['expressway'], maxKmh: 60 },
};

/** Closes `lane`, with `markerId` standing in it, and returns where the closure starts. */
export function addClosure(layout: Layout, { lane, markerId }: { lane: number; markerId: string }): number {
  const { startM } = addRoad(layout, { lengthM: CLOSURE_M, closedLanes: [lane] });
  postMarker(layout, createFaces(markerId), { atM: startM + MARKER_INSET_M, lateralM: getLaneCenter(lane) });
  addRunOut(layout);
  return startM;
}

/** An edge lane is closed. Behind W.247 a lorry stands in it. */
export const roadworks: Scenario = {
  eventType: 'sign',
  fit: { settings: LOWLAND, lanes: [2, 3] },
  signs: SIGNS,
  actions: ['slow'],
  build(layout, { signId }) {
    const row = getSignRow(SIGNS, signId ?? 'w227');
    const { closesLeftLane, reminderFaces, distanceM = getTravelDistance(layout, MERGE_SEC) } = row;
    const closureM = addSign(layout, row.faces) + distanceM;
    if (reminderFaces) {
      addRoad(layout, { lengthM: distanceM - REMINDER_DISTANCE_M - getApproachLength(layout) });
      addSign(layout, reminderFaces);
    }
    addRoad(layout, { lengthM: closureM - layout.endM });
    const lane = closesLeftLane ? 0 : layout.profile.lanes - 1;
    addClosure(layout, {
      lane,
      markerId: row.markerId ?? (closesLeftLane ? 'r302a' : 'r302b'),
    });
    if (signId === 'w247') {
      layout.vehicles.push({
        kind: 'lorry',
        atM: closureM + CLOSURE_M / 2,
        lane,
        speedKmh: 0,
        triggerGapM: 0,
      });
    }
    return closureM;
  },
};
