import { createRandom } from '../../content/random';
import type { Pose } from '../../road/geometry';
import type { Section } from '../../road/sectionTypes';
import type { Frame } from '../frame';
import type { Painter } from '../graphics/painter';
import type { Artwork } from '../graphics/resources';
import { getLandmarkScenery } from '../landmarks';
import type { Prop } from '../props/prop';
import { getZoneDistance, type Surroundings } from './surroundings';
import { GROUND_LAYERS, type GroundLayer, type GroundPaint, type Site } from './types';

const SIGN_CLEARANCE_M = 11;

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
}

export interface SectionContext {
  section: Section;
  isNight: boolean;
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

/** Runs `decorate` on a new site and returns what it has added. */
export function buildChunkContent(
  context: SectionContext,
  seed: number,
  decorate: (site: Site) => void,
): ChunkContent {
  const { section, isNight, surroundings } = context;
  const props: Prop[] = [];
  const animations: ChunkContent['animations'] = [];
  const paints: Record<GroundLayer, GroundPaint[]> = { terrain: [], verge: [], road: [], overlay: [] };
  decorate({
    section,
    isNight,
    random: createRandom(seed),
    addProp: (prop) => props.push(prop),
    addAnimation: (getProps) => animations.push(getProps),
    paintGround: (layer, paint) => paints[layer].push(paint),
    getClearance: (pose) => getZoneDistance(surroundings.zones, pose),
    isNearSign: ({ x, z }) =>
      surroundings.signPoses.some((sign) => Math.hypot(sign.x - x, sign.z - z) < SIGN_CLEARANCE_M),
  });
  const ground = GROUND_LAYERS.map((layer, index) =>
    createGroundArtwork(section, paints[layer], seed + index + 1),
  );
  return { props, animations, ground };
}
