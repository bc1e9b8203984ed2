import { RAMP } from '../../../road/layout/ramps';
import { EXPRESSWAY_SPRITES } from '../../assets.generated';
import { addOverpass, OVERPASS_PLOT_M } from '../../landmarks/overpass/overpass';
import { createPanel } from '../../props/spriteProps';
import type { Roadside, SettingScenery, Site, Stretch } from '../../world/types';
import { findLot, LOT } from '../lot';
import { addHillside } from '../mountain/hillside';
import { getStations } from '../mountain/stations';
import { findRepetition, getRouteDistance, type Repetition } from '../repetition';
import { addFarPaddies, GRASS_COLOR } from '../rural/paddies';
import { createCuttingSampler, isNearCutting } from './cutting';
import { addCrashCushion, paintGoreChevrons } from './gore';
import { addGuardRail, findRailExtent } from './guardRail';
import { addLandUse, addRampGarden } from './landUses';
import { addMedianBarrier, addMedianLamp, addMedianShrubs, hasRoomForBarrier } from './medianBarrier';

const LAMPS = { firstM: 20, spacingM: 42 };
const MEDIAN_STYLE_LENGTH_M = 520;
const POSTER = { firstM: 70, spacingM: 260, setbackM: 7.5, elevationM: 7 };
const MIN_OVERPASS_BEND_M = 130;

/** A long bend gets an overpass too: no sign stands on it or soon after it, so the deck hides none. */
function hasOverpass({ section, routeSpans }: Site): boolean {
  const { landmark, strips, lengthM, signs } = section;
  if (landmark) return landmark === 'overpass';
  const isOpenBend = strips[0].curvature !== 0 && lengthM >= MIN_OVERPASS_BEND_M && signs.length === 0;
  return (
    isOpenBend &&
    !routeSpans.some((span) => span.landmark === 'overpass') &&
    !isNearCutting(section.startM + lengthM / 2)
  );
}

/** Returns the distance from the start of `stretch` to the middle of its section. */
function getSectionMiddle({ section, startM }: Stretch): number {
  return section.lengthM / 2 - startM;
}

function isNearOverpass(stretch: Stretch): boolean {
  const halfLengthM = stretch.lengthM / 2;
  return (
    Math.abs(getSectionMiddle(stretch) - halfLengthM) < OVERPASS_PLOT_M / 2 + halfLengthM &&
    hasOverpass(stretch)
  );
}

function isRampBend({ curvature, stretch }: Roadside): boolean {
  return curvature !== 0 && stretch?.strip.from === RAMP;
}

/** A ramp is narrow enough to pass between the front and the back of a lot, which are all that `findLot` tests. */
function isCrossedByRamp({ section, lengthM, getPose, getClearance }: Roadside): boolean {
  const middleM = (LOT.frontM + LOT.backM) / 2;
  return (
    section.strips.length > 1 &&
    [0, lengthM].some((alongM) => getClearance(getPose(alongM, middleM)) < middleM - 1)
  );
}

function addRail(roadside: Roadside): void {
  const { section, side, lengthM } = roadside;
  const extent = hasOverpass(roadside) ? { startM: 0, endM: lengthM } : findRailExtent(roadside);
  if (extent) addGuardRail(roadside, extent);
  if (section.junction?.kind !== 'fork' || side !== 'left' || !isRampBend(roadside)) return;
  roadside.paintGround('overlay', (painter) =>
    painter.paintReflective(() => paintGoreChevrons(painter, roadside)),
  );
  if (extent && extent.startM > 0) addCrashCushion(roadside, extent.startM);
}

function addPoster(stretch: Stretch, { index, alongM }: Repetition): void {
  const { posters, posterMast } = EXPRESSWAY_SPRITES;
  const side = index % 3 === 2 ? 'left' : 'right';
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
  const lamp = findRepetition(stretch, LAMPS);
  if (lamp && !isNearOverpass(stretch) && stretch.section.landmark !== 'tollStation')
    addMedianLamp(stretch, lamp.alongM);
}

export const expressway: SettingScenery = {
  panorama: 'expressway',
  landColor: GRASS_COLOR,
  kerb: [],
  verge: [{ widthM: LOT.frontM, color: '#74b25a' }],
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
    const lot = !isRampBend(roadside) && !isCrossedByRamp(roadside) && findLot(roadside);
    if (lot) addLandUse(lot);
    else addRampGarden(roadside);
  },
  decorateStretch(stretch) {
    const { section, strip, lengthM } = stretch;
    if (hasRoomForBarrier(stretch)) furnishMedian(stretch);
    const poster = strip === section.strips[0] && findRepetition(stretch, POSTER);
    if (poster && !isNearOverpass(stretch)) addPoster(stretch, poster);
    const isMiddleStretch = stretch.index === Math.floor(section.lengthM / lengthM / 2);
    if (isMiddleStretch && !section.landmark && hasOverpass(stretch))
      addOverpass(stretch, getSectionMiddle(stretch));
  },
};
