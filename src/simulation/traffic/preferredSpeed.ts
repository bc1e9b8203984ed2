// Traffic is slow far ahead, nearly as fast as the limit just ahead, and slow again alongside. A vehicle therefore
// spends most of its life where the player sees it well, and little of it blocking a lane change.
import clamp from 'lodash/clamp';

import { toMps } from '../../road/units';
import type { Simulation, TrafficVehicle } from '../types';
import { getLawfulSpeed, isBeforeSingleLane } from './lawfulRoute';
import { isHeavy } from './trafficMix';

const ALONGSIDE_M = 6;
/** Driving times at the limit, ahead of the car. */
const NEAR_SEC = 1.5;
const FAR_SEC = 4.5;
const SPEED_RATIO = { alongside: 0.75, near: 1, far: 0.3, beforeSingleLane: 0.5 };

function getSpeedRatio(
  { checks }: Simulation,
  vehicle: TrafficVehicle,
  aheadM: number,
  aheadSec: number,
): number {
  const { alongside, near, far, beforeSingleLane } = SPEED_RATIO;
  const farShare = clamp((aheadSec - NEAR_SEC) / (FAR_SEC - NEAR_SEC), 0, 1);
  return Math.min(
    near + (far - near) * farShare,
    // A heavy vehicle that stayed just ahead would hide signs.
    aheadM < ALONGSIDE_M || isHeavy(vehicle.kind) ? alongside : near,
    isBeforeSingleLane(vehicle, checks) ? beforeSingleLane : near,
  );
}

export function getPreferredSpeed(simulation: Simulation, vehicle: TrafficVehicle): number {
  const { car } = simulation;
  const { profile } = vehicle.placement.section;
  const maxKmh = getLawfulSpeed(profile, vehicle.kind, vehicle.lane);
  const aheadM = vehicle.distanceM - car.distanceM;
  const aheadSec = aheadM / toMps(Math.max(maxKmh, car.speedKmh));
  // Traffic never dawdles in front of the player, nor where the player is about to be.
  const opensGap = car.needsLaneChange && aheadM > 0;
  if (profile.lanes === 1 || vehicle.lane === car.lane || opensGap) return maxKmh;
  const cruiseKmh = maxKmh * vehicle.cruiseRatio * getSpeedRatio(simulation, vehicle, aheadM, aheadSec);
  return Math.min(maxKmh, Math.max(cruiseKmh, profile.limit.minKmh ?? 0));
}
