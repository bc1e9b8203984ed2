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
}

/** The unit of streaming and culling. Its content is built when it first comes into view. */
export interface Chunk {
  center: Pose;
  /** Half of its extent along the heading of `center`. */
  halfLengthM: number;
  /** How far its ground reaches to either side. Terrain and props may reach further. */
  halfWidthM: number;
  build(): ChunkContent;
  content: ChunkContent | null;
  /** How far the props of `content` reach beyond `halfWidthM`. */
  propOverhangM: number;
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

export function getPropOverhang({ center, halfWidthM }: Chunk, props: Prop[]): number {
  return (
    Math.max(0, ...props.map(({ pose, radiusM }) => Math.abs(getRelativePose(center, pose).x) + radiusM)) -
    halfWidthM
  );
}

/** Runs `decorate` on a new site and returns what it has added. */
export function buildChunkContent(
  context: SectionContext,
  seed: number,
  decorate: (site: Site) => void,
): ChunkContent {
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
  decorate({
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
  return { props, animations, ground };
}
