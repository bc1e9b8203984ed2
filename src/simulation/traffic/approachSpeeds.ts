import { toMps } from '../../road/units';
import { getApproachSpeed } from '../kinematics';
import type { TrafficVehicle } from '../types';
import { getFront } from '../vehicle';
import { COMFORTABLE_MPS2 } from './following';
import { getLawfulSpeed, PLANNING_RANGE_M } from './lawfulRoute';

// The time until the next route plan, with a margin.
const PLAN_LEAD_SEC = 0.8;

/** Returns the speed from which `vehicle` slows to `speedKmh` by `atM`. */
export function getSpeedBefore(vehicle: TrafficVehicle, atM: number, speedKmh: number): number {
  const distanceM = atM - getFront(vehicle) - toMps(vehicle.speedKmh) * PLAN_LEAD_SEC;
  return getApproachSpeed(distanceM, COMFORTABLE_MPS2, speedKmh);
}

export function getSpeedForNextLimits(vehicle: TrafficVehicle, lane: number): number {
  const horizonM = vehicle.distanceM + PLANNING_RANGE_M;
  const { profile, next } = vehicle.placement.section;
  let speedKmh = Infinity;
  for (let section = next; section && section.startM < horizonM; section = section.next) {
    if (section.profile === profile) continue;
    const maxKmh = getLawfulSpeed(section.profile, vehicle.kind, lane);
    speedKmh = Math.min(speedKmh, getSpeedBefore(vehicle, section.startM, maxKmh));
  }
  return speedKmh;
}
