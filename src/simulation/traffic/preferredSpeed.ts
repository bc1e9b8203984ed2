// Traffic is slow far ahead, nearly as fast as the limit just ahead, and slow again alongside. A vehicle therefore
// spends most of its life where the player sees it well, and little of it blocking a lane change.
import clamp from 'lodash/clamp';

import { toMps } from '../../road/units';
import type { Car, TrafficVehicle } from '../types';
import { getLawfulSpeed, isBeforeSingleLane } from './lawfulRoute';
import { isHeavy } from './trafficMix';

const ALONGSIDE_M = 6;
/** Driving times at the limit, ahead of the car. */
const NEAR_SEC = 1.5;
const FAR_SEC = 4.5;
const SPEED_RATIO = { alongside: 0.75, near: 1, far: 0.3, beforeSingleLane: 0.5 };

function getSpeedRatio(vehicle: TrafficVehicle, aheadM: number, speedKmh: number): number {
  const { alongside, near, far, beforeSingleLane } = SPEED_RATIO;
  const farShare = clamp((aheadM / toMps(speedKmh) - NEAR_SEC) / (FAR_SEC - NEAR_SEC), 0, 1);
  return Math.min(
    near + (far - near) * farShare,
    // A heavy vehicle that stayed just ahead would hide signs.
    aheadM < ALONGSIDE_M || isHeavy(vehicle.kind) ? alongside : near,
    isBeforeSingleLane(vehicle) ? beforeSingleLane : near,
  );
}

export function getPreferredSpeed(car: Car, vehicle: TrafficVehicle): number {
  const { profile } = vehicle.placement.section;
  const maxKmh = getLawfulSpeed(profile, vehicle.kind, vehicle.lane);
  // Traffic never dawdles in front of the player.
  if (profile.lanes === 1 || vehicle.lane === car.lane) return maxKmh;
  const ratio = getSpeedRatio(vehicle, vehicle.distanceM - car.distanceM, Math.max(maxKmh, car.speedKmh));
  return Math.min(maxKmh, Math.max(maxKmh * vehicle.cruiseRatio * ratio, profile.limit.minKmh ?? 0));
}
