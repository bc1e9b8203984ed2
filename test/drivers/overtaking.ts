import { toMps } from '../../src/road/units';
import { getGap, getSectionAt, getSectionsAhead, getVehiclesInLane, type Perception } from './perception';
import { getSpeedMax } from './signMemory';

const MAX_START_GAP_M = 35;
const MIN_SPEED_ADVANTAGE_KMH = 15;
const CLEAR_ROAD_M = 120;
const RETURN_GAP = { behindM: 5, aheadM: 15, closingSec: 3 };

export function canStartOvertaking(perception: Perception): boolean {
  const { car, world, timeline } = perception;
  const section = getSectionAt(world, car.distanceM);
  if (section.from.lanes > 1 || section.hasSolidCenterLine || car.isChangingLane) return false;
  const maxLeaderKmh = getSpeedMax(timeline[0].regulations, section, 0) - MIN_SPEED_ADVANTAGE_KMH;
  const vehiclesAhead = world.vehicles.filter(({ distanceM }) => distanceM > car.distanceM);
  return (
    vehiclesAhead.length === 1 &&
    vehiclesAhead[0].velocityKmh > 0 &&
    vehiclesAhead[0].velocityKmh <= maxLeaderKmh &&
    getGap(car, vehiclesAhead[0]) < MAX_START_GAP_M &&
    timeline.every(({ regulations }) => !regulations.bansOvertaking) &&
    getSectionsAhead(perception, CLEAR_ROAD_M).every(
      ({ hasSolidCenterLine, linesM, to }) =>
        !hasSolidCenterLine && linesM.length === 0 && to.oncomingLanes === 1,
    )
  );
}

export function canReturnFromOvertaking(perception: Perception): boolean {
  const { car } = perception;
  return (
    !car.isChangingLane &&
    getVehiclesInLane(perception, 0).every((vehicle) => {
      const closingM = toMps(car.speedKmh - vehicle.velocityKmh) * RETURN_GAP.closingSec;
      const isBehind = vehicle.distanceM < car.distanceM;
      return getGap(car, vehicle) > (isBehind ? RETURN_GAP.behindM : RETURN_GAP.aheadM + closingM);
    })
  );
}
