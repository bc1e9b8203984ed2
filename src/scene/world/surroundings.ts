// What the scenery of one section must keep clear of, in that section's coordinates.
import { getHalfWidth, getLeftEdge, getRightEdge } from '../../road/crossSection';
import { type Arc, composePose, getArcPose, offsetPose, ORIGIN, type Pose } from '../../road/geometry';
import { LINE_TO_MOUTH_M } from '../../road/layout/junction';
import { ROUNDABOUT } from '../../road/layout/junctionShapes';
import type { Placement } from '../../road/placement';
import type { Junction, Section, Strip } from '../../road/sectionTypes';
import type { Side } from '../../simulation/types';
import { getRelativePose } from '../camera';
import { getLandmarkScenery } from '../landmarks';
import { getRouteSpans, type RouteSpan } from './routeSpans';
import { getArcCoordinates, getSideSign, getStripEdge } from './stripGeometry';
import type { Plot } from './types';

const NEIGHBOR_RANGE_M = 90;

/** The ground between two edges that follow an arc. */
interface Zone {
  arc: Arc;
  getEdge(side: Side, alongM: number): number;
}

interface BoundedZone extends Zone {
  /** Of a circle that contains the zone. */
  center: Pose;
  radiusM: number;
}

export interface Surroundings {
  zones: BoundedZone[];
  signPoses: Pose[];
  routeSpans: RouteSpan[];
}

function createStripZone(strip: Strip): Zone {
  return { arc: strip, getEdge: (side, alongM) => getStripEdge(strip, side, alongM) };
}

function createJunctionZones({ profile }: Section, { kind, center, arms }: Junction): Zone[] {
  const zones = arms.map(({ yawRad, mouthRadiusM }): Zone => ({
    arc: { start: { ...center, yawRad }, lengthM: mouthRadiusM, curvature: 0 },
    getEdge: (side) => getSideSign(side) * getHalfWidth(profile),
  }));
  if (kind !== 'roundabout') return zones;
  const radiusM = ROUNDABOUT.outerRadiusM;
  const rim = {
    start: { ...center, x: center.x - radiusM },
    lengthM: 2 * Math.PI * radiusM,
    curvature: 1 / radiusM,
  };
  return [...zones, { arc: rim, getEdge: (side) => (side === 'left' ? 0 : radiusM) }];
}

function createPlotZone(strip: Strip, plot: Plot): Zone {
  const { lengthM = strip.lengthM, leftM = 0, rightM = 0, yawRad = 0 } = plot;
  const middle = composePose(getArcPose(strip, strip.lengthM / 2), { ...ORIGIN, yawRad });
  const shape = { lengthM, curvature: strip.curvature };
  return {
    arc: { ...shape, start: getArcPose({ ...shape, start: middle }, -lengthM / 2) },
    getEdge: (side) => getStripEdge(strip, side, 0) + (side === 'left' ? -leftM : rightM),
  };
}

function getZones(section: Section): Zone[] {
  const { strips, junction } = section;
  const plot = getLandmarkScenery(section)?.plot;
  return [
    ...strips.map(createStripZone),
    ...(junction ? createJunctionZones(section, junction) : []),
    ...(plot ? [createPlotZone(strips[0], plot)] : []),
  ];
}

/** Includes the kerbs beside a junction or a marking, from behind which traffic and pedestrians appear. */
function getSignPoses(section: Section): Pose[] {
  const { signs, markings, junction, profile, startM } = section;
  const mouthPoses = junction ? [offsetPose(ORIGIN, 0, junction.lineM - startM + LINE_TO_MOUTH_M)] : [];
  const kerbPoses = [...mouthPoses, ...markings.map(({ pose }) => pose)].flatMap((pose) => [
    offsetPose(pose, getLeftEdge(profile)),
    offsetPose(pose, getRightEdge(profile)),
  ]);
  return [...signs.map(({ pose }) => pose), ...kerbPoses];
}

function placeZone({ arc: { start, lengthM, curvature }, getEdge }: Zone, origin: Pose): BoundedZone {
  const arc = { start: composePose(origin, start), lengthM, curvature };
  const getReach = (alongM: number) => Math.max(-getEdge('left', alongM), getEdge('right', alongM));
  const radiusM = lengthM / 2 + Math.max(getReach(0), getReach(lengthM));
  return { arc, getEdge, center: getArcPose(arc, lengthM / 2), radiusM };
}

function addSection(surroundings: Surroundings, section: Section, origin: Pose): void {
  for (const zone of getZones(section)) surroundings.zones.push(placeZone(zone, origin));
  for (const pose of getSignPoses(section)) surroundings.signPoses.push(composePose(origin, pose));
}

function addSectionsAhead(surroundings: Surroundings, section: Section, origin: Pose, rangeM: number): void {
  const { next } = section;
  if (!next || rangeM <= 0) return;
  for (const exit of section.exits) {
    // The road after a U-turn replaces the road before it, and is never seen together with it.
    if (exit.direction === 'uturn') continue;
    const nextOrigin = composePose(origin, exit.end);
    addSection(surroundings, next, nextOrigin);
    addSectionsAhead(surroundings, next, nextOrigin, rangeM - next.lengthM);
  }
}

export function getSurroundings(placement: Placement): Surroundings {
  const { section, origin, previous } = placement;
  const surroundings: Surroundings = { zones: [], signPoses: [], routeSpans: getRouteSpans(placement) };
  addSection(surroundings, section, ORIGIN);
  addSectionsAhead(surroundings, section, ORIGIN, NEIGHBOR_RANGE_M);
  if (previous)
    addSection(surroundings, previous.placement.section, getRelativePose(origin, previous.placement.origin));
  return surroundings;
}

function getLateralDistance(zone: Zone, alongM: number, lateralM: number): number {
  return Math.max(0, lateralM - zone.getEdge('right', alongM), zone.getEdge('left', alongM) - lateralM);
}

/** Returns the distance from `pose` to the nearest of `zones`, or 0 inside one. */
export function getZoneDistance(zones: BoundedZone[], pose: Pose): number {
  const { x, z } = pose;
  let minDistanceM = Infinity;
  for (let index = 0; index < zones.length; index++) {
    const zone = zones[index];
    const offsetX = x - zone.center.x;
    const offsetZ = z - zone.center.z;
    const rangeM = zone.radiusM + minDistanceM;
    if (offsetX * offsetX + offsetZ * offsetZ > rangeM * rangeM) continue;
    const { alongM, lateralM } = getArcCoordinates(zone.arc, pose);
    const beyondEndM = Math.max(0, -alongM, alongM - zone.arc.lengthM);
    if (beyondEndM >= minDistanceM) continue;
    minDistanceM = Math.min(minDistanceM, Math.hypot(beyondEndM, getLateralDistance(zone, alongM, lateralM)));
  }
  return minDistanceM;
}

/** Returns the smallest setback of `pose` from any of `strips` that it lies beside. */
export function getSetback(strips: Strip[], pose: Pose): number {
  let minSetbackM = Infinity;
  for (const strip of strips) {
    const { alongM, lateralM } = getArcCoordinates(strip, pose);
    if (alongM < 0 || alongM > strip.lengthM) continue;
    minSetbackM = Math.min(minSetbackM, getLateralDistance(createStripZone(strip), alongM, lateralM));
  }
  return minSetbackM;
}
