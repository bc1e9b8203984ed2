import { getLaneCenter, LANE_WIDTH_M } from '../../road/crossSection';
import type { Pose } from '../../road/geometry';
import { getSectionEnd } from '../../road/placement';
import { DECELERATOR_MPS2 } from '../kinematics';
import { findTrack, getTrackPose } from '../track';
import type { TrafficVehicle } from '../types';
import { createVehicle, getFront, getRear, type VehicleOptions } from '../vehicle';

type TrafficVehicleOptions = VehicleOptions & Partial<Pick<TrafficVehicle, 'cruiseRatio' | 'script'>>;

/** An oncoming vehicle follows the median and the road's edge through a taper, which is the last arc of its section. */
function getOncomingLateral(vehicle: TrafficVehicle): number {
  const { section } = vehicle.placement;
  const { profile: from, endCrossSection: to } = section;
  const taperM = vehicle.exit.path[vehicle.exit.path.length - 1].lengthM;
  const ratio = Math.max(0, 1 - (getSectionEnd(section) - vehicle.distanceM) / taperM);
  const medianM = from.medianM + (to.medianM - from.medianM) * ratio;
  const laneCount = from.oncomingLanes + (to.oncomingLanes - from.oncomingLanes) * ratio;
  const laneOffsetM = vehicle.targetLateralM - getLaneCenter(vehicle.lane);
  return laneOffsetM - medianM - (Math.min(-vehicle.lane, laneCount) - 0.5) * LANE_WIDTH_M;
}

function getOncomingPose({ track, distanceM, lateralM }: TrafficVehicle): Pose {
  const pose = getTrackPose(track, distanceM, lateralM);
  pose.yawRad += Math.PI;
  return pose;
}

export function createTrafficVehicle(options: TrafficVehicleOptions): TrafficVehicle {
  const { lane, speedKmh, cruiseRatio = 1, script = null } = options;
  const isOncoming = lane < 0;
  const vehicle = Object.assign(createVehicle(options), {
    isOncoming,
    cruiseRatio,
    script,
    cruiseSpeedKmh: speedKmh,
    targetSpeedKmh: speedKmh,
    brakingMps2: DECELERATOR_MPS2,
    laneEndM: Infinity,
    pullOverM: Infinity,
    stopM: isOncoming ? -Infinity : Infinity,
    servedLineM: null,
  });
  if (isOncoming) {
    vehicle.lateralM = getOncomingLateral(vehicle);
    vehicle.pose = vehicle.previousPose = getOncomingPose(vehicle);
  }
  return vehicle;
}

export function getStopDistance(vehicle: TrafficVehicle): number {
  return vehicle.isOncoming ? getRear(vehicle) - vehicle.stopM : vehicle.stopM - getFront(vehicle);
}

export function moveOncoming(vehicle: TrafficVehicle, travelM: number): void {
  vehicle.distanceM -= travelM;
  const hasLeftTrack = vehicle.distanceM < vehicle.track.startM;
  if (hasLeftTrack) {
    while (vehicle.distanceM < vehicle.placement.section.startM && vehicle.placement.previous) {
      Object.assign(vehicle, vehicle.placement.previous);
    }
    vehicle.track = findTrack(vehicle, vehicle.distanceM);
  }
  const { profile, endCrossSection } = vehicle.placement.section;
  if (hasLeftTrack || profile !== endCrossSection) vehicle.lateralM = getOncomingLateral(vehicle);
  vehicle.previousPose = vehicle.pose;
  vehicle.pose = getOncomingPose(vehicle);
}
