import { createRandom, pickNumber, type Random } from '../../../content/random';
import type { Pose } from '../../../road/geometry';
import { MOUNTAIN_SPRITES } from '../../assets.generated';
import { getRelativePose } from '../../camera';
import { SHADOW_COLOR } from '../../graphics/lighting';
import { interpolate } from '../../interpolation';
import { createGroupProp } from '../../props/group';
import { createModelProp } from '../../props/model';
import type { Prop } from '../../props/prop';
import { createBillboard } from '../../props/spriteProps';
import type { Vector } from '../../props/vector';
import { toGroundPoint } from '../../world/course';
import type { Roadside } from '../../world/types';
import { getWave, RIM_M } from './relief';
import type { Station } from './stations';
import { createTerrainFacets, getRockColors } from './terrainFacets';
import { createSlopeTree } from './trees';
import { createWaterfall } from './waterfall';

const FOOT_SETBACK_M = 1.7;
/** From the foot to the crest. Each pair is for a wooded slope and for a cliff. */
const CONTOURS = [
  { setbacksM: [4.4, 2.4], heightsM: [1.6, 3.2] },
  { setbacksM: [8, 3.9], heightsM: [4.6, 7.6] },
  { setbacksM: [13, 7.4], heightsM: [9, 12.4] },
  { setbacksM: [20, 15], heightsM: [14.5, 19] },
];
const JITTER = { buttress: 0.2, setback: 0.11, height: 0.15 };
const SWELL = { wavelengthM: 97, ratio: 0.16 };
const WATERFALL_PROBABILITY = 0.08;
const MIST = { probability: 0.2, minHeightM: 8, scale: 0.65 };
const TREE_PROBABILITY = 0.52;

/** Returns the section of the hill at `station`, from its foot over its crest, relative to `origin`. */
function getHillProfile(roadside: Roadside, origin: Pose, station: Station): Vector[] {
  const { alongM, atM, hillRatio, rockRatio, rimM } = station;
  const random = createRandom(Math.round(atM * Math.PI));
  const jitter = (ratio: number) => pickNumber(random, 1 - ratio, 1 + ratio);
  const heightRatio = hillRatio * (1 + SWELL.ratio * getWave(atM, SWELL.wavelengthM));
  const widthRatio = Math.min(1, rimM / RIM_M.hill);
  const getPoint = (setbackM: number, heightM: number): Vector => {
    const { x, z } = getRelativePose(
      origin,
      roadside.getPose(alongM, interpolate(FOOT_SETBACK_M, setbackM, widthRatio)),
    );
    return [x, heightM, z];
  };
  const buttressRatio = jitter(JITTER.buttress);
  const contours = CONTOURS.map(({ setbacksM, heightsM }) =>
    getPoint(
      interpolate(setbacksM[0], setbacksM[1], rockRatio) * buttressRatio * jitter(JITTER.setback),
      interpolate(heightsM[0], heightsM[1], rockRatio) * jitter(JITTER.height) * heightRatio,
    ),
  );
  return [getPoint(FOOT_SETBACK_M, 0), ...contours, getPoint(RIM_M.hill, 0)];
}

function createTrees({ random }: Roadside, profile: Vector[], { atM, rockRatio }: Station): Prop[] {
  return profile
    .slice(rockRatio > 0.5 ? 2 : 1, -1)
    .filter(() => random() < TREE_PROBABILITY)
    .map((position) => createSlopeTree(random, position, atM));
}

function createMist(random: Random, profile: Vector[]): Prop[] {
  const [x, y, z] = profile[CONTOURS.length - 1];
  if (y < MIST.minHeightM || random() > MIST.probability) return [];
  const options = { elevationM: y, scale: MIST.scale, isDecoration: true };
  return [createBillboard(MOUNTAIN_SPRITES.mist, { x, z, yawRad: 0 }, options)];
}

/** The sun stands on the left, so only a cliff on that side shades the road. */
function addCliffShadow(roadside: Roadside, stations: Station[]): void {
  const getPoint = (alongM: number, setbackM: number) => toGroundPoint(roadside.getPose(alongM, setbackM));
  const edges = stations.map(({ alongM, atM, hillRatio, rockRatio }) => {
    const reachM = hillRatio * rockRatio * (3.6 + getWave(atM, 23) + 0.7 * getWave(atM, 59));
    return [getPoint(alongM, FOOT_SETBACK_M), getPoint(alongM, FOOT_SETBACK_M - reachM)];
  });
  roadside.paintGround('overlay', (painter) =>
    edges
      .slice(1)
      .forEach(([foot, tip], index) => painter.fillArea([...edges[index], tip, foot], SHADOW_COLOR)),
  );
}

export function addHillside(roadside: Roadside, stations: Station[]): void {
  const { side, lengthM, random, isNight } = roadside;
  const origin = roadside.getPose(lengthM / 2, RIM_M.hill / 2);
  const profiles = stations.map((station) => getHillProfile(roadside, origin, station));
  const style = { rockColors: getRockColors(stations[0].atM), random, isNight };
  const columns = profiles
    .slice(1)
    .map((far, index) => (side === 'left' ? [profiles[index], far] : [far, profiles[index]]));
  const facets = [...columns].reverse().flatMap((column) => createTerrainFacets(column, style));
  const trees = stations
    .slice(1)
    .flatMap((station, index) => createTrees(roadside, profiles[index + 1], station));
  const hasWaterfall =
    stations[0].hillRatio * stations[0].rockRatio === 1 && random() < WATERFALL_PROBABILITY;
  roadside.addProp(
    createGroupProp(createModelProp({ widthM: RIM_M.hill, lengthM, sortBiasM: lengthM, facets }, origin), [
      ...trees.reverse(),
      ...(hasWaterfall ? createWaterfall(columns[0]) : []),
      ...createMist(random, profiles[0]),
    ]),
  );
  if (side === 'left' && !isNight) addCliffShadow(roadside, stations);
}
