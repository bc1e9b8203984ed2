import { getLaneCenter } from '../../road/crossSection';
import { getSectionEnd } from '../../road/placement';
import { toMps } from '../../road/units';
import { getEmergencySpeed } from '../kinematics';
import { getLeaderGap } from '../proximity';
import type { Car, Simulation, TrafficVehicle } from '../types';
import { getFront, getRear, moveForward } from '../vehicle';
import { planForward } from './planForward';
import { getOncomingGap, planOncoming } from './planOncoming';
import { removeDistantTraffic, spawnTraffic } from './spawning';
import { updateOncomingPose } from './trafficVehicle';

// Planning is the costly part, so each vehicle plans ten times a second, on its own step.
const PLANNING_INTERVAL_STEPS = 6;
const SPAWN_INTERVAL_STEPS = 15;
const ACCELERATION_KMH_PER_SEC = 10;
const BRAKING_KMH_PER_SEC = 30;
const BRAKE_LIGHT_THRESHOLD_KMH = 0.6;
const BODY_CLEARANCE_M = 0.8;

function planVehicle(simulation: Simulation, vehicle: TrafficVehicle): void {
  if (vehicle.isOncoming) planOncoming(simulation, vehicle);
  else planForward(simulation, vehicle);
  vehicle.isBraking =
    vehicle.targetSpeedKmh === 0 || vehicle.targetSpeedKmh < vehicle.speedKmh - BRAKE_LIGHT_THRESHOLD_KMH;
}

function updateSpeed(vehicle: TrafficVehicle, deltaSec: number): void {
  const freeDistanceM = vehicle.isOncoming
    ? Math.min(getRear(vehicle) - vehicle.stopM, getOncomingGap(vehicle) - BODY_CLEARANCE_M)
    : Math.min(vehicle.stopM - getFront(vehicle), getLeaderGap(vehicle) - BODY_CLEARANCE_M);
  vehicle.speedKmh = Math.min(
    Math.max(vehicle.targetSpeedKmh, vehicle.speedKmh - BRAKING_KMH_PER_SEC * deltaSec),
    vehicle.speedKmh + ACCELERATION_KMH_PER_SEC * deltaSec,
    getEmergencySpeed(freeDistanceM),
  );
}

function moveOncoming(vehicle: TrafficVehicle, deltaSec: number): void {
  vehicle.distanceM -= toMps(vehicle.speedKmh) * deltaSec;
  while (vehicle.distanceM < vehicle.placement.section.startM && vehicle.placement.previous) {
    Object.assign(vehicle, vehicle.placement.previous);
  }
  updateOncomingPose(vehicle);
}

/** After the car's U-turn, the oncoming vehicles that it waited for are ahead of it on its own route. */
function joinUTurn(car: Car, vehicle: TrafficVehicle): void {
  const { section } = car.placement;
  const distanceM = getSectionEnd(section) - (vehicle.distanceM - section.startM);
  const isCommitted = section.junction !== null && getFront(car) > section.junction.lineM;
  const isOnApproach =
    vehicle.placement === car.placement && vehicle.exit !== car.exit && distanceM > car.exit.clearM;
  if (!isCommitted || !isOnApproach) return;
  const lane = -1 - vehicle.lane;
  const changes = {
    isOncoming: false,
    exit: car.exit,
    distanceM,
    lane,
    lateralM: getLaneCenter(lane),
    stopM: Infinity,
    leader: null,
    script: null,
  };
  Object.assign(vehicle, changes satisfies Partial<TrafficVehicle>);
}

export function updateTraffic(simulation: Simulation, deltaSec: number): void {
  const { car, stepCount } = simulation;
  if (stepCount % SPAWN_INTERVAL_STEPS === 0) {
    removeDistantTraffic(simulation);
    spawnTraffic(simulation);
  }
  for (const vehicle of simulation.vehicles) {
    if (vehicle.isOncoming && car.exit.direction === 'uturn') joinUTurn(car, vehicle);
    if ((stepCount + vehicle.id) % PLANNING_INTERVAL_STEPS === 0) planVehicle(simulation, vehicle);
    updateSpeed(vehicle, deltaSec);
    if (vehicle.isOncoming) moveOncoming(vehicle, deltaSec);
    else moveForward(vehicle, deltaSec);
  }
}
