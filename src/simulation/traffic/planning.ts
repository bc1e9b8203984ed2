// Planning is the costly part of traffic, so a vehicle plans its route less often than its speed.
import type { ScriptedVehicle } from '../../road/types';
import type { Car, Simulation, TrafficVehicle } from '../types';
import { VIEW_DISTANCE_M } from '../view';
import { getLawfulSpeed } from './lawfulRoute';
import { planForwardRoute } from './planForwardRoute';
import { planForwardSpeed } from './planForwardSpeed';
import { planOncomingRoute, planOncomingSpeed } from './planOncoming';

const BRAKE_LIGHT_THRESHOLD_KMH = 0.5;

function followScript(car: Car, vehicle: TrafficVehicle, script: ScriptedVehicle): void {
  const isWaiting = vehicle.cruiseSpeedKmh === 0;
  if (isWaiting && vehicle.distanceM - car.distanceM > script.triggerGapM) return;
  const lawfulKmh = getLawfulSpeed(vehicle.placement.section.profile, vehicle.kind, vehicle.lane);
  vehicle.cruiseSpeedKmh = Math.min(script.speedKmh, lawfulKmh);
  if (isWaiting && script.triggerGapM > VIEW_DISTANCE_M) vehicle.speedKmh = vehicle.cruiseSpeedKmh;
  if (vehicle.distanceM >= (script.releaseM ?? Infinity)) vehicle.script = null;
}

/** Chooses the lane, the exit and the cruising speed. A scripted vehicle keeps those of its script. */
export function planRoute(simulation: Simulation, vehicle: TrafficVehicle): void {
  if (vehicle.script) return;
  if (vehicle.isOncoming) planOncomingRoute(vehicle);
  else planForwardRoute(simulation, vehicle);
}

/** Reacts to lines, signals and other vehicles. */
export function planSpeed(simulation: Simulation, vehicle: TrafficVehicle): void {
  if (vehicle.script) followScript(simulation.car, vehicle, vehicle.script);
  if (vehicle.isOncoming) planOncomingSpeed(simulation, vehicle);
  else planForwardSpeed(simulation, vehicle);
  vehicle.isBraking =
    vehicle.targetSpeedKmh === 0 || vehicle.targetSpeedKmh < vehicle.speedKmh - BRAKE_LIGHT_THRESHOLD_KMH;
}
