import { ONCOMING_LANE } from '../../road/crossSection';
import type { Simulation } from '../types';
import { getOccupiedLane } from '../vehicle';
import { recordOffence } from '../violations';
import { getOncomingLaneEventKey } from './oncomingLane';

export function judgeSolidLine(simulation: Simulation): void {
  const { car, ruleMemory, situation } = simulation;
  const previousLane = ruleMemory.occupiedLane;
  const lane = getOccupiedLane(car);
  if (lane === previousLane) return;
  ruleMemory.occupiedLane = lane;

  const { strips, profile } = car.placement.section;
  const isBetweenOwnLanes = Math.min(lane, previousLane) >= 0 && Math.max(lane, previousLane) < profile.lanes;
  if (lane === ONCOMING_LANE && strips[0].hasSolidCenterLine) {
    recordOffence(simulation, getOncomingLaneEventKey(simulation), {
      fineRuleId: 'drivingInOncomingLane',
      sign: null,
    });
  } else if (isBetweenOwnLanes && strips[0].hasSolidLaneLines) {
    const fineRuleId =
      profile.setting === 'expressway' ? 'expresswayLaneChangeWhereProhibited' : 'laneChangeWhereProhibited';
    recordOffence(simulation, `solidLine:${situation.startM}`, { fineRuleId, sign: null });
  }
}
