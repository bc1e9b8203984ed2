import { pickItem, pickNumber } from '../../../content/random';
import { MOUNTAIN_SPRITES } from '../../assets.generated';
import { createBillboard } from '../../props/spriteProps';
import { getEvenPositions, toGroundPoint } from '../../world/course';
import { getSideSign } from '../../world/stripGeometry';
import type { Roadside, SettingScenery } from '../../world/types';
import { addEscarpment, addMarkerPosts, addValleySlope } from './drop';
import { addHillside } from './hillside';
import { furnishMeadow } from './meadow';
import { MOUNTAIN_COLORS } from './palette';
import { createReliefSampler, RIM_M } from './relief';
import { getStations, type Station } from './stations';
import { paintTerraces } from './terraces';

const GRAVEL_M = 0.7;
const MAX_MARKED_RIM_M = 12;
const VERGE_DETAILS = {
  sprites: [
    MOUNTAIN_SPRITES.reeds,
    MOUNTAIN_SPRITES.reeds,
    MOUNTAIN_SPRITES.reeds,
    ...MOUNTAIN_SPRITES.rocks,
  ],
  spacingM: 9,
  setbackM: 1.5,
  probability: 0.6,
  maxDepthM: 70,
};

function addVergeDetails(roadside: Roadside): void {
  const { random } = roadside;
  const { sprites, spacingM, setbackM, probability, maxDepthM } = VERGE_DETAILS;
  for (const alongM of getEvenPositions(roadside, spacingM)) {
    const pose = roadside.getPose(alongM + pickNumber(random, -0.4, 0.4) * spacingM, setbackM);
    if (random() > probability || roadside.getClearance(pose) < setbackM - 0.2) continue;
    const options = { scale: pickNumber(random, 0.55, 0.9), maxDepthM, isDecoration: true };
    roadside.addProp(createBillboard(pickItem(random, sprites), pose, options));
  }
}

/** Adds the level ground between two stations, and what hangs under its rim. */
function addShelf(roadside: Roadside, near: Station, far: Station): void {
  // Ground that passed the centre of a bend would reappear over the valley on the other side.
  const inwardCurvature = roadside.curvature * getSideSign(roadside.side);
  const maxRimM = inwardCurvature > 0 ? 0.9 / inwardCurvature : Infinity;
  const [nearRim, farRim] = [near, far].map(({ alongM, rimM }) =>
    roadside.getPose(alongM, Math.min(rimM, maxRimM)),
  );
  const corners = [roadside.getPose(near.alongM, -1), nearRim, farRim, roadside.getPose(far.alongM, -1)];
  roadside.paintGround('terrain', (painter) =>
    painter.fillArea(corners.map(toGroundPoint), MOUNTAIN_COLORS.grass),
  );
  if (far.hillRatio === 1 || far.terraceRatio === 1 || Math.min(near.rimM, far.rimM) === RIM_M.meadow) return;
  addEscarpment(roadside, nearRim, farRim);
}

export const mountain: SettingScenery = {
  panorama: 'mountain',
  landColor: MOUNTAIN_COLORS.valley,
  kerb: [],
  verge: [
    { widthM: GRAVEL_M, color: MOUNTAIN_COLORS.gravel },
    { widthM: RIM_M.ledge - GRAVEL_M, color: MOUNTAIN_COLORS.grass },
  ],
  decorateRoadside(roadside) {
    const stations = getStations(roadside, createReliefSampler(roadside.routeSpans, roadside.side));
    const ends = [stations[0], stations[stations.length - 1]];
    stations.slice(1).forEach((station, index) => {
      addShelf(roadside, stations[index], station);
      if (station.hillRatio > 0) return;
      if (station.rimM < RIM_M.hill) addValleySlope(roadside, station);
      if (station.terraceRatio === 0) furnishMeadow(roadside, station);
    });
    if (stations.some(({ hillRatio }) => hillRatio > 0)) addHillside(roadside, stations);
    if (stations.some(({ rimM }) => rimM < MAX_MARKED_RIM_M)) addMarkerPosts(roadside);
    if (ends.some(({ terraceRatio }) => terraceRatio > 0)) {
      roadside.paintGround('terrain', (painter) => paintTerraces(painter, roadside, ends));
    }
    addVergeDetails(roadside);
  },
};
