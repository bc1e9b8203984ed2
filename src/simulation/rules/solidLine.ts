import { ONCOMING_LANE } from '../../road/crossSection';
import type { Simulation } from '../types';
import { getOccupiedLane } from '../vehicle';
import { recordOffence } from '../violations';
import { recordOncomingLaneOffence } from './oncomingLane';

/**
 * Judged when the middle of the car crosses the line. A change that began beside a broken line may be finished,
 * and returning from the oncoming lane is never an offence.
 */
export function judgeSolidLine(simulation: Simulation): void {
  const { car, ruleMemory, situation } = simulation;
  const previousLane = ruleMemory.occupiedLane;
  const lane = getOccupiedLane(car);
  if (lane === previousLane) return;
  ruleMemory.occupiedLane = lane;
  if (!car.laneChangeSection) return;

  const { section } = car.placement;
  const strips = [car.laneChangeSection.strips[0], section.strips[0]];
  const { lanes, setting } = section.profile;
  const isBetweenOwnLanes = Math.min(lane, previousLane) >= 0 && Math.max(lane, previousLane) < lanes;
  if (lane === ONCOMING_LANE && strips.every((strip) => strip.hasSolidCenterLine)) {
    recordOncomingLaneOffence(simulation);
  } else if (isBetweenOwnLanes && strips.every((strip) => strip.hasSolidLaneLines)) {
    const fineRuleId =
      setting === 'expressway' ? 'expresswayLaneChangeWhereProhibited' : 'laneChangeWhereProhibited';
    recordOffence(simulation, `solidLine:${situation.startM}`, { fineRuleId, sign: null });
  }
}
