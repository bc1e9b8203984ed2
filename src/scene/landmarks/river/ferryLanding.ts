import { CITY_SPRITES, RIVER_SPRITES, VILLAGE_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import { createBillboard } from '../../props/spriteProps';
import { addDetail, fillLot } from '../../settings/lot';
import type { LandmarkScenery } from '../../world/types';
import { addLightPool } from '../parts/ground';
import { LANDMARK_COLORS } from '../parts/palette';
import { paintSignboard } from '../parts/signboard';
import { createFlatProp } from '../parts/span';
import { addRiverSide, RIVER_REACH_M } from './river';

const SLIPWAY = { startM: 4, endM: 11, fromOffsetM: 0, toOffsetM: 6.2 };
const FERRY = { alongM: 7, setbackM: 12.4 };
const NAME_BOARD = { alongM: -12, setbackM: 4.2, widthM: 4.4 };

function paintNameBoard(painter: Painter): void {
  for (const x of [-1.6, 1.45]) painter.fillRect({ x, y: 0, width: 0.15, height: 2 }, LANDMARK_COLORS.steel);
  paintSignboard(painter, {
    caption: RIVER_SPRITES.ferryCaption,
    color: LANDMARK_COLORS.teal,
    capHeightM: 0.55,
    y: 2,
  });
}

export const ferryLanding: LandmarkScenery = {
  plot: { rightM: RIVER_REACH_M },
  decorateSite(site) {
    const quay = site.roadsides.right;
    const shore = addRiverSide(site, 'right');
    fillLot(shore, LANDMARK_COLORS.concrete, { fromOffsetM: 2, toOffsetM: 2.8 });
    fillLot(quay, LANDMARK_COLORS.concrete, SLIPWAY);
    site.addProp(createBillboard(RIVER_SPRITES.ferry, quay.getPose(FERRY.alongM, FERRY.setbackM)));
    site.addProp(
      createFlatProp(quay.getPose(NAME_BOARD.alongM, NAME_BOARD.setbackM), NAME_BOARD, paintNameBoard),
    );
    addDetail(quay, RIVER_SPRITES.sampan, [-5, 9]);
    addDetail(quay, VILLAGE_SPRITES.villagers[0], [5, 4.6]);
    CITY_SPRITES.bikesFacingRight
      .slice(0, 3)
      .forEach((bike, index) => addDetail(quay, bike, [5.5 + 2 * index, 2.6]));
    addLightPool(site, quay.getPose(FERRY.alongM, SLIPWAY.toOffsetM), 7);
  },
};
