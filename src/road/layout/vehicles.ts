import times from 'lodash/times';

import { pickItem } from '../../content/random';
import { ONCOMING_LANE } from '../crossSection';
import type { VehicleKind } from '../types';
import type { Layout } from './layout';

// A vehicle that starts at this gap is already moving when it comes into view.
const OUT_OF_VIEW_GAP_M = 180;

const COLUMN = { spacingM: 16, speedKmh: 30 };
const COLUMN_KINDS: VehicleKind[] = ['car', 'car', 'motorbike'];
const QUEUE = { lineGapM: 4, spacingM: 7, vehiclesPerLane: 2 };

/** Adds oncoming vehicles that start together, the first at `headM`. */
export function addOncomingColumn(
  layout: Layout,
  { headM, vehicleCount }: { headM: number; vehicleCount: number },
): void {
  const column = times(vehicleCount, (index) => ({
    kind: pickItem(layout.random, COLUMN_KINDS),
    atM: headM + index * COLUMN.spacingM,
    lane: ONCOMING_LANE,
    speedKmh: COLUMN.speedKmh,
    triggerGapM: OUT_OF_VIEW_GAP_M + index * COLUMN.spacingM,
  }));
  layout.vehicles.push(...column);
}

/** Adds ordinary traffic that stands in every lane before `lineM`. */
export function addQueue(layout: Layout, lineM: number): void {
  for (let lane = 0; lane < layout.profile.lanes; lane++) {
    for (let index = 0; index < QUEUE.vehiclesPerLane; index++) {
      const atM = lineM - QUEUE.lineGapM - index * QUEUE.spacingM;
      const kind = pickItem(layout.random, COLUMN_KINDS);
      layout.vehicles.push({ kind, atM, lane, speedKmh: 0, triggerGapM: OUT_OF_VIEW_GAP_M, releaseM: atM });
    }
  }
}
