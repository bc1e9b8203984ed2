import { getNextPlacement, getSectionEnd, type Placement } from '../../road/placement';
import type { Car } from '../../simulation/types';
import { getFront } from '../../simulation/vehicle';
import { VIEW_DISTANCE_M } from '../../simulation/view';

// A section's scenery reaches back towards the car.
const MAX_DISTANCE_M = VIEW_DISTANCE_M + 40;
// Bounds the search on a road that winds back towards the car.
const MAX_ROUTE_AHEAD_M = 320;
const MAX_ROUTE_BEHIND_M = 40;

function addPlacementsAhead(placements: Placement[], placement: Placement, car: Car, marginM: number): void {
  placements.push(placement);
  if (getSectionEnd(placement.section) > car.distanceM + MAX_ROUTE_AHEAD_M + marginM) return;
  for (const exit of placement.section.exits) {
    if (exit.direction === 'uturn' && !(placement === car.placement && isTurningBack(car))) continue;
    const next = getNextPlacement(placement, exit);
    if (
      next &&
      Math.hypot(next.origin.x - car.pose.x, next.origin.z - car.pose.z) < MAX_DISTANCE_M + marginM
    ) {
      addPlacementsAhead(placements, next, car, marginM);
    }
  }
}

function isTurningBack(car: Car): boolean {
  const { junction } = car.placement.section;
  return car.exit.direction === 'uturn' && junction !== null && getFront(car) > junction.lineM;
}

/**
 * Returns the placements that may be in view or within `marginM` beyond it, in route order. The road after a
 * U-turn lies on the road before it, so one replaces the other when the car crosses the line, while the camera
 * faces away from both.
 */
export function getNearbyPlacements(car: Car, marginM = 0): Placement[] {
  const placements: Placement[] = [];
  let behind = isTurningBack(car) ? null : car.placement.previous;
  while (behind && getSectionEnd(behind.placement.section) > car.distanceM - MAX_ROUTE_BEHIND_M) {
    placements.unshift(behind.placement);
    behind = behind.placement.previous;
  }
  addPlacementsAhead(placements, car.placement, car, marginM);
  return placements;
}
