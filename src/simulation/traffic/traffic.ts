import { toKmh, toMps } from '../../road/units';
import { PEDAL_KMH_PER_SEC } from '../kinematics';
import { getLeaderGap } from '../proximity';
import type { Simulation, TrafficVehicle } from '../types';
import { moveForward } from '../vehicle';
import { needsLaneChange } from './courtesy';
import { planRoute, planSpeed } from './planning';
import { removeDistantTraffic, spawnTraffic } from './spawning';
import { getStopDistance, moveOncoming } from './trafficVehicle';
import { joinUTurn } from './uTurn';

// Each vehicle plans on its own steps, so that no single step carries all the planning.
const INTERVAL_STEPS = { route: 30, speed: 15, spawn: 12, removal: 31, courtesy: 29 };
const BODY_CLEARANCE_M = 0.8;

/** Returns the distance that `vehicle` covers in this step. */
function updateSpeed(vehicle: TrafficVehicle, deltaSec: number): number {
  const { speedKmh, targetSpeedKmh } = vehicle;
  if (speedKmh < targetSpeedKmh) {
    vehicle.speedKmh = Math.min(targetSpeedKmh, speedKmh + PEDAL_KMH_PER_SEC.accelerator * deltaSec);
  } else if (speedKmh > targetSpeedKmh) {
    vehicle.speedKmh = Math.max(targetSpeedKmh, speedKmh - toKmh(vehicle.brakingMps2 * deltaSec));
  }
  const travelM = toMps(vehicle.speedKmh) * deltaSec;
  // Only something that no plan foresees gets this close, such as the car stopping instantly after a collision.
  if (travelM > getStopDistance(vehicle) || travelM > getLeaderGap(vehicle) - BODY_CLEARANCE_M) {
    vehicle.speedKmh = 0;
    return 0;
  }
  return travelM;
}

export function updateTraffic(simulation: Simulation, deltaSec: number): void {
  const { car, stepCount } = simulation;
  if (stepCount % INTERVAL_STEPS.removal === 0) removeDistantTraffic(simulation);
  if (stepCount % INTERVAL_STEPS.spawn === 0) spawnTraffic(simulation);
  if (stepCount % INTERVAL_STEPS.courtesy === 0) car.needsLaneChange = needsLaneChange(simulation);
  const isUTurn = car.exit.direction === 'uturn';
  for (const vehicle of simulation.vehicles) {
    if (isUTurn && vehicle.isOncoming) joinUTurn(simulation, vehicle);
    const phase = stepCount + vehicle.id;
    if (phase % INTERVAL_STEPS.speed === 0) {
      if (phase % INTERVAL_STEPS.route === 0) planRoute(simulation, vehicle);
      planSpeed(simulation, vehicle);
    }
    const travelM = updateSpeed(vehicle, deltaSec);
    if (vehicle.isOncoming) moveOncoming(vehicle, travelM);
    else moveForward(vehicle, travelM, deltaSec);
  }
}
