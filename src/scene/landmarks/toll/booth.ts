import { LANE_WIDTH_M } from '../../../road/crossSection';
import type { Pose } from '../../../road/geometry';
import { CROSSINGS_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import { getCuboidSides } from '../../props/cuboid';
import { createFacet, type Facet } from '../../props/mesh';
import { createModelProp, type Model } from '../../props/model';
import { createPlane } from '../../props/plane';
import { getCenterDistance, type Prop } from '../../props/prop';
import { LANDMARK_COLORS } from '../parts/palette';
import { fillStripes, HAZARD_STRIPES } from '../parts/stripes';

// Lanes keep their width through the station, so a booth is as slim as the gap between two coaches allows.
const BOOTH = { widthM: 0.92, lengthM: 2.4 };
const ROOF = { y: 2.5, widthM: 1.12, heightM: 0.22, lengthM: 2.4 };
const ISLAND = { widthM: 0.64, startM: -6.5, endM: 4.5 };
const WALL_BANDS = [
  { y: 0, heightM: 1.05, color: LANDMARK_COLORS.blue },
  { y: 1.05, heightM: 1.45, color: LANDMARK_COLORS.white },
];
const WINDOW = { y: 1.25, heightM: 1.05, marginM: 0.1, color: '#a9dcec' };
/** A booth beside the camera's lane hides the vehicles beyond it; any other stands behind its neighbours. */
const SORT_BIASES = { adjacentM: -1.5, outerM: 4 };

function createFacets(): Facet[] {
  const window = getCuboidSides({ ...BOOTH, ...WINDOW, lengthM: BOOTH.lengthM - 4 * WINDOW.marginM });
  const roof = getCuboidSides(ROOF);
  const flanks = (['left', 'right'] as const).flatMap((side) => [
    ...WALL_BANDS.map((band) =>
      createFacet(getCuboidSides({ ...BOOTH, ...band })[side], band.color, { shade: 0.7 }),
    ),
    createFacet(window[side], '#7fb9d6', { isEmissive: true }),
    createFacet(roof[side], LANDMARK_COLORS.blue),
  ]);
  return [...flanks, createFacet(roof.top, '#5b9be0')];
}

function paintFront(painter: Painter): void {
  const getBand = (y: number, height: number, width = BOOTH.widthM) => ({ x: -width / 2, y, width, height });
  painter.paintReflective(() => {
    for (const { y, heightM, color } of WALL_BANDS) painter.fillRect(getBand(y, heightM), color);
    painter.fillRect(getBand(0.86, 0.14), LANDMARK_COLORS.gold);
    painter.fillRect(getBand(ROOF.y, ROOF.heightM, ROOF.widthM), LANDMARK_COLORS.blue);
  });
  painter.paintEmissive(() =>
    painter.fillRect(getBand(WINDOW.y, WINDOW.heightM, BOOTH.widthM - 2 * WINDOW.marginM), WINDOW.color),
  );
  painter.drawDecal(CROSSINGS_SPRITES.tollAttendant, { y: WINDOW.y });
}

const BOOTH_MODEL: Model = {
  ...BOOTH,
  facets: createFacets(),
  planes: [createPlane({ origin: [0, 0, -BOOTH.lengthM / 2] }, paintFront)],
};

export function createBooth(pose: Pose): Prop {
  return {
    ...createModelProp(BOOTH_MODEL, pose),
    getSortDistance: (projection) =>
      getCenterDistance(projection) +
      (Math.abs(projection.rightM) < LANE_WIDTH_M ? SORT_BIASES.adjacentM : SORT_BIASES.outerM),
  };
}

/** Paints the island under the booth at `x`, with y along the road. */
export function paintIsland(painter: Painter, x: number): void {
  const { widthM, startM, endM } = ISLAND;
  const getOutline = (insetM: number) => ({
    x: x - widthM / 2 + insetM,
    y: startM + insetM,
    width: widthM - 2 * insetM,
    height: endM - startM - 2 * insetM,
  });
  fillStripes(painter, getOutline(0), { ...HAZARD_STRIPES, stripeM: 0.7 });
  painter.fillRect(getOutline(0.18), LANDMARK_COLORS.concrete);
}
