import type { Landmark } from '../../landmarks';
import { addRoad } from '../../layout/carriageway';
import { getTravelDistance, type Layout } from '../../layout/layout';
import { addSign } from '../../layout/signs';
import type { SignFace } from '../../sectionTypes';
import type { SignRow } from '../scenario';

const GAP_SEC = 1.5;
const LANDMARK_SEC = 2.5;
const MIN_LANDMARK_M = 45;

export interface Announcement extends SignRow {
  landmark?: Landmark;
  /** From the sign to the landmark's section, where a plate or the standard fixes it. */
  gapM?: number;
  /** Of the landmark's section, where a plate fixes it. */
  lengthM?: number;
  /** Bends the road along a cliff or a drop. Positive bends right. */
  turnDeg?: number;
}

/** Adds the road from a sign to the end of its landmark. */
export function addLandmark(layout: Layout, { landmark, gapM, lengthM, turnDeg }: Announcement): void {
  addRoad(layout, { lengthM: gapM ?? getTravelDistance(layout, GAP_SEC) });
  if (!landmark) return;
  const defaultLengthM = Math.max(MIN_LANDMARK_M, getTravelDistance(layout, LANDMARK_SEC));
  addRoad(layout, { lengthM: lengthM ?? defaultLengthM, landmark, turnDeg });
}

/** Adds a sign and then the landmark that it announces, and returns where the sign stands. */
export function addAnnouncement(layout: Layout, row: Announcement & { faces: SignFace[] }): number {
  const signM = addSign(layout, row.faces);
  addLandmark(layout, row);
  return signM;
}
