import { CITY_SPRITES, SUBURB_SPRITES, VILLAGE_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import { createBillboard } from '../../props/spriteProps';
import { addBuilding, type Building, type Wall } from '../../settings/building';
import { fillWindow } from '../../settings/city/facade';
import { addDetail, fillLot, type LotPosition } from '../../settings/lot';
import { getEvenPositions } from '../../world/course';
import type { LandmarkScenery } from '../../world/types';
import { addLightPool } from '../parts/ground';
import { LANDMARK_COLORS } from '../parts/palette';
import { paintSignboard } from '../parts/signboard';
import { fillStripes } from '../parts/stripes';

const HALF_LENGTH_M = 21;
const CLOCK = { x: 0, y: 7.4, radius: 0.75 };
// prettier-ignore
const POSITIONS = {
  produceStalls: [[-16, 4.4], [-9, 4.1], [-2, 4.3], [-13, 8.6], [-5, 8.2], [2, 9.4], [-9, 12.8], [0, 13.6]],
  vendors: [[-19, 2.2], [-5.5, 2.1], [4, 3.4]],
  villagers: [[-17.5, 5.6], [-12.5, 2.3], [-11, 6.2], [-3.5, 6], [1, 2.4], [6, 6.4], [7, 9]],
  bikes: [[9, 2.2], [10.2, 2.2], [11.4, 2.2], [12.6, 2.2]],
} satisfies Record<string, LotPosition[]>;

function paintClock(painter: Painter): void {
  const { x, y, radius } = CLOCK;
  painter.fillOval({ x, y, radius: radius + 0.16 }, LANDMARK_COLORS.wood);
  painter.paintEmissive(() => painter.fillOval(CLOCK, LANDMARK_COLORS.white));
  painter.fillLine({ from: [x, y], to: [x, y + 0.6], width: 0.1 }, LANDMARK_COLORS.black);
  painter.fillLine({ from: [x, y], to: [x - 0.38, y - 0.2], width: 0.1 }, LANDMARK_COLORS.black);
}

function paintHallWall(painter: Painter, { widthM, isGableEnd }: Wall): void {
  const x = -widthM / 2;
  for (const bayM of getEvenPositions({ lengthM: widthM }, 4)) {
    painter.fillRect({ x: x + bayM - 1.65, y: 0, width: 3.3, height: 3.4 }, LANDMARK_COLORS.white);
    fillWindow(
      painter,
      { x: x + bayM - 1.4, y: 0, width: 2.8, height: 3.2 },
      { color: '#6a4a48', isLit: true },
    );
  }
  fillStripes(
    painter,
    { x, y: 3, width: widthM, height: 0.65 },
    { baseColor: LANDMARK_COLORS.teal, stripeColor: LANDMARK_COLORS.white, stripeM: 0.6 },
  );
  if (!isGableEnd) return;
  paintClock(painter);
  paintSignboard(painter, {
    caption: VILLAGE_SPRITES.marketName,
    color: LANDMARK_COLORS.red,
    capHeightM: 0.85,
    y: 4.95,
  });
  painter.drawDecal(SUBURB_SPRITES.flagpole, { y: 9.4, scale: 0.7 });
}

const HALL: Building = {
  widthM: 12,
  lengthM: 11,
  heightM: 6.2,
  wallColor: '#ffdf94',
  roof: { shape: 'gable', ridgeAxis: 'z', riseM: 3.3, color: '#dc6a42', overhangM: 0.6 },
  paintWall: paintHallWall,
};

export const market: LandmarkScenery = {
  plot: { lengthM: 2 * HALF_LENGTH_M, rightM: 18 },
  decorateSite(site) {
    const square = site.roadsides.right;
    const { produceStalls, villagers } = VILLAGE_SPRITES;
    fillLot(square, '#e2c49c', {
      startM: -HALF_LENGTH_M,
      endM: HALF_LENGTH_M,
      fromOffsetM: 0.8,
      toOffsetM: 18,
    });
    addBuilding(site, HALL, square.getPose(15, 3.8 + HALL.widthM / 2));
    POSITIONS.produceStalls.forEach((position, index) =>
      site.addProp(createBillboard(produceStalls[index % produceStalls.length], square.getPose(...position))),
    );
    POSITIONS.vendors.forEach((position, index) => addDetail(square, CITY_SPRITES.stalls[index], position));
    POSITIONS.villagers.forEach((position, index) =>
      addDetail(square, villagers[index % villagers.length], position),
    );
    POSITIONS.bikes.forEach((position, index) =>
      addDetail(square, CITY_SPRITES.bikesFacingRight[index], position),
    );
    for (const alongM of [-12, 3]) addLightPool(site, square.getPose(alongM, 5), 9);
  },
};
