import { getLaneCenter, LANE_WIDTH_M } from '../road/crossSection';
import { getNextPlacement, getSectionEnd, type RoutePosition } from '../road/placement';
import type { SectionExit } from '../road/sectionTypes';
import type { VehicleKind } from '../road/types';
import { toMps } from '../road/units';
import { DIMENSIONS } from './dimensions';
import { findTrack, getTrackPose } from './track';
import type { Car, Side, Vehicle } from './types';

export const LANE_CHANGE_SEC = 1.3;

// A critically damped spring at this frequency crosses one lane in `LANE_CHANGE_SEC`.
const LANE_CHANGE_FREQUENCY = 3.6;
const LANE_CENTER_TOLERANCE_M = 0.2;
const SETTLED_TOLERANCE_M = 0.002;
// Bounds the steering angle of a lane change at walking pace.
const MIN_STEERING_SPEED_MPS = 14;

export interface VehicleOptions {
  id: number;
  kind: VehicleKind;
  position: RoutePosition;
  distanceM: number;
  lane: number;
  laneOffsetM?: number;
  speedKmh: number;
}

export function createVehicle(options: VehicleOptions): Vehicle {
  const { id, kind, position, distanceM, lane, laneOffsetM = 0, speedKmh } = options;
  const lateralM = getLaneCenter(lane) + laneOffsetM;
  const track = findTrack(position, distanceM);
  const pose = getTrackPose(track, distanceM, lateralM);
  return {
    id,
    kind,
    pose,
    previousPose: pose,
    speedKmh,
    isBraking: false,
    indicator: null,
    placement: position.placement,
    exit: position.exit,
    track,
    distanceM,
    halfLengthM: DIMENSIONS[kind].lengthM / 2,
    halfWidthM: DIMENSIONS[kind].widthM / 2,
    lane,
    lateralM,
    targetLateralM: lateralM,
    lateralSpeedMps: 0,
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
  const offsetM = vehicle.targetLateralM - vehicle.lateralM;
  if (Math.abs(offsetM) < LANE_CENTER_TOLERANCE_M) return null;
  return offsetM < 0 ? 'left' : 'right';
}

export function setLane(vehicle: Vehicle, lane: number): void {
  vehicle.targetLateralM += (lane - vehicle.lane) * LANE_WIDTH_M;
  vehicle.lane = lane;
}

export function setExit(vehicle: Vehicle, exit: SectionExit): void {
  if (vehicle.exit === exit) return;
  vehicle.exit = exit;
  vehicle.track = findTrack(vehicle, vehicle.distanceM);
}

function enterNextTrack(vehicle: Vehicle): void {
  while (vehicle.distanceM >= getSectionEnd(vehicle.placement.section)) {
    const placement = getNextPlacement(vehicle.placement, vehicle.exit);
    if (!placement) break;
    const { exits, laneShift } = placement.section;
    vehicle.placement = placement;
    vehicle.exit = exits[0];
    vehicle.lateralM += laneShift * LANE_WIDTH_M;
    setLane(vehicle, vehicle.lane + laneShift);
  }
  vehicle.track = findTrack(vehicle, vehicle.distanceM);
}

/** Moves `vehicle` towards its lane, and returns its angle to the road. */
function moveSideways(vehicle: Vehicle, deltaSec: number): number {
  const offsetM = vehicle.targetLateralM - vehicle.lateralM;
  if (Math.abs(offsetM) < SETTLED_TOLERANCE_M) {
    vehicle.lateralM = vehicle.targetLateralM;
    vehicle.lateralSpeedMps = 0;
    return 0;
  }
  vehicle.lateralSpeedMps +=
    LANE_CHANGE_FREQUENCY * (LANE_CHANGE_FREQUENCY * offsetM - 2 * vehicle.lateralSpeedMps) * deltaSec;
  vehicle.lateralM += vehicle.lateralSpeedMps * deltaSec;
  return Math.atan2(vehicle.lateralSpeedMps, toMps(vehicle.speedKmh) + MIN_STEERING_SPEED_MPS);
}

export function moveForward(vehicle: Vehicle, travelM: number, deltaSec: number): void {
  vehicle.distanceM += travelM;
  if (vehicle.distanceM >= vehicle.track.endM) enterNextTrack(vehicle);
  const steeringRad = vehicle.lateralM === vehicle.targetLateralM ? 0 : moveSideways(vehicle, deltaSec);
  const pose = getTrackPose(vehicle.track, vehicle.distanceM, vehicle.lateralM);
  pose.yawRad += steeringRad;
  vehicle.previousPose = vehicle.pose;
  vehicle.pose = pose;
}
