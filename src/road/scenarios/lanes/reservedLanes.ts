import { addTimedRoad } from '../../layout/carriageway';
import type { Layout } from '../../layout/layout';
import type { SignFace } from '../../sectionTypes';
import type { VehicleKind } from '../../types';

// After the sign, for each lane that a driver may have to cross.
const GRACE_SEC = 3;
const RESERVED_SEC = 5;

interface Reservation {
  sign: SignFace;
  lanes: number[];
  vehicleKinds: VehicleKind[];
  /** The one lane that the signs leave to cars, where the event names it. */
  requiredLane?: number | null;
}

export function hangAboveLanes(signIds: string[], lanes: number[]): SignFace[] {
  return lanes.flatMap((lane) => signIds.map((signId) => ({ signId, lane })));
}

/** Closes `lanes` to the player's car from `atM` to `endM`. */
export function reserveLanes(
  layout: Layout,
  { sign, requiredLane = null, ...zone }: Reservation & { atM: number; endM: number },
): void {
  const offence = { fineRuleId: 'wrongLane', sign };
  layout.checks.push({ kind: 'reservedLanes', ...zone, offence });
  if (requiredLane === null) return;
  if (requiredLane >= layout.profile.lanes) {
    throw new RangeError(
      `requiredLane must be below lanes (${layout.profile.lanes}), received ${requiredLane}`,
    );
  }
  layout.checks.push({ kind: 'requiredLane', atM: zone.atM, lane: requiredLane, offence });
}

/** Adds room to change lane and then the reserved stretch, and returns where that starts. */
export function addReservedStretch(
  layout: Layout,
  { hasSolidLaneLines, ...reservation }: Reservation & { hasSolidLaneLines?: boolean },
): number {
  addTimedRoad(layout, GRACE_SEC * reservation.lanes.length);
  const atM = addTimedRoad(layout, RESERVED_SEC, { hasSolidLaneLines }).startM;
  reserveLanes(layout, { ...reservation, atM, endM: layout.endM });
  return atM;
}
