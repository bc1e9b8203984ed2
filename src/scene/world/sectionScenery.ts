// Divides a section into chunks, and says who decorates each.
import times from 'lodash/times';

import { createRandom, createSeed } from '../../content/random';
import { getAxisOffset, getHalfWidth } from '../../road/crossSection';
import { getArcPose } from '../../road/geometry';
import type { Placement } from '../../road/placement';
import type { Junction, Section, Strip } from '../../road/sectionTypes';
import type { Simulation } from '../../simulation/types';
import { addDeadEndBarriers, getDeadEndEdges } from '../carriageway/deadEnd';
import { paintEdge } from '../carriageway/edges';
import { addFinishGate } from '../carriageway/finishGate';
import { decorateJunction, getJunctionEdges } from '../carriageway/junction';
import { paintLaneLines } from '../carriageway/laneLines';
import { paintMarking } from '../carriageway/markings';
import { addRoadworks } from '../carriageway/roadworks';
import { paintSurface } from '../carriageway/surface';
import { getLandmarkScenery } from '../landmarks';
import type { Prop } from '../props/prop';
import { SETTING_SCENERY } from '../settings';
import { createSignProps } from '../signs/signProps';
import { createTrafficLightProps } from '../signs/trafficLight';
import { type BuildSteps, type Chunk, type ChunkPlan, createChunk } from './chunk';
import { type Course, createArcCourse } from './course';
import { createRoadside, createStretch } from './stretch';
import { SIDES } from './stripGeometry';
import { getSurroundings } from './surroundings';
import type { Roadside, Site, Stretch } from './types';

const MAX_STRETCH_M = 18;

// Shadows, pools of light and the outside of a bend reach this far beyond the ends of a chunk.
const OVERHANG_M = 9;
const VERGE_REACH_M = 16;
const TERRAIN_REACH_M = 85;
const JUNCTION_MARKING_REACH_M = 40;
const LANDMARK_EXTENT = { halfLengthM: 40, halfWidthM: 130 };

export interface SectionScenery {
  chunks: Chunk[];
  /** Signs and traffic lights. */
  signals: Prop[];
}

function* decorateRoadside(roadside: Roadside): BuildSteps {
  const setting = SETTING_SCENERY[roadside.section.profile.setting];
  paintEdge(roadside, setting);
  setting.decorateRoadside(roadside);
  yield;
}

/** Decorates an edge of the asphalt that belongs to no stretch. The roadside is on its right. */
function* decorateEdge(site: Site, edge: Course): BuildSteps {
  const priorStrips = site.section.strips;
  yield* decorateRoadside(createRoadside(site, edge, { side: 'right', stretch: null, priorStrips }));
}

function* decorateStretch(stretch: Stretch): BuildSteps {
  const setting = SETTING_SCENERY[stretch.section.profile.setting];
  const landmark = getLandmarkScenery(stretch.section);
  const settingSides = SIDES.filter((side) => !landmark?.replacedSides?.includes(side));
  paintSurface(stretch);
  paintLaneLines(stretch, { hasEdgeLines: setting.kerb.length === 0 });
  addRoadworks(stretch);
  yield;
  for (const side of settingSides) yield* decorateRoadside(stretch.roadsides[side]);
  if (settingSides.length > 0) setting.decorateStretch?.(stretch);
  landmark?.decorateStretch?.(stretch);
}

function planStrip(strip: Strip): ChunkPlan[] {
  const stretchCount = Math.ceil(strip.lengthM / MAX_STRETCH_M);
  const lengthM = strip.lengthM / stretchCount;
  return times(stretchCount, (index) => ({
    center: getArcPose(strip, (index + 0.5) * lengthM, getAxisOffset(strip.to)),
    halfLengthM: lengthM / 2 + OVERHANG_M,
    halfWidthM: getHalfWidth(strip.to) + VERGE_REACH_M,
    decorate: (site) =>
      decorateStretch(createStretch(site, { strip, index, startM: index * lengthM, lengthM })),
  }));
}

function planJunction(section: Section, junction: Junction): ChunkPlan {
  const radiusM = junction.arms[0]?.mouthRadiusM ?? 0;
  return {
    center: junction.center,
    halfLengthM: radiusM + JUNCTION_MARKING_REACH_M,
    halfWidthM: radiusM + VERGE_REACH_M,
    *decorate(site) {
      const edges = getJunctionEdges(section, junction).map(createArcCourse);
      const hasEdgeLines = SETTING_SCENERY[section.profile.setting].kerb.length === 0;
      decorateJunction(site, junction, { edges, hasEdgeLines });
      for (const edge of edges) yield* decorateEdge(site, edge);
    },
  };
}

function planDeadEnd(strip: Strip): ChunkPlan {
  return {
    center: getArcPose(strip, strip.lengthM, getAxisOffset(strip.to)),
    halfLengthM: TERRAIN_REACH_M,
    halfWidthM: getHalfWidth(strip.to) + VERGE_REACH_M,
    *decorate(site) {
      addDeadEndBarriers(site, strip);
      for (const edge of getDeadEndEdges(strip)) yield* decorateEdge(site, createArcCourse(edge));
    },
  };
}

function planMarkings({ markings, profile }: Section): ChunkPlan[] {
  return markings.map((marking) => ({
    center: marking.pose,
    halfLengthM: OVERHANG_M,
    halfWidthM: 2 * getHalfWidth(profile),
    *decorate(site) {
      paintMarking(site, marking);
      if (marking.kind === 'finishLine') addFinishGate(site, marking.pose);
    },
  }));
}

function planLandmark(section: Section): ChunkPlan[] {
  const decorateSite = getLandmarkScenery(section)?.decorateSite;
  if (!decorateSite) return [];
  const [strip] = section.strips;
  const startM = strip.lengthM / 2;
  return [
    {
      ...LANDMARK_EXTENT,
      center: getArcPose(strip, startM),
      *decorate(site) {
        decorateSite(createStretch(site, { strip, index: 0, startM, lengthM: 0 }));
      },
    },
  ];
}

/** The result serves every placement of the section. */
export function createSectionScenery(placement: Placement, { road, seed }: Simulation): SectionScenery {
  const { section } = placement;
  const { junction } = section;
  const context = { section, isNight: road.isNight, runSeed: seed, surroundings: getSurroundings(placement) };
  const random = createRandom(seed + section.startM);
  const plans = [
    ...section.strips.flatMap(planStrip),
    ...(junction ? [planJunction(section, junction)] : []),
    ...section.strips.filter(({ isDeadEnd }) => isDeadEnd).map(planDeadEnd),
    ...planMarkings(section),
    ...planLandmark(section),
  ];
  const signals = section.signs.flatMap((mount) => createSignProps(placement, mount));
  if (junction?.hasTrafficLight) signals.push(...createTrafficLightProps(section, junction));
  return { signals, chunks: plans.map((plan) => createChunk(context, createSeed(random), plan)) };
}
