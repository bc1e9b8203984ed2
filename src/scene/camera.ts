import { getPathPose, offsetPose, type Pose } from '../road/geometry';
import { getInterpolationRatio } from '../simulation/simulation';
import type { Car, Simulation } from '../simulation/types';
import { interpolate, interpolatePose } from './interpolation';
import { FOLLOW_DISTANCE_M } from './viewport';

// The yaw follows the route over distance, not time: a camera that caught up with a car that has stopped
// across the street would stand in the houses.
const YAW_LAG_M = 3.6;
// The yaw must settle exactly, because planes keep their matrices while it is constant.
const SETTLED_YAW_RAD = 5e-4;
// The camera trails a lane change, so that the car visibly moves across the screen.
const LATERAL_LAG_SEC = 0.2;

export interface Camera {
  pose: Pose;
  /** The car's interpolated route distance. */
  distanceM: number;
  lateralLagM: number;
}

function getRouteYaw({ placement, exit }: Car, distanceM: number): number {
  return placement.origin.yawRad + getPathPose(exit.path, distanceM - placement.section.startM).yawRad;
}

function getSmoothingRatio(elapsed: number, lag: number): number {
  return 1 - Math.exp(-Math.max(0, elapsed) / lag);
}

function followYaw(yawRad: number, routeYawRad: number, travelM: number): number {
  if (Math.abs(routeYawRad - yawRad) < SETTLED_YAW_RAD) return routeYawRad;
  return interpolate(yawRad, routeYawRad, getSmoothingRatio(travelM, YAW_LAG_M));
}

export function createCamera({ car }: Simulation): Camera {
  return { pose: offsetPose(car.pose, 0, -FOLLOW_DISTANCE_M), distanceM: car.distanceM, lateralLagM: 0 };
}

/** Returns the camera `deltaSec` after `camera`. */
export function followCar(camera: Camera, simulation: Simulation, deltaSec: number): Camera {
  const { car } = simulation;
  const { x, z } = interpolatePose(car, getInterpolationRatio(simulation));
  const distanceM = car.distanceM - Math.hypot(car.pose.x - x, car.pose.z - z);
  const yawRad = followYaw(camera.pose.yawRad, getRouteYaw(car, distanceM), distanceM - camera.distanceM);
  const lateralLagM = interpolate(
    camera.lateralLagM,
    car.lateralSpeedMps * LATERAL_LAG_SEC,
    getSmoothingRatio(deltaSec, LATERAL_LAG_SEC),
  );
  return { pose: offsetPose({ x, z, yawRad }, -lateralLagM, -FOLLOW_DISTANCE_M), distanceM, lateralLagM };
}

/** The camera's pose in some frame of reference, with the sine and cosine of its yaw. */
export interface Viewpoint extends Pose {
  sin: number;
  cos: number;
}

/** The inverse of `composePose`: converts `pose` into the frame whose origin is `origin`. */
export function getRelativePose(origin: Pose, pose: Pose): Pose {
  const sin = Math.sin(origin.yawRad);
  const cos = Math.cos(origin.yawRad);
  const x = pose.x - origin.x;
  const z = pose.z - origin.z;
  return { x: x * cos - z * sin, z: x * sin + z * cos, yawRad: pose.yawRad - origin.yawRad };
}

export function getViewpoint(camera: Camera, origin: Pose): Viewpoint {
  const { x, z, yawRad } = getRelativePose(origin, camera.pose);
  return { x, z, yawRad, sin: Math.sin(yawRad), cos: Math.cos(yawRad) };
}
