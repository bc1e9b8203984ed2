import { createRandom } from '../../content/random';
import type { Pose } from '../../road/geometry';
import type { Section } from '../../road/sectionTypes';
import { getRelativePose } from '../camera';
import type { Frame } from '../frame';
import type { Painter } from '../graphics/painter';
import type { Artwork } from '../graphics/resources';
import { getLandmarkScenery } from '../landmarks';
import type { Prop } from '../props/prop';
import { getZoneDistance, type Surroundings } from './surroundings';
import { GROUND_LAYERS, type GroundLayer, type GroundPaint, type Site } from './types';

/** A driver sees a sign along the roadside before it. */
const SIGHT_LINE = { beforeM: 24, beyondM: 5, halfWidthM: 8 };

export interface ChunkContent {
  props: Prop[];
  animations: ((frame: Frame) => Prop[])[];
  /** By index in `GROUND_LAYERS`; null for an empty layer. */
  ground: (Artwork | null)[];
  /** How far `props` reach beyond the chunk's `halfWidthM`. */
  propOverhangM: number;
}

interface ChunkExtent {
  center: Pose;
  /** Half of its extent along the heading of `center`. */
  halfLengthM: number;
  /** How far its ground reaches to either side. Terrain and props may reach further. */
  halfWidthM: number;
}

/** Work that yields wherever it may continue in a later frame. */
export type BuildSteps<Result = void> = Generator<undefined, Result>;

export interface ChunkPlan extends ChunkExtent {
  decorate(site: Site): BuildSteps;
}

/** The unit of streaming and culling. Its content is built shortly before it comes into view. */
export interface Chunk extends ChunkExtent {
  buildSteps: BuildSteps<ChunkContent>;
  content?: ChunkContent;
  /** How many of `GROUND_LAYERS` have been recorded at least once. */
  recordedLayerCount: number;
}

interface SectionContext {
  section: Section;
  isNight: boolean;
  runSeed: number;
  surroundings: Surroundings;
}

function createGroundArtwork(section: Section, paints: GroundPaint[], seed: number): Artwork | null {
  if (paints.length === 0) return null;
  const groundLight = getLandmarkScenery(section)?.groundLight;
  const paintAll = (painter: Painter) => {
    const random = createRandom(seed);
    for (const paint of paints) paint(painter, random);
  };
  return {
    shade: 0,
    paint: groundLight ? (painter) => painter.paintInLight(groundLight, () => paintAll(painter)) : paintAll,
  };
}

function isInSightLine(pose: Pose, signPose: Pose): boolean {
  const { x, z } = getRelativePose(pose, signPose);
  return Math.abs(x) < SIGHT_LINE.halfWidthM && z > -SIGHT_LINE.beyondM && z < SIGHT_LINE.beforeM;
}

function getPropOverhang({ center, halfWidthM }: ChunkExtent, props: Prop[]): number {
  const sin = Math.sin(center.yawRad);
  const cos = Math.cos(center.yawRad);
  const getReach = ({ pose, radiusM }: Prop) =>
    Math.abs((pose.x - center.x) * cos - (pose.z - center.z) * sin) + radiusM;
  return Math.max(0, ...props.map(getReach)) - halfWidthM;
}

/** Decorates a new site and returns what has been added to it. */
function* buildContent(context: SectionContext, seed: number, plan: ChunkPlan): BuildSteps<ChunkContent> {
  const { section, isNight, surroundings } = context;
  const props: Prop[] = [];
  const animations: ChunkContent['animations'] = [];
  const paints: Record<GroundLayer, GroundPaint[]> = {
    terrain: [],
    verge: [],
    road: [],
    lines: [],
    overlay: [],
  };
  yield* plan.decorate({
    section,
    routeSpans: surroundings.routeSpans,
    isNight,
    random: createRandom(seed),
    runSeed: context.runSeed,
    addProp: (prop) => props.push(prop),
    addAnimation: (getProps) => animations.push(getProps),
    paintGround: (layer, paint) => paints[layer].push(paint),
    getClearance: (pose) => getZoneDistance(surroundings.zones, pose),
    isNearSign: (pose) => surroundings.signPoses.some((signPose) => isInSightLine(pose, signPose)),
  });
  const ground = GROUND_LAYERS.map((layer, index) =>
    createGroundArtwork(section, paints[layer], seed + index + 1),
  );
  return { props, animations, ground, propOverhangM: getPropOverhang(plan, props) };
}

export function createChunk(context: SectionContext, seed: number, plan: ChunkPlan): Chunk {
  const { center, halfLengthM, halfWidthM } = plan;
  const buildSteps = buildContent(context, seed, plan);
  return { center, halfLengthM, halfWidthM, buildSteps, content: undefined, recordedLayerCount: 0 };
}

export function advanceBuild(chunk: Chunk): void {
  chunk.content ??= chunk.buildSteps.next().value;
}

export function finishBuild(chunk: Chunk): ChunkContent {
  while (!chunk.content) advanceBuild(chunk);
  return chunk.content;
}
