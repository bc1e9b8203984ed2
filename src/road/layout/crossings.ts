import times from 'lodash/times';

import { pickItem } from '../../content/random';
import { getAxisOffset, getLaneCenter, getLeftEdge, getRightEdge } from '../crossSection';
import { createPath, createStraight, getPathLength, offsetPose, type Pose } from '../geometry';
import type { Crossing, VehicleKind } from '../types';
import { type JunctionSection, LINE_TO_MOUTH_M } from './junction';
import type { Turn } from './junctionApproach';
import { createRoundaboutShape } from './junctionShapes';
import { getSectionAt, type Layout } from './layout';

const VEHICLE_COLUMN = { leadM: 22, spacingM: 12, speedKmh: 28 };
const VEHICLE_KINDS: VehicleKind[] = ['car', 'car', 'motorbike'];
const PEDESTRIANS = { kerbDistanceM: 1.6, lineDistanceM: 5, spacingM: 0.8, speedKmh: 4.6 };
const TRAIN = { leadM: 110, lineDistanceM: 9, boomClearanceM: 4.5, spacingM: 15, speedKmh: 60 };
const OBSTACLE_CLEARANCE_M = 2.5;
// The entry curve meets the circulating lane this far beyond the middle of a straight passage.
const ROUNDABOUT_MERGE_OFFSET_M = 4;

function getHeading(fromSide: Turn): number {
  return fromSide === 'left' ? Math.PI / 2 : -Math.PI / 2;
}

function getConflictDistances(layout: Layout, start: Pose): number[] {
  return times(layout.profile.lanes, (lane) => Math.abs(getLaneCenter(lane) - start.x));
}

/**
 * Adds vehicles that drive through `section` from one side arm to the other; both must be at right angles.
 * At a roundabout they come from the left.
 */
export function addCrossTraffic(
  layout: Layout,
  { junction, exits }: JunctionSection,
  { fromSide, vehicleCount }: { fromSide: Turn; vehicleCount: number },
): void {
  const { leadM, spacingM, speedKmh } = VEHICLE_COLUMN;
  const { mouthRadiusM } = junction.arms[0];
  const kerbLaneOffsetM = getLaneCenter(layout.profile.lanes - 1) - getAxisOffset(layout.profile);
  const start = offsetPose(
    { ...junction.center, yawRad: getHeading(fromSide) },
    kerbLaneOffsetM,
    -leadM - mouthRadiusM,
  );
  const isRoundabout = junction.kind === 'roundabout';
  const passage = isRoundabout
    ? createRoundaboutShape().createPassage(0, 0)
    : [createStraight(2 * mouthRadiusM)];
  layout.crossings.push({
    lineM: junction.lineM,
    obstacleM: junction.lineM + LINE_TO_MOUTH_M + OBSTACLE_CLEARANCE_M,
    clearM: Math.max(...exits.map((exit) => exit.clearM)),
    path: createPath(start, [createStraight(leadM), ...passage]),
    conflictDistancesM: isRoundabout
      ? [leadM + getPathLength(passage) / 2 + ROUNDABOUT_MERGE_OFFSET_M]
      : getConflictDistances(layout, start),
    conflictingExits: fromSide === 'left' ? ['straight', 'left', 'right'] : ['straight', 'left'],
    members: times(vehicleCount, () => pickItem(layout.random, VEHICLE_KINDS)),
    spacingM,
    speedKmh,
    joinedExit: fromSide === 'left' ? 'right' : 'left',
  });
}

/** Returns the geometry of a crossing from right to left over a straight section at `atM`. */
function crossStraightRoad(
  layout: Layout,
  atM: number,
  { leadM, runOutM, lineDistanceM }: { leadM: number; runOutM: number; lineDistanceM: number },
): Omit<Crossing, 'members' | 'spacingM' | 'speedKmh'> {
  const start = {
    x: getRightEdge(layout.profile) + leadM,
    z: atM - getSectionAt(layout, atM).startM,
    yawRad: getHeading('right'),
  };
  return {
    lineM: atM - lineDistanceM,
    obstacleM: atM - OBSTACLE_CLEARANCE_M,
    clearM: atM + lineDistanceM,
    path: createPath(start, [createStraight(start.x - getLeftEdge(layout.profile) + runOutM)]),
    conflictDistancesM: getConflictDistances(layout, start),
    conflictingExits: ['straight'],
  };
}

/** Adds pedestrians who cross at `atM`, and returns the line at which vehicles wait for them. */
export function addPedestrians(layout: Layout, atM: number): number {
  const { kerbDistanceM, lineDistanceM, spacingM, speedKmh } = PEDESTRIANS;
  const geometry = crossStraightRoad(layout, atM, {
    leadM: kerbDistanceM,
    runOutM: 2 * kerbDistanceM,
    lineDistanceM,
  });
  layout.crossings.push({
    ...geometry,
    members: ['pedestrian', 'pedestrian', 'pedestrian'],
    spacingM,
    speedKmh,
  });
  return geometry.lineM;
}

/** Adds a train that crosses at `atM`, and returns the line at which vehicles wait for it. */
export function addTrain(layout: Layout, atM: number): number {
  const { leadM, lineDistanceM, boomClearanceM, spacingM, speedKmh } = TRAIN;
  const geometry = crossStraightRoad(layout, atM, { leadM, runOutM: 2 * leadM, lineDistanceM });
  layout.crossings.push({
    ...geometry,
    obstacleM: atM - boomClearanceM,
    members: ['locomotive', 'carriage', 'carriage', 'carriage', 'carriage'],
    spacingM,
    speedKmh,
  });
  return geometry.lineM;
}
