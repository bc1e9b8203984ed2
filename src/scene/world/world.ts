// Streams the scenery: finds the chunks in view, builds the new ones, and draws their ground.
import type { Placement } from '../../road/placement';
import type { Section } from '../../road/sectionTypes';
import { getViewpoint, type Viewpoint } from '../camera';
import type { Frame } from '../frame';
import { type Artwork, PICTURE_OFFSET_M } from '../graphics/resources';
import { collectProps, type DrawItem } from '../props/prop';
import { CAMERA_HEIGHT_M, FAR_DEPTH_M, FOCAL_LENGTH } from '../viewport';
import type { Chunk, ChunkContent } from './chunk';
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

type ChunkVisibility = 'hidden' | 'sceneryOnly' | 'visible';

function getChunkVisibility(chunk: Chunk, viewpoint: Viewpoint, slope: number): ChunkVisibility {
  const { center, halfLengthM, halfWidthM } = chunk;
  const x = center.x - viewpoint.x;
  const z = center.z - viewpoint.z;
  const depthM = x * viewpoint.sin + z * viewpoint.cos;
  const sideM = Math.abs(x * viewpoint.cos - z * viewpoint.sin);
  const sin = Math.abs(Math.sin(center.yawRad - viewpoint.yawRad));
  const cos = Math.sqrt(1 - sin * sin);
  const isInView = (reachM: number) => {
    const depthExtentM = cos * halfLengthM + sin * reachM;
    return (
      depthM + depthExtentM > NEAREST_GROUND_DEPTH_M &&
      depthM - depthExtentM < FAR_DEPTH_M &&
      sideM - sin * halfLengthM - cos * reachM < (depthM + depthExtentM) * slope
    );
  };
  if (!isInView(halfWidthM + SCENERY_REACH_M)) return 'hidden';
  return isInView(halfWidthM) ? 'visible' : 'sceneryOnly';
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
  for (const chunk of chunks) {
    const visibility = getChunkVisibility(chunk, viewpoint, frame.view.slope);
    const content = visibility === 'hidden' ? null : getContent(world, chunk);
    if (!content) continue;
    collectProps(drawList, content.props, viewpoint, frame);
    for (const getProps of content.animations) collectProps(drawList, getProps(frame), viewpoint, frame);
    content.ground.forEach((artwork, index) => {
      if (artwork && (visibility === 'visible' || index === TERRAIN_LAYER_INDEX)) layers[index].push(artwork);
    });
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
