import { LANE_WIDTH_M } from '../../road/crossSection';
import type { TrafficVehicle } from '../types';
import { createVehicle, updatePose } from '../vehicle';

type TrafficVehicleOptions = Parameters<typeof createVehicle>[0] &
  Partial<Pick<TrafficVehicle, 'cruiseRatio' | 'script'>>;

/** An oncoming vehicle follows the median and the road's edge through a taper. */
export function updateOncomingPose(vehicle: TrafficVehicle): void {
  const { startM, lengthM, profile: from, endCrossSection: to } = vehicle.placement.section;
  const ratio = (vehicle.distanceM - startM) / lengthM;
  const medianM = from.medianM + (to.medianM - from.medianM) * ratio;
  const laneCount = from.oncomingLanes + (to.oncomingLanes - from.oncomingLanes) * ratio;
  vehicle.lateralM = -medianM - (Math.min(-vehicle.lane, laneCount) - 0.5) * LANE_WIDTH_M;
  updatePose(vehicle, Math.PI);
}

export function createTrafficVehicle({
  cruiseRatio = 1,
  script = null,
  ...options
}: TrafficVehicleOptions): TrafficVehicle {
  const isOncoming = options.lane < 0;
  const vehicle: TrafficVehicle = {
    ...createVehicle(options),
    isOncoming,
    cruiseRatio,
    script,
    targetSpeedKmh: options.speedKmh,
    stopM: isOncoming ? -Infinity : Infinity,
    servedLineM: null,
  };
  if (isOncoming) updateOncomingPose(vehicle);
  else updatePose(vehicle);
  return vehicle;
}
