import { RIVER_SPRITES, RURAL_SPRITES } from '../../assets.generated';
import { setOpacity } from '../../graphics/color';
import { getRampRatio } from '../../interpolation';
import { createBillboard } from '../../props/spriteProps';
import { addDetail } from '../../settings/lot';
import { paintRipples, WATER_COLORS } from '../../settings/water';
import { fillBand, getEvenPositions } from '../../world/course';
import { SIDES } from '../../world/stripGeometry';
import type { LandmarkScenery, LandmarkSite, Stretch } from '../../world/types';
import { fillCarriageway } from './deck';
import { addRiverSide, BANK_M } from './river';

const POST = { spacingM: 5, setbackM: 0.35, scale: 0.85, maxDepthM: 130 };
const SPRAY = { fullSpeedKmh: 30, pulseRadPerSec: 22, pulseRatio: 0.06, sortBiasM: 4 };

/** Floods a concrete slab between the banks, and marks its edges with depth posts. */
function addFloodedSlab(stretch: Stretch): void {
  const { strip, lengthM, roadsides } = stretch;
  const range = {
    startM: Math.max(0, BANK_M - stretch.startM),
    endM: Math.min(lengthM, strip.lengthM - BANK_M - stretch.startM),
  };
  const water = { ...range, fromOffsetM: stretch.getEdge('left', 0), toOffsetM: stretch.getEdge('right', 0) };
  stretch.paintGround('overlay', (painter, random) => {
    fillCarriageway(painter, stretch, '#b5b0ac');
    fillCarriageway(painter, stretch, '#7fbfc4', range);
    paintRipples(painter, random, stretch, water);
    for (const side of SIDES)
      fillBand(
        painter,
        roadsides[side],
        { ...range, fromOffsetM: -0.1, toOffsetM: 0.2 },
        setOpacity(WATER_COLORS.ripple, 0.7),
      );
  });
  for (const side of SIDES) {
    for (const alongM of getEvenPositions(stretch, POST.spacingM)) {
      stretch.addProp(
        createBillboard(RIVER_SPRITES.stripedPost, roadsides[side].getPose(alongM, POST.setbackM), POST),
      );
    }
  }
}

function addSpray(site: LandmarkSite): void {
  const { startM, lengthM } = site.section;
  site.addAnimation(({ simulation: { car }, camera, timeSec }) => {
    const alongM = camera.distanceM - startM - lengthM / 2;
    const strength =
      getRampRatio(lengthM / 2 - Math.abs(alongM), BANK_M, 2 * BANK_M) *
      getRampRatio(car.speedKmh, 0, SPRAY.fullSpeedKmh);
    if (strength === 0) return [];
    const scale = strength * (1 + SPRAY.pulseRatio * Math.sin(timeSec * SPRAY.pulseRadPerSec));
    return [
      createBillboard(RIVER_SPRITES.spray, site.getPose(alongM - 1, car.lateralM), {
        scale,
        sortBiasM: SPRAY.sortBiasM,
      }),
    ];
  });
}

export const ford: LandmarkScenery = {
  replacedSides: SIDES,
  decorateStretch: addFloodedSlab,
  decorateSite(site) {
    for (const side of SIDES) addRiverSide(site, side);
    addDetail(site.roadsides.right, RURAL_SPRITES.ducks, [4, 4]);
    addDetail(site.roadsides.left, RURAL_SPRITES.egrets, [12, 4], { scale: 1.3 });
    addSpray(site);
  },
};
