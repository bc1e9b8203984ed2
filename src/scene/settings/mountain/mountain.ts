import { toGroundPoint } from '../../world/course';
import { getSideSign } from '../../world/stripGeometry';
import type { Roadside, SettingScenery } from '../../world/types';
import { addEscarpment, addValleySlope } from './drop';
import { addHillside } from './hillside';
import { furnishMeadow, furnishTerraces } from './meadow';
import { MOUNTAIN_COLORS, tintVegetation } from './palette';
import { createReliefSampler, RIM_M } from './relief';
import { getStations, type Station } from './stations';
import { paintTerraces } from './terraces';
import { addJunctionLamp, addKilometreStone, addMarkerPosts, addVergeDetails } from './verge';

const MAX_MARKED_RIM_M = 12;

function isRimHidden({ hillRatio, terraceRatio, rimM }: Station): boolean {
  return hillRatio === 1 || terraceRatio === 1 || rimM === RIM_M.meadow;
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
    painter.fillArea(corners.map(toGroundPoint), tintVegetation(MOUNTAIN_COLORS.grass, painter.isNight)),
  );
  if ([near, far].every(isRimHidden)) return;
  addEscarpment(roadside, nearRim, farRim);
}

export const mountain: SettingScenery = {
  panorama: 'mountain',
  landColor: MOUNTAIN_COLORS.valley,
  kerb: [],
  verge: [{ widthM: 0.7, color: MOUNTAIN_COLORS.gravel }],
  decorateRoadside(roadside) {
    const stations = getStations(roadside, createReliefSampler(roadside.routeSpans, roadside.side));
    const ends = [stations[0], stations[stations.length - 1]];
    stations.slice(1).forEach((station, index) => {
      addShelf(roadside, stations[index], station);
      if (station.hillRatio > 0) return;
      if (station.rimM < RIM_M.hill) addValleySlope(roadside, station);
      if (station.terraceRatio === 0) furnishMeadow(roadside, station);
      else furnishTerraces(roadside, station);
    });
    if (stations.some(({ hillRatio }) => hillRatio > 0)) addHillside(roadside, stations);
    if (stations.some(({ rimM }) => rimM < MAX_MARKED_RIM_M)) addMarkerPosts(roadside);
    if (ends.some(({ terraceRatio }) => terraceRatio > 0)) {
      roadside.paintGround('terrain', (painter) => paintTerraces(painter, roadside, ends));
    }
    addVergeDetails(roadside);
  },
  decorateStretch(stretch) {
    if (stretch.section.junction) addJunctionLamp(stretch);
    else addKilometreStone(stretch);
  },
};
