import { RAMP } from '../../../road/layout/ramps';
import { addOverpass, OVERPASS_PLOT_M } from '../../landmarks/overpass/overpass';
import type { Roadside, SettingScenery, Site, Stretch } from '../../world/types';
import { fillLot, findLot, LOT } from '../lot';
import { addHillside } from '../mountain/hillside';
import { getStations } from '../mountain/stations';
import { findRepetition, getRouteDistance } from '../repetition';
import { addFarPaddies, GRASS_COLOR } from '../rural/paddies';
import { createCuttingSampler, isNearCutting } from './cutting';
import { addCrashCushion, paintGoreChevrons } from './gore';
import { addGuardRail, findRailExtent } from './guardRail';
import { addLandUse, addRampGarden } from './landUses';
import { addMedianBarrier, addMedianLamp, addMedianShrubs, hasRoomForBarrier } from './medianBarrier';
import { addPoster } from './poster';

const LAMPS = { firstM: 20, spacingM: 42 };
const MEDIAN_STYLE_LENGTH_M = 520;
const FAR_FIELDS_MIDDLE_M = 48;
const MIN_OVERPASS_BEND_M = 130;

/** A long bend gets an overpass too: no sign stands on it or soon after it, so the deck hides none. */
function hasOverpass({ section, routeSpans }: Site): boolean {
  const { landmark, strips, lengthM, signs } = section;
  if (landmark) return landmark === 'overpass';
  const isOpenBend = strips[0].curvature !== 0 && lengthM >= MIN_OVERPASS_BEND_M && signs.length === 0;
  return (
    isOpenBend &&
    !routeSpans.some((span) => span.landmark !== null) &&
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

/** Returns true if the land out to about twice `setbackM` holds another road. */
function hasRoadBeyond({ section, lengthM, getPose, getClearance }: Roadside, setbackM: number): boolean {
  return (
    section.strips.length > 1 &&
    [0, lengthM].some((alongM) => getClearance(getPose(alongM, setbackM)) < setbackM - 1)
  );
}

function addFarmland(roadside: Roadside): void {
  // A ramp is narrow enough to pass between the front and the back of a lot, which are all that `findLot` tests.
  const lot =
    !isRampBend(roadside) && !hasRoadBeyond(roadside, (LOT.frontM + LOT.backM) / 2) && findLot(roadside);
  if (!lot) return addRampGarden(roadside);
  if (lot.section.strips.length > 1) fillLot(lot, GRASS_COLOR);
  addLandUse(lot);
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
    const { section, routeSpans, side, stretch } = roadside;
    if (stretch?.strip === section.strips[0] || !hasRoadBeyond(roadside, FAR_FIELDS_MIDDLE_M))
      addFarPaddies(roadside);
    addRail(roadside);
    if (stretch && isNearOverpass(stretch)) return;
    const stations = getStations(roadside, createCuttingSampler(routeSpans, side));
    if (stations.some(({ hillRatio }) => hillRatio > 0)) addHillside(roadside, stations);
    else addFarmland(roadside);
  },
  decorateStretch(stretch) {
    const { section, strip, lengthM } = stretch;
    if (hasRoomForBarrier(stretch)) furnishMedian(stretch);
    if (strip === section.strips[0] && !isNearOverpass(stretch)) addPoster(stretch);
    const isMiddleStretch = stretch.index === Math.floor(section.lengthM / lengthM / 2);
    if (isMiddleStretch && !section.landmark && hasOverpass(stretch))
      addOverpass(stretch, getSectionMiddle(stretch));
  },
};
