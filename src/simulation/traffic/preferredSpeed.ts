// Traffic is slow far ahead, nearly as fast as the limit just ahead, and slow again alongside. A vehicle therefore
// spends most of its life where the player sees it well, and little of it blocking a lane change.
import clamp from 'lodash/clamp';

import { toMps } from '../../road/units';
import type { Car, Simulation, TrafficVehicle } from '../types';
import { getFront, getRear } from '../vehicle';
import { getLawfulSpeed, isBeforeSingleLane } from './lawfulRoute';
import { isHeavy } from './trafficMix';

const ALONGSIDE_M = 6;
/** Driving times at the limit, ahead of the car. */
const NEAR_SEC = 1.5;
const FAR_SEC = 4.5;
const SIDE_ROAD_ENTRY_M = 40;
const MERGING_GAP = { minGapM: 6, closingSec: 2 };
const SPEED_RATIO = { alongside: 0.75, near: 1, far: 0.3, beforeSingleLane: 0.5 };

function getSpeedRatio({ car, checks }: Simulation, vehicle: TrafficVehicle, maxKmh: number): number {
  const { alongside, near, far, beforeSingleLane } = SPEED_RATIO;
  const aheadM = vehicle.distanceM - car.distanceM;
  const aheadSec = aheadM / toMps(Math.max(maxKmh, car.speedKmh));
  const farShare = clamp((aheadSec - NEAR_SEC) / (FAR_SEC - NEAR_SEC), 0, 1);
  // A heavy vehicle that stayed just ahead would hide signs.
  const isObstructing = aheadM < ALONGSIDE_M || car.needsLaneChange || isHeavy(vehicle.kind);
  return Math.min(
    near + (far - near) * farShare,
    isObstructing ? alongside : near,
    isBeforeSingleLane(vehicle, checks) ? beforeSingleLane : near,
  );
}

/** A nearer vehicle that sped up would only stay beside the car for longer. */
function hasRoomBehind(car: Car, vehicle: TrafficVehicle): boolean {
  const closingMps = toMps(Math.max(0, car.speedKmh - vehicle.speedKmh));
  return getRear(vehicle) - getFront(car) > MERGING_GAP.minGapM + closingMps * MERGING_GAP.closingSec;
}

/** The rest of a crossing column follows at a fixed speed, so the mouth of its road must stay free. */
function isEnteringSideRoad({ exit, distanceM }: TrafficVehicle): boolean {
  const beyondMouthM = distanceM - exit.clearM;
  return exit.direction !== 'straight' && beyondMouthM >= 0 && beyondMouthM < SIDE_ROAD_ENTRY_M;
}

export function getPreferredSpeed(simulation: Simulation, vehicle: TrafficVehicle): number {
  const { car } = simulation;
  const { profile } = vehicle.placement.section;
  const maxKmh = getLawfulSpeed(profile, vehicle.kind, vehicle.lane);
  // Traffic holds the limit in front of the player, and where the player is about to be.
  const opensGap = car.needsLaneChange && hasRoomBehind(car, vehicle);
  if (profile.lanes === 1 || vehicle.lane === car.lane || opensGap || isEnteringSideRoad(vehicle))
    return maxKmh;
  const cruiseKmh = maxKmh * vehicle.cruiseRatio * getSpeedRatio(simulation, vehicle, maxKmh);
  return Math.min(maxKmh, Math.max(cruiseKmh, profile.limit.minKmh ?? 0));
}
