import type { Section } from '../../../road/sectionTypes';
import { EXPRESSWAY_SPRITES } from '../../assets.generated';
import { addOverpass, OVERPASS_PLOT_M } from '../../landmarks/overpass/overpass';
import { createBillboard, createPanel } from '../../props/spriteProps';
import type { Roadside, SettingScenery, Stretch } from '../../world/types';
import { getDistrict } from '../district';
import { findLot, LOT } from '../lot';
import { addHillside } from '../mountain/hillside';
import { getRouteDistance, getStations } from '../mountain/stations';
import { addFarPaddies, GRASS_COLOR } from '../rural/paddies';
import { createCuttingSampler } from './cutting';
import { addGuardRail, findRailExtent, GUARD_RAIL_SETBACK_M } from './guardRail';
import { LAND_USES } from './landUses';
import { addMedianBarrier, addMedianLamp, addMedianShrubs, hasRoomForBarrier } from './medianBarrier';

const LAMP_SPACING_M = 42;
const MEDIAN_STYLE_LENGTH_M = 520;
const POSTER = { spacingM: 230, setbackM: 7.5, elevationM: 7 };
const MIN_OVERPASS_BEND_M = 130;

/** Returns the multiple of `spacingM` along the route that lies on `stretch`. */
function findRepetition(stretch: Stretch, spacingM: number): { index: number; alongM: number } | null {
  const startM = getRouteDistance(stretch);
  const index = Math.ceil(startM / spacingM);
  const alongM = index * spacingM - startM;
  return alongM < stretch.lengthM ? { index, alongM } : null;
}

/** A long bend gets an overpass too: no sign stands on it or soon after it, so the deck hides none. */
function hasOverpass({ landmark, strips, lengthM, signs }: Section): boolean {
  if (landmark) return landmark === 'overpass';
  return strips[0].curvature !== 0 && lengthM >= MIN_OVERPASS_BEND_M && signs.length === 0;
}

function isNearOverpass({ section, startM, lengthM }: Stretch): boolean {
  return (
    hasOverpass(section) &&
    Math.abs(startM + (lengthM - section.lengthM) / 2) < (OVERPASS_PLOT_M + lengthM) / 2
  );
}

function addRail(roadside: Roadside): void {
  const { section, side, lengthM } = roadside;
  const extent = hasOverpass(section) ? { startM: 0, endM: lengthM } : findRailExtent(roadside);
  if (!extent) return;
  addGuardRail(roadside, extent);
  if (section.junction?.kind === 'fork' && side === 'left' && extent.startM > 0) {
    roadside.addProp(
      createBillboard(
        EXPRESSWAY_SPRITES.crashCushion,
        roadside.getPose(extent.startM, GUARD_RAIL_SETBACK_M),
        { sortBiasM: -3 },
      ),
    );
  }
}

function addPoster(stretch: Stretch, { index, alongM }: { index: number; alongM: number }): void {
  const { posters, posterMast } = EXPRESSWAY_SPRITES;
  const side = index % 3 === 0 ? 'left' : 'right';
  const pose = stretch.roadsides[side].getPose(alongM, POSTER.setbackM);
  const { hillRatio } = createCuttingSampler(stretch.routeSpans, side)(getRouteDistance(stretch, alongM));
  if (hillRatio > 0 || stretch.getClearance(pose) < POSTER.setbackM - 1) return;
  stretch.addProp(createPanel(posterMast, pose));
  stretch.addProp(
    createPanel(posters[index % posters.length], pose, { elevationM: POSTER.elevationM, hasTwoFronts: true }),
  );
}

function furnishMedian(stretch: Stretch): void {
  const hasGlareScreen = Math.floor(getRouteDistance(stretch) / MEDIAN_STYLE_LENGTH_M + 0.5) % 2 === 0;
  addMedianBarrier(stretch, { hasGlareScreen });
  if (!hasGlareScreen) addMedianShrubs(stretch);
  const lamp = findRepetition(stretch, LAMP_SPACING_M);
  if (lamp && !isNearOverpass(stretch) && stretch.section.landmark !== 'tollStation')
    addMedianLamp(stretch, lamp.alongM);
}

export const expressway: SettingScenery = {
  panorama: 'expressway',
  landColor: GRASS_COLOR,
  kerb: [],
  verge: [
    { widthM: 0.8, color: '#cfc8c0' },
    { widthM: LOT.frontM - 0.8, color: '#97c964' },
  ],
  decorateRoadside(roadside) {
    const { routeSpans, side, stretch } = roadside;
    addFarPaddies(roadside);
    addRail(roadside);
    if (stretch && isNearOverpass(stretch)) return;
    const stations = getStations(roadside, createCuttingSampler(routeSpans, side));
    if (stations.some(({ hillRatio }) => hillRatio > 0)) {
      addHillside(roadside, stations);
      return;
    }
    const lot = findLot(roadside);
    if (lot) getDistrict(roadside, LAND_USES).kind(lot);
  },
  decorateStretch(stretch) {
    const { section, startM, lengthM } = stretch;
    if (hasRoomForBarrier(stretch)) furnishMedian(stretch);
    const poster = findRepetition(stretch, POSTER.spacingM);
    if (poster && !isNearOverpass(stretch)) addPoster(stretch, poster);
    const middleM = section.lengthM / 2 - startM;
    if (!section.landmark && hasOverpass(section) && middleM > -1 && middleM <= lengthM - 1)
      addOverpass(stretch, middleM);
  },
};
