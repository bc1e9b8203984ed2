import { pickItem, pickNumber } from '../../content/random';
import { findRoutePosition } from '../../road/placement';
import type { RoadProfile } from '../../road/sectionTypes';
import type { VehicleKind } from '../../road/types';
import { isOnSameRoute } from '../proximity';
import type { Simulation, TrafficVehicle } from '../types';
import { isOpenRoad, predictCarLane } from './admission';
import { getLawfulSpeed } from './lawfulRoute';
import { isHeavy, TRAFFIC_MIXES } from './trafficMix';
import { createTrafficVehicle } from './trafficVehicle';

const CRUISE_RATIO = { min: 0.88, max: 0.95 };
const ONCOMING_CRUISE_RATIO = { min: 0.6, max: 0.8 };
// Two motorbikes fit side by side in one lane.
const MOTORBIKE_OFFSETS_M = [-0.7, 0.7];
const MOTORBIKE_KERB_LANE_SHARE = 0.75;
const ONCOMING_SHARE = 0.4;
// Few enough to leave a gap for the player's left turn.
const ONCOMING_COUNT_BEFORE_LEFT_TURN = 2;

/** Never picks the player's lane, so that no queue does the player's stopping. */
function pickForwardLane(
  { random, car }: Simulation,
  kind: VehicleKind,
  { lanes }: RoadProfile,
  distanceM: number,
): number | null {
  const keepsRight = isHeavy(kind) || (kind === 'motorbike' && random() < MOTORBIKE_KERB_LANE_SHARE);
  const lane = keepsRight ? lanes - 1 : Math.floor(random() * lanes);
  if (lane !== predictCarLane(car, distanceM)) return lane;
  // The lane beside the centre line is not for heavy vehicles.
  return lane > (isHeavy(kind) ? 1 : 0) ? lane - 1 : null;
}

function getMaxCount({ car, direction }: Simulation, isOncoming: boolean): number {
  const { setting, lanes } = car.placement.section.profile;
  const { forwardCount, oncomingCount } = TRAFFIC_MIXES[setting];
  if (!isOncoming) return forwardCount;
  const isDirectedLeft = direction?.maneuver === 'left' || direction?.maneuver === 'uturn';
  const isBeforeLeftTurn = isDirectedLeft && car.exit.direction === 'straight';
  if (isBeforeLeftTurn) return ONCOMING_COUNT_BEFORE_LEFT_TURN;
  // On a single lane, oncoming traffic is all the traffic that there is.
  return lanes === 1 ? oncomingCount + forwardCount / 2 : oncomingCount;
}

/** Traffic that the car has passed takes no room from the road ahead. */
function hasCapacity(simulation: Simulation, isOncoming: boolean, atM: number): boolean {
  const { car, vehicles } = simulation;
  const maxCount = getMaxCount(simulation, isOncoming);
  const sameDirectionVehicles = vehicles.filter(
    (vehicle) =>
      vehicle.isOncoming === isOncoming && (vehicle.distanceM > car.distanceM || atM < car.distanceM),
  );
  if (sameDirectionVehicles.length < maxCount) return true;
  // Traffic on the road that the car turns off is about to be removed, so it counts half.
  const isTurning = car.exit.direction !== 'straight';
  return (
    isTurning &&
    sameDirectionVehicles.length +
      sameDirectionVehicles.filter((vehicle) => isOnSameRoute(car, vehicle)).length <
      2 * maxCount
  );
}

/** Returns a random vehicle at `distanceM`, or null where the road has no capacity or no lane for one. */
export function createCandidate(simulation: Simulation, distanceM: number): TrafficVehicle | null {
  const { car, random } = simulation;
  const isOncoming = random() < ONCOMING_SHARE;
  const position = hasCapacity(simulation, isOncoming, distanceM) && findRoutePosition(car, distanceM);
  if (!position || !isOpenRoad(simulation, position, distanceM)) return null;
  const { profile } = position.placement.section;
  const kind = pickItem(random, TRAFFIC_MIXES[profile.setting].kinds);
  const lane = isOncoming
    ? -(kind === 'car' ? 1 : Math.max(1, profile.oncomingLanes))
    : pickForwardLane(simulation, kind, profile, distanceM);
  if (lane === null) return null;
  const { min, max } = isOncoming ? ONCOMING_CRUISE_RATIO : CRUISE_RATIO;
  const cruiseRatio = pickNumber(random, min, max);
  return createTrafficVehicle({
    id: simulation.nextRoadUserId,
    kind,
    position,
    distanceM,
    lane,
    laneOffsetM: kind === 'motorbike' ? pickItem(random, MOTORBIKE_OFFSETS_M) : 0,
    cruiseRatio,
    speedKmh: getLawfulSpeed(profile, kind, lane) * cruiseRatio,
  });
}
