import { getLaneCenter, LANE_WIDTH_M } from '../road/crossSection';
import { composePose, getPathPose, ORIGIN } from '../road/geometry';
import { getNextPlacement, getSectionEnd, type RoutePosition } from '../road/placement';
import type { VehicleKind } from '../road/types';
import { toMps } from '../road/units';
import { DIMENSIONS } from './dimensions';
import type { Car, Side, Vehicle } from './types';

// A critically damped spring at this frequency crosses one lane in about 1.3 s.
const LANE_CHANGE_FREQUENCY = 3.6;
const LANE_CENTER_TOLERANCE_M = 0.2;
// Bounds the steering angle of a lane change at walking pace.
const MIN_STEERING_SPEED_MPS = 14;

interface VehicleOptions extends RoutePosition {
  id: number;
  kind: VehicleKind;
  distanceM: number;
  lane: number;
  speedKmh: number;
}

/** The vehicle has no pose until `updatePose`. */
export function createVehicle(options: VehicleOptions): Vehicle {
  return {
    ...options,
    halfLengthM: DIMENSIONS[options.kind].lengthM / 2,
    lateralM: getLaneCenter(options.lane),
    lateralSpeedMps: 0,
    pose: ORIGIN,
    previousPose: ORIGIN,
    isBraking: false,
    indicator: null,
    leader: null,
  };
}

/** Returns the route distance of the end that is further along the route: the front, unless it is oncoming. */
export function getFront(vehicle: Vehicle): number {
  return vehicle.distanceM + vehicle.halfLengthM;
}

export function getRear(vehicle: Vehicle): number {
  return vehicle.distanceM - vehicle.halfLengthM;
}

/** Returns the lane that the middle of `vehicle` is in, which trails `vehicle.lane` during a change. */
export function getOccupiedLane(vehicle: Vehicle): number {
  return Math.floor(vehicle.lateralM / LANE_WIDTH_M);
}

/** Returns true on the one step in which the front bumper passes `atM`. */
export function hasJustCrossed(car: Car, atM: number): boolean {
  return car.previousFrontM <= atM && getFront(car) > atM;
}

/** The speedometer's reading, which is also what the rules judge. */
export function getDisplayedSpeed(car: Car): number {
  return Math.round(car.speedKmh);
}

export function getLaneChangeSide(vehicle: Vehicle): Side | null {
  const offsetM = getLaneCenter(vehicle.lane) - vehicle.lateralM;
  if (Math.abs(offsetM) < LANE_CENTER_TOLERANCE_M) return null;
  return offsetM < 0 ? 'left' : 'right';
}

export function updatePose(vehicle: Vehicle, yawOffsetRad = 0): void {
  const { placement, exit } = vehicle;
  const offsetM = vehicle.distanceM - placement.section.startM;
  const pose = composePose(
    placement.origin,
    getPathPose(exit.path, offsetM, vehicle.lateralM - exit.pathLateralM),
  );
  pose.yawRad += yawOffsetRad;
  vehicle.previousPose = vehicle.pose === ORIGIN ? pose : vehicle.pose;
  vehicle.pose = pose;
}

function enterNextSections(vehicle: Vehicle): void {
  while (vehicle.distanceM >= getSectionEnd(vehicle.placement.section)) {
    const placement = getNextPlacement(vehicle.placement, vehicle.exit);
    if (!placement) return;
    const { exits, laneShift } = placement.section;
    vehicle.placement = placement;
    vehicle.exit = exits[0];
    vehicle.lane += laneShift;
    vehicle.lateralM += laneShift * LANE_WIDTH_M;
  }
}

export function moveForward(vehicle: Vehicle, deltaSec: number): void {
  const speedMps = toMps(vehicle.speedKmh);
  vehicle.distanceM += speedMps * deltaSec;
  enterNextSections(vehicle);

  const offsetM = getLaneCenter(vehicle.lane) - vehicle.lateralM;
  vehicle.lateralSpeedMps +=
    LANE_CHANGE_FREQUENCY * (LANE_CHANGE_FREQUENCY * offsetM - 2 * vehicle.lateralSpeedMps) * deltaSec;
  vehicle.lateralM += vehicle.lateralSpeedMps * deltaSec;
  updatePose(vehicle, Math.atan2(vehicle.lateralSpeedMps, speedMps + MIN_STEERING_SPEED_MPS));
}
