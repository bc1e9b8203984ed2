// Streams the scenery: finds the chunks in view, builds the new ones, and draws their ground.
import type { Pose } from '../../road/geometry';
import type { Placement } from '../../road/placement';
import type { Section } from '../../road/sectionTypes';
import { getViewpoint, type Viewpoint } from '../camera';
import type { Frame } from '../frame';
import { type Artwork, PICTURE_OFFSET_M } from '../graphics/resources';
import { collectProps, type DrawItem, EDGE_MARGIN_RATIO, type Prop } from '../props/prop';
import { CAMERA_HEIGHT_M, FAR_DEPTH_M, FOCAL_LENGTH } from '../viewport';
import { type Chunk, type ChunkContent, getPropOverhang } from './chunk';
import { getNearbyPlacements } from './nearbyPlacements';
import { createSectionScenery, type SectionScenery } from './sectionScenery';
import { GROUND_LAYERS } from './types';

/** How far terrain and props may reach beyond a chunk's own ground. */
const SCENERY_REACH_M = 70;
const NEAREST_GROUND_DEPTH_M = 3;
const TERRAIN_LAYER_INDEX = GROUND_LAYERS.indexOf('terrain');

/** The search for what is in view is repeated when the camera has moved or turned this far. */
const SEARCH_INTERVAL = { distanceM: 2.5, yawRad: 0.012 };
/** Widens the view for that search, by enough for its result to hold until the next. */
const SEARCH_MARGIN = { distanceM: 3.5, slope: 0.02 };

/** What may be in view of one placement. */
interface VisiblePart {
  origin: Pose;
  props: Prop[];
  animations: ChunkContent['animations'];
  /** By index in `GROUND_LAYERS`. */
  layers: Artwork[][];
}

export interface World {
  sceneryBySection: WeakMap<Section, SectionScenery>;
  /** How many more chunks this frame may build. A junction brings many into range at once, deep in the fog. */
  buildBudget: number;
  visibleParts: VisiblePart[];
  /** The camera's pose at the last search; null while chunks are waiting to be built. */
  searchPose: Pose | null;
}

export function createWorld(): World {
  return { sceneryBySection: new WeakMap(), buildBudget: 0, visibleParts: [], searchPose: null };
}

/** Returns the smallest reach to either side of the road at which any part of `chunk` is in view. */
function getMinVisibleReach(chunk: Chunk, viewpoint: Viewpoint, slope: number): number {
  const { center } = chunk;
  const halfLengthM = chunk.halfLengthM + SEARCH_MARGIN.distanceM;
  const x = center.x - viewpoint.x;
  const z = center.z - viewpoint.z;
  const depthM = x * viewpoint.sin + z * viewpoint.cos;
  const sideM = Math.abs(x * viewpoint.cos - z * viewpoint.sin);
  const sin = Math.abs(Math.sin(center.yawRad - viewpoint.yawRad));
  const cos = Math.sqrt(1 - sin * sin);
  const farEndM = depthM + cos * halfLengthM;
  const depthGapM = Math.max(NEAREST_GROUND_DEPTH_M - farEndM, depthM - cos * halfLengthM - FAR_DEPTH_M);
  const sideGapM = sideM - sin * halfLengthM - farEndM * slope;
  return Math.max(depthGapM > 0 ? depthGapM / sin : 0, sideGapM / (cos + sin * slope));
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
  if (!chunk.content && world.buildBudget > 0) {
    world.buildBudget--;
    chunk.content = chunk.build();
    chunk.propOverhangM = getPropOverhang(chunk, chunk.content.props);
  }
  if (!chunk.content) world.searchPose = null;
  return chunk.content;
}

function addPropsNearView(
  nearProps: Prop[],
  props: Prop[],
  { x, z, sin, cos }: Viewpoint,
  slope: number,
): void {
  const marginM = SEARCH_MARGIN.distanceM;
  for (let index = 0; index < props.length; index++) {
    const { pose, radiusM, maxDepthM } = props[index];
    const depthM = (pose.x - x) * sin + (pose.z - z) * cos;
    if (depthM - marginM > maxDepthM) continue;
    const sideM = Math.abs((pose.x - x) * cos - (pose.z - z) * sin);
    if (sideM < depthM * slope + radiusM * EDGE_MARGIN_RATIO + marginM) nearProps.push(props[index]);
  }
}

function findVisiblePart(world: World, placement: Placement, frame: Frame): VisiblePart {
  const { origin } = placement;
  const { chunks, signals } = getScenery(world, placement, frame);
  const viewpoint = getViewpoint(frame.camera, origin);
  const slope = frame.view.slope + SEARCH_MARGIN.slope;
  const part: VisiblePart = {
    origin,
    props: [...signals],
    animations: [],
    layers: GROUND_LAYERS.map(() => []),
  };
  for (const chunk of chunks) {
    const gapM = getMinVisibleReach(chunk, viewpoint, slope) - chunk.halfWidthM - SEARCH_MARGIN.distanceM;
    const content = gapM < SCENERY_REACH_M && getContent(world, chunk);
    if (!content) continue;
    if (gapM < chunk.propOverhangM) addPropsNearView(part.props, content.props, viewpoint, slope);
    part.animations.push(...content.animations);
    const layerCount = gapM < 0 ? GROUND_LAYERS.length : TERRAIN_LAYER_INDEX + 1;
    for (let index = 0; index < layerCount; index++) {
      const artwork = content.ground[index];
      if (artwork) part.layers[index].push(artwork);
    }
  }
  return part;
}

function isSearchDue({ searchPose }: World, { x, z, yawRad }: Pose): boolean {
  return (
    !searchPose ||
    Math.hypot(x - searchPose.x, z - searchPose.z) > SEARCH_INTERVAL.distanceM ||
    Math.abs(yawRad - searchPose.yawRad) > SEARCH_INTERVAL.yawRad
  );
}

/** Appends the visible scenery and signs to `drawList`. */
export function collectWorld(drawList: DrawItem[], world: World, frame: Frame): void {
  const { camera, simulation } = frame;
  if (isSearchDue(world, camera.pose)) {
    world.searchPose = camera.pose;
    world.visibleParts = getNearbyPlacements(simulation.car)
      .map((placement) => findVisiblePart(world, placement, frame))
      .filter(({ props, animations, layers }) =>
        [props, animations, ...layers].some(({ length }) => length > 0),
      );
  }
  for (const { origin, props, animations } of world.visibleParts) {
    const viewpoint = getViewpoint(camera, origin);
    collectProps(drawList, props, viewpoint, frame);
    for (const getProps of animations) collectProps(drawList, getProps(frame), viewpoint, frame);
  }
}

function getGroundMatrix({ x, z, sin, cos }: Viewpoint, clipScale: number): number[] {
  const originX = -PICTURE_OFFSET_M - x;
  const originZ = -PICTURE_OFFSET_M - z;
  const focalLength = FOCAL_LENGTH * clipScale;
  // prettier-ignore
  return [
    focalLength * cos, -focalLength * sin, focalLength * (originX * cos - originZ * sin),
    0, 0, focalLength * CAMERA_HEIGHT_M,
    clipScale * sin, clipScale * cos, clipScale * (originX * sin + originZ * cos),
  ];
}

export function drawGround({ canvas, resources, camera, clipScale }: Frame, { visibleParts }: World): void {
  const matrices = visibleParts.map(({ origin }) => getGroundMatrix(getViewpoint(camera, origin), clipScale));
  for (let layerIndex = 0; layerIndex < GROUND_LAYERS.length; layerIndex++) {
    for (let partIndex = 0; partIndex < visibleParts.length; partIndex++) {
      const artworks = visibleParts[partIndex].layers[layerIndex];
      if (artworks.length === 0) continue;
      canvas.save();
      canvas.concat(matrices[partIndex]);
      for (let index = 0; index < artworks.length; index++)
        canvas.drawPicture(resources.getPicture(artworks[index]));
      canvas.restore();
    }
  }
}
