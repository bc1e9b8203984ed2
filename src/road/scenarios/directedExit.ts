import type { ScenarioRequest } from '../../content/levelTypes';
import { addRoad } from '../layout/carriageway';
import { addDirection } from '../layout/directions';
import { getTravelDistance, type Layout } from '../layout/layout';

// A direction takes about 5 s at the slowest voice rate, and two lane changes follow it.
const JUNCTION_LEAD_SEC = 8;
const MIN_JUNCTION_LEAD_M = 90;

/** Adds the road on which a direction is heard and a lane is chosen before a junction. */
export function addJunctionLead(layout: Layout): void {
  addRoad(layout, { lengthM: Math.max(MIN_JUNCTION_LEAD_M, getTravelDistance(layout, JUNCTION_LEAD_SEC)) });
}

/** Directs the turn that `requiredAction` names, if it names one, at the junction whose line is `lineM`. */
export function directTurn(
  layout: Layout,
  { requiredAction, voiceText }: ScenarioRequest,
  lineM: number,
): void {
  if (requiredAction !== 'turnLeft' && requiredAction !== 'turnRight') return;
  const maneuver = requiredAction === 'turnLeft' ? 'left' : 'right';
  addDirection(layout, { maneuver, places: [{ atM: lineM, endM: lineM }], voiceText });
}
