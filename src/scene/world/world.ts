// Streams the scenery: finds the chunks in view, and builds and records the next ones a step at a time.
import type { SkPicture } from '@shopify/react-native-skia';

import { ORIGIN, type Pose } from '../../road/geometry';
import type { Placement } from '../../road/placement';
import type { Section } from '../../road/sectionTypes';
import { getViewpoint, type Viewpoint } from '../camera';
import type { Frame } from '../frame';
import { collectProps, type DrawItem } from '../props/drawList';
import { advanceBuild, type Chunk, type ChunkContent, finishBuild } from './chunk';
import { type Frustum, getGapToFrustum } from './culling';
import { getNearbyPlacements } from './nearbyPlacements';
import { addPropsInFrustum, collectNearbyProps, type NearbyProp } from './nearbyProps';
import { createSectionScenery, type SectionScenery } from './sectionScenery';
import { GROUND_LAYERS } from './types';

/** How far terrain and props may reach beyond a chunk's own ground. */
const SCENERY_REACH_M = 70;
const TERRAIN_LAYER_COUNT = GROUND_LAYERS.indexOf('terrain') + 1;

/** The search for what is in view is repeated when the camera has moved or turned this far. */
const SEARCH_INTERVAL = { distanceM: 4, yawRad: 0.024 };
/** Widens the view for that search, by enough for its result to hold until the next. */
const SEARCH_MARGIN = { distanceM: 5.7, slope: 0.03 };
/** A chunk within this margin of the view is prepared, so that no frame has to build all of it. */
const PREPARATION_MARGIN = { distanceM: 20, slope: 0.2 };

/** What may be in view of one placement. */
export interface VisiblePart {
  origin: Pose;
  /** The camera in this frame, relative to `origin`. */
  viewpoint: Viewpoint;
  animations: ChunkContent['animations'];
  /** By index in `GROUND_LAYERS`. */
  layers: SkPicture[][];
}

/** It is about to show its first `layerCount` ground layers. */
interface UpcomingChunk {
  chunk: Chunk;
  layerCount: number;
}

export interface World {
  sceneryBySection: WeakMap<Section, SectionScenery>;
  /** How many more chunks this frame may finish. A junction brings many into range at once, deep in the fog. */
  buildBudget: number;
  visibleParts: VisiblePart[];
  /** Null until the frame after a search. */
  upcomingChunks: UpcomingChunk[] | null;
  nearbyProps: NearbyProp[];
  searchPose: Pose;
  /** The `cacheEpoch` of the last search; null while chunks in view are waiting to be built. */
  searchEpoch: symbol | null;
}

export function createWorld(): World {
  return {
    sceneryBySection: new WeakMap(),
    buildBudget: 0,
    visibleParts: [],
    upcomingChunks: null,
    nearbyProps: [],
    searchPose: ORIGIN,
    searchEpoch: null,
  };
}

function getScenery(world: World, placement: Placement, { simulation }: Frame): SectionScenery {
  let scenery = world.sceneryBySection.get(placement.section);
  if (!scenery) {
    scenery = createSectionScenery(placement, simulation);
    world.sceneryBySection.set(placement.section, scenery);
  }
  return scenery;
}

function getContent(world: World, chunk: Chunk): ChunkContent | null {
  if (chunk.content) return chunk.content;
  if (world.buildBudget === 0) {
    world.searchEpoch = null;
    return null;
  }
  world.buildBudget--;
  return finishBuild(chunk);
}

function getVisibleLayerCount(gapM: number): number {
  if (gapM < 0) return GROUND_LAYERS.length;
  return gapM < SCENERY_REACH_M ? TERRAIN_LAYER_COUNT : 0;
}

function createFrustum(
  { view, camera }: Frame,
  { origin }: Placement,
  margin: typeof SEARCH_MARGIN,
): Frustum {
  return {
    viewpoint: getViewpoint(camera, origin),
    slope: view.slope + margin.slope,
    marginM: margin.distanceM,
  };
}

function findUpcomingChunks(world: World, frame: Frame): UpcomingChunk[] {
  const upcomingChunks: UpcomingChunk[] = [];
  for (const placement of getNearbyPlacements(frame.simulation.car, PREPARATION_MARGIN.distanceM)) {
    const frustum = createFrustum(frame, placement, PREPARATION_MARGIN);
    for (const chunk of getScenery(world, placement, frame).chunks) {
      if (chunk.recordedLayerCount >= GROUND_LAYERS.length) continue;
      const layerCount = getVisibleLayerCount(getGapToFrustum(chunk, frustum));
      if (layerCount > chunk.recordedLayerCount) upcomingChunks.push({ chunk, layerCount });
    }
  }
  return upcomingChunks;
}

function searchPlacement(world: World, placement: Placement, frame: Frame): void {
  const { getPicture } = frame.resources;
  const { chunks, signals } = getScenery(world, placement, frame);
  const frustum = createFrustum(frame, placement, SEARCH_MARGIN);
  const part: VisiblePart = {
    origin: placement.origin,
    viewpoint: frustum.viewpoint,
    animations: [],
    layers: GROUND_LAYERS.map(() => []),
  };
  addPropsInFrustum(world.nearbyProps, signals, frustum);
  let isVisible = false;
  for (const chunk of chunks) {
    const gapM = getGapToFrustum(chunk, frustum);
    const layerCount = getVisibleLayerCount(gapM);
    const content = layerCount > 0 && getContent(world, chunk);
    if (!content) continue;
    isVisible = true;
    if (gapM < content.propOverhangM) addPropsInFrustum(world.nearbyProps, content.props, frustum);
    part.animations.push(...content.animations);
    for (let index = 0; index < layerCount; index++) {
      const artwork = content.ground[index];
      if (artwork) part.layers[index].push(getPicture(artwork));
    }
    chunk.recordedLayerCount = Math.max(chunk.recordedLayerCount, layerCount);
  }
  if (isVisible) world.visibleParts.push(part);
}

function isSearchDue({ searchPose, searchEpoch }: World, { camera, cacheEpoch }: Frame): boolean {
  if (searchEpoch !== cacheEpoch) return true;
  const { x, z, yawRad } = searchPose;
  const { pose } = camera;
  return (
    Math.hypot(pose.x - x, pose.z - z) > SEARCH_INTERVAL.distanceM ||
    Math.abs(pose.yawRad - yawRad) > SEARCH_INTERVAL.yawRad
  );
}

/** Runs one build step or records one ground layer. */
function prepareUpcomingChunk(world: World, frame: Frame): void {
  const upcomingChunks = (world.upcomingChunks ??= findUpcomingChunks(world, frame));
  if (upcomingChunks.length === 0) return;
  const { chunk, layerCount } = upcomingChunks[0];
  if (!chunk.content) return advanceBuild(chunk);
  const artwork = chunk.content.ground[chunk.recordedLayerCount++];
  if (artwork) frame.resources.getPicture(artwork);
  if (chunk.recordedLayerCount >= layerCount) upcomingChunks.shift();
}

/** `buildBudget` is the number of chunks that may be finished at once because they are already in view. */
export function updateWorld(world: World, frame: Frame, buildBudget: number): void {
  const { camera, simulation, cacheEpoch } = frame;
  if (!isSearchDue(world, frame)) {
    for (const part of world.visibleParts) part.viewpoint = getViewpoint(camera, part.origin);
    prepareUpcomingChunk(world, frame);
    return;
  }
  world.buildBudget = buildBudget;
  world.searchPose = camera.pose;
  world.searchEpoch = cacheEpoch;
  world.nearbyProps = [];
  world.visibleParts = [];
  world.upcomingChunks = null;
  for (const placement of getNearbyPlacements(simulation.car)) searchPlacement(world, placement, frame);
}

/** Appends the visible scenery and signs to `drawList`. */
export function collectWorld(drawList: DrawItem[], world: World, frame: Frame): void {
  collectNearbyProps(drawList, world.nearbyProps, getViewpoint(frame.camera, world.searchPose), frame);
  for (const { viewpoint, animations } of world.visibleParts) {
    for (let index = 0; index < animations.length; index++) {
      collectProps(drawList, animations[index](frame), viewpoint, frame);
    }
  }
}
