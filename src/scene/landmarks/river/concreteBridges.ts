import { SUBURB_SPRITES } from '../../assets.generated';
import type { Color } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import { addDetail } from '../../settings/lot';
import { addStreetLamp } from '../../settings/streetLamp';
import { fillBand, getEvenPositions } from '../../world/course';
import { SIDES } from '../../world/stripGeometry';
import type { LandmarkSite, Stretch } from '../../world/types';
import { LANDMARK_COLORS } from '../parts/palette';
import { createBridge, fillCarriageway } from './deck';

export const FOOTWAY = { footwayM: 0.9, footwayColor: '#e4dacb' };

const POST_SPACING_M = 2.2;
// Oncoming vehicles keep their lane, so the kerbs can come in no further.
const NARROW_KERB = { insetM: 0.42, stripeM: 1 };

export function paintConcreteParapet(painter: Painter, lengthM: number, railColor: Color): void {
  painter.fillRect({ x: 0, y: 0, width: lengthM, height: 0.32 }, LANDMARK_COLORS.white);
  for (const y of [0.55, 0.9]) painter.fillRect({ x: 0, y, width: lengthM, height: 0.14 }, railColor);
  for (const centerM of getEvenPositions({ lengthM }, POST_SPACING_M)) {
    const post = { x: centerM - 0.25, y: 0, width: 0.5, height: 1.2 };
    painter.fillRect(post, LANDMARK_COLORS.white);
    painter.fillRect({ ...post, y: 1.05, height: 0.2 }, railColor);
  }
}

function addLampsAndFlags(site: LandmarkSite): void {
  const { lengthM } = site.section;
  for (const side of SIDES) {
    const roadside = site.roadsides[side];
    addStreetLamp(roadside, lengthM * (side === 'left' ? -0.2 : 0.2), FOOTWAY.footwayM);
    for (const ratio of [-0.35, 0, 0.35])
      addDetail(roadside, SUBURB_SPRITES.flagpole, [lengthM * ratio, FOOTWAY.footwayM], { scale: 0.75 });
  }
}

/** One unmarked track between striped kerbs. */
function paintSingleTrack(painter: Painter, stretch: Stretch): void {
  const { insetM, stripeM } = NARROW_KERB;
  const kerb = { fromOffsetM: -insetM, toOffsetM: 0 };
  fillCarriageway(painter, stretch, '#a9a4a6');
  for (const offsetM of [-1.25, 0.55])
    fillCarriageway(painter, stretch, '#9b979d', { fromOffsetM: offsetM, toOffsetM: offsetM + 0.7 });
  painter.paintReflective(() => {
    for (const roadside of Object.values(stretch.roadsides)) {
      fillBand(painter, roadside, kerb, LANDMARK_COLORS.gold);
      for (const endM of getEvenPositions(stretch, 2 * stripeM)) {
        fillBand(painter, roadside, { ...kerb, startM: endM - stripeM, endM }, LANDMARK_COLORS.black);
      }
    }
  });
}

export const bridge = createBridge({
  ...FOOTWAY,
  paintParapet: (painter, lengthM) => paintConcreteParapet(painter, lengthM, '#3f8fd0'),
  decorateSite: addLampsAndFlags,
});

export const narrowBridge = createBridge({
  ...FOOTWAY,
  footwayM: 0,
  paintParapet: (painter, lengthM) => paintConcreteParapet(painter, lengthM, LANDMARK_COLORS.red),
  paintDeck: paintSingleTrack,
});
