// Streams the scenery: finds the chunks in view, builds the new ones, and draws their ground.
import type { Placement } from '../../road/placement';
import type { Section } from '../../road/sectionTypes';
import { getViewpoint, type Viewpoint } from '../camera';
import type { Frame } from '../frame';
import { type Artwork, PICTURE_OFFSET_M } from '../graphics/resources';
import { collectProps, type DrawItem } from '../props/prop';
import { CAMERA_HEIGHT_M, FAR_DEPTH_M, FOCAL_LENGTH } from '../viewport';
import { type Chunk, type ChunkContent, getPropOverhang } from './chunk';
import { createSectionScenery, type SectionScenery } from './sectionScenery';
import { GROUND_LAYERS } from './types';

/** How far terrain and props may reach beyond a chunk's own ground. */
const SCENERY_REACH_M = 70;
const NEAREST_GROUND_DEPTH_M = 3;
const TERRAIN_LAYER_INDEX = GROUND_LAYERS.indexOf('terrain');

export interface World {
  sceneryBySection: WeakMap<Section, SectionScenery>;
  /** How many more chunks this frame may build. A junction brings many into range at once, deep in the fog. */
  buildBudget: number;
}

/** The visible ground of one placement, by index in `GROUND_LAYERS`. */
interface VisibleGround {
  viewpoint: Viewpoint;
  layers: Artwork[][];
}

/** Returns the smallest reach to either side of the road at which any part of `chunk` is in view. */
function getMinVisibleReach({ center, halfLengthM }: Chunk, viewpoint: Viewpoint, slope: number): number {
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
  return chunk.content;
}

/** Appends the visible props of `placement` to `drawList`, and returns its visible ground. */
export function collectPlacement(
  drawList: DrawItem[],
  world: World,
  placement: Placement,
  frame: Frame,
): VisibleGround {
  const { chunks, signals } = getScenery(world, placement, frame);
  const viewpoint = getViewpoint(frame.camera, placement.origin);
  const layers = GROUND_LAYERS.map((): Artwork[] => []);
  for (let chunkIndex = 0; chunkIndex < chunks.length; chunkIndex++) {
    const chunk = chunks[chunkIndex];
    const gapM = getMinVisibleReach(chunk, viewpoint, frame.view.slope) - chunk.halfWidthM;
    const content = gapM < SCENERY_REACH_M && getContent(world, chunk);
    if (!content) continue;
    const { props, animations, ground } = content;
    if (gapM < chunk.propOverhangM) collectProps(drawList, props, viewpoint, frame);
    for (let index = 0; index < animations.length; index++) {
      collectProps(drawList, animations[index](frame), viewpoint, frame);
    }
    const layerCount = gapM < 0 ? ground.length : TERRAIN_LAYER_INDEX + 1;
    for (let index = 0; index < layerCount; index++) {
      const artwork = ground[index];
      if (artwork) layers[index].push(artwork);
    }
  }
  collectProps(drawList, signals, viewpoint, frame);
  return { viewpoint, layers };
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

export function drawGround({ canvas, resources, clipScale }: Frame, grounds: VisibleGround[]): void {
  for (let layerIndex = 0; layerIndex < GROUND_LAYERS.length; layerIndex++) {
    for (const { viewpoint, layers } of grounds) {
      if (layers[layerIndex].length === 0) continue;
      canvas.save();
      canvas.concat(getGroundMatrix(viewpoint, clipScale));
      for (const artwork of layers[layerIndex]) canvas.drawPicture(resources.getPicture(artwork));
      canvas.restore();
    }
  }
}
