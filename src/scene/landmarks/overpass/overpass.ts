import range from 'lodash/range';

import { pickItem } from '../../../content/random';
import { getAxisOffset, getHalfWidth } from '../../../road/crossSection';
import { offsetPose, type Pose } from '../../../road/geometry';
import type { CrossSection } from '../../../road/sectionTypes';
import { PEOPLE_SPRITES, STRUCTURES_SPRITES } from '../../assets.generated';
import type { Color } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import { createModelProp } from '../../props/model';
import { createPlane } from '../../props/plane';
import { createBillboard } from '../../props/spriteProps';
import { BACKWARD } from '../../props/vector';
import { RIDER_AZIMUTHS_DEG } from '../../traffic/riderViews';
import type { LandmarkScenery, LandmarkSite } from '../../world/types';
import { addLightPool, addSlabShadow } from '../parts/ground';
import { paintHandrail } from '../parts/lines';
import { fillBoxArea, getCenteredBox } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { paintSignboard } from '../parts/signboard';

export const OVERPASS_PLOT_M = 22;

const DECK = { widthM: 230, lengthM: 8, bottomM: 6.7, floorM: 8.3, beamCount: 4 };
const PIER = { setbackM: 2.4, spacingM: 17, widthM: 1.2, capM: 0.7, medianFootM: 0.85 };
const LAMP = { heightM: 4.4, maxPierOffsetM: 70 };
const COLORS = { concrete: '#efe6d8', shadedConcrete: '#c4b9b8', soffit: '#7d7890', beam: '#a39aa6' };
const GIRDER_COLORS = ['#e9dfd0', '#f2b544', '#58b5c4'];
const { commuter, courier, flowerSeller, student, couple, worker } = PEOPLE_SPRITES;
const RIDERS = [commuter, courier, flowerSeller, student, couple, worker].map(
  (views) => views[RIDER_AZIMUTHS_DEG.indexOf(90)],
);
const TRAFFIC = { riderCount: 8, speedMps: 8, maxDepthM: 140 };

/** Offsets from the middle of the carriageway. A pier on the median stands on its barrier. */
function getPiers(crossSection: CrossSection): { x: number; y: number }[] {
  const offsetsM = range(getHalfWidth(crossSection) + PIER.setbackM, DECK.widthM / 2, PIER.spacingM);
  const piers = offsetsM.flatMap((x) => [
    { x, y: 0 },
    { x: -x, y: 0 },
  ]);
  if (crossSection.shoulderM > 0)
    piers.push({ x: -crossSection.medianM / 2 - getAxisOffset(crossSection), y: PIER.medianFootM });
  return piers;
}

function paintPiers(painter: Painter, crossSection: CrossSection): void {
  const { widthM, capM } = PIER;
  for (const { x, y } of getPiers(crossSection)) {
    const width = y > 0 ? widthM / 2 : widthM;
    painter.fillRect({ x: x - width / 2, y, width, height: DECK.bottomM - y }, COLORS.concrete);
    painter.fillRect(
      { x: x + width / 6, y, width: width / 3, height: DECK.bottomM - y },
      COLORS.shadedConcrete,
    );
    painter.fillRect(
      { x: x - width, y: DECK.bottomM - capM, width: 2 * width, height: capM },
      COLORS.shadedConcrete,
    );
  }
}

function paintLamp(painter: Painter, x: number): void {
  const y = DECK.floorM + LAMP.heightM;
  painter.fillRect(
    { x: x - 0.08, y: DECK.floorM, width: 0.16, height: LAMP.heightM },
    LANDMARK_COLORS.darkSteel,
  );
  painter.fillRect({ x: x + 0.08, y: y - 2.2, width: 0.7, height: 1.6 }, LANDMARK_COLORS.red);
  painter.paintEmissive(() => painter.fillRect({ x: x - 0.35, y, width: 0.7, height: 0.24 }, '#fff6d8'));
}

function paintGirder(painter: Painter, crossSection: CrossSection, color: Color): void {
  const { widthM, bottomM, floorM } = DECK;
  const lampXs = getPiers(crossSection)
    .filter(({ x, y }) => y === 0 && Math.abs(x) < LAMP.maxPierOffsetM)
    .map(({ x }) => x);
  painter.paintReflective(() => {
    for (const x of lampXs) paintLamp(painter, x);
    paintHandrail(
      painter,
      { from: [-widthM / 2, floorM], to: [widthM / 2, floorM], heightM: 0.8, postSpacingM: 2.5 },
      LANDMARK_COLORS.teal,
    );
    painter.fillRect(getCenteredBox(widthM, bottomM - 0.02, floorM - bottomM), color);
    painter.fillRect(getCenteredBox(widthM, floorM - 0.6, 0.4), '#30204030');
    painter.fillRect(getCenteredBox(widthM, floorM - 0.35, 0.4), LANDMARK_COLORS.white);
  });
  if (painter.isNight)
    for (const x of lampXs) painter.fillGlow({ x, y: floorM + LAMP.heightM, radius: 1.8 }, '#ffd68ac0');
}

function paintSoffit(painter: Painter): void {
  const { widthM, lengthM, beamCount } = DECK;
  fillBoxArea(painter, getCenteredBox(widthM, 0, lengthM), COLORS.soffit);
  for (const y of range(0, lengthM, lengthM / beamCount))
    fillBoxArea(painter, getCenteredBox(widthM, y, lengthM / beamCount / 2), COLORS.beam);
}

function addDeckTraffic(site: LandmarkSite, center: Pose): void {
  const riders = range(TRAFFIC.riderCount).map((index) => ({
    sprite: pickItem(site.random, RIDERS),
    startM: ((index + site.random()) * DECK.widthM) / TRAFFIC.riderCount,
    direction: index % 3 === 0 ? -1 : 1,
  }));
  site.addAnimation(({ timeSec }) =>
    riders.map(({ sprite, startM, direction }) => {
      const offsetM = ((startM + timeSec * TRAFFIC.speedMps) % DECK.widthM) - DECK.widthM / 2;
      return createBillboard(sprite, offsetPose(center, direction * offsetM, -2 - direction), {
        elevationM: DECK.floorM,
        isMirrored: direction < 0,
        maxDepthM: TRAFFIC.maxDepthM,
        sortBiasM: DECK.lengthM / 2,
        isDecoration: true,
      });
    }),
  );
}

/** Adds a viaduct that crosses the road at `alongM`. */
export function addOverpass(site: LandmarkSite, alongM: number): void {
  const { widthM, lengthM, bottomM, floorM } = DECK;
  const { profile } = site.section;
  const center = site.getPose(alongM, getAxisOffset(profile));
  const color = pickItem(site.random, GIRDER_COLORS);
  const banner = {
    caption: pickItem(site.random, STRUCTURES_SPRITES.overpassSlogans),
    color: LANDMARK_COLORS.red,
    capHeightM: 0.48,
    x: profile.medianM > 0 ? site.getEdge('right', alongM) / 2 - getAxisOffset(profile) : 0,
    y: bottomM + 0.66,
  };
  const planes = [
    createPlane({ origin: [0, bottomM, lengthM / 2], yAxis: BACKWARD, shade: 0 }, paintSoffit),
    createPlane({ origin: [0, 0, lengthM / 2 - 1], shade: 1 }, (painter) => paintPiers(painter, profile)),
    createPlane({ origin: [0, 0, -lengthM / 2], shade: 0 }, (painter) => {
      paintPiers(painter, profile);
      paintGirder(painter, profile, color);
      paintSignboard(painter, banner);
    }),
  ];
  site.addProp(createModelProp({ widthM, lengthM, planes, sortBiasM: lengthM / 2 }, center));
  addDeckTraffic(site, center);
  addSlabShadow(site, center, { widthM, lengthM, heightM: floorM });
  addLightPool(site, center, getHalfWidth(profile));
}

export const overpass: LandmarkScenery = {
  plot: { lengthM: OVERPASS_PLOT_M, leftM: DECK.widthM / 2, rightM: DECK.widthM / 2 },
  decorateSite: (site) => addOverpass(site, 0),
};
