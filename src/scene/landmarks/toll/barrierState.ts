import { LANE_WIDTH_M } from '../../../road/crossSection';
import { toMps } from '../../../road/units';
import type { Vehicle } from '../../../simulation/types';
import { getRampRatio } from '../../interpolation';

/** A barrier is open `gapM` plus `leadSec` of travel before a vehicle's front, after rising over `travelM`. */
const OPENING = { gapM: 2, leadSec: 0.4, travelM: 7 };
const CLOSING = { gapM: 1, travelM: 6 };

interface TollBarrier {
  /** A route distance. */
  atM: number;
  /** The middle of its lane, which is negative for oncoming traffic. */
  lateralM: number;
}

type PassingVehicle = Pick<Vehicle, 'distanceM' | 'lateralM' | 'halfLengthM' | 'speedKmh'>;

function getRequiredRatio({ atM, lateralM }: TollBarrier, vehicle: PassingVehicle): number {
  const laneRatio = getRampRatio(
    Math.abs(vehicle.lateralM - lateralM),
    0.75 * LANE_WIDTH_M,
    LANE_WIDTH_M / 2,
  );
  const aheadM = Math.sign(lateralM) * (atM - vehicle.distanceM);
  const openM = OPENING.gapM + OPENING.leadSec * toMps(vehicle.speedKmh);
  return Math.min(
    laneRatio,
    getRampRatio(aheadM - vehicle.halfLengthM, openM + OPENING.travelM, openM),
    getRampRatio(-aheadM - vehicle.halfLengthM, CLOSING.gapM + CLOSING.travelM, CLOSING.gapM),
  );
}

export function getBarrierOpenRatio(barrier: TollBarrier, vehicles: PassingVehicle[]): number {
  return vehicles.reduce((ratio, vehicle) => Math.max(ratio, getRequiredRatio(barrier, vehicle)), 0);
}
