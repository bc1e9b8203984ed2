import { RURAL_SPRITES, SUBURB_SPRITES, TREES_SPRITES, VILLAGE_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import { createBillboard, createPanel } from '../../props/spriteProps';
import { addFence, paintYardWall } from '../../settings/fence';
import { addDetail, addLotTree, fillLot, type LotPosition } from '../../settings/lot';
import { paintWater } from '../../settings/water';
import type { LandmarkScenery } from '../../world/types';
import { addLightPool } from '../parts/ground';

const HALF_LENGTH_M = 21;
const WALL_SETBACK_M = 2.9;
const POND = { startM: -19, endM: -7, fromOffsetM: 3.2, toOffsetM: 15 };
// prettier-ignore
const LOTUS_POSITIONS: LotPosition[] = [[-17, 5.4], [-15, 10], [-13, 6], [-11, 12], [-9, 5.5], [-8.5, 9]];

function paintPagodaWall(painter: Painter, lengthM: number): void {
  paintYardWall(painter, lengthM, { wall: '#f3d79a', bars: '#b5332b', caps: '#dc6a42' });
}

export const pagoda: LandmarkScenery = {
  plot: { lengthM: 2 * HALF_LENGTH_M, rightM: 22 },
  decorateSite(site) {
    const court = site.roadsides.right;
    const gatePose = court.getPose(0, WALL_SETBACK_M + 4.4);
    fillLot(court, '#cfc6b8', { startM: -HALF_LENGTH_M, endM: HALF_LENGTH_M, toOffsetM: 20 });
    court.paintGround('verge', (painter, random) => paintWater(painter, random, court, POND));
    LOTUS_POSITIONS.forEach((position, index) =>
      addDetail(court, RURAL_SPRITES.lotuses[index % 2], position),
    );
    site.addProp(createPanel(VILLAGE_SPRITES.pagodaGate, gatePose));
    site.addProp(createBillboard(VILLAGE_SPRITES.pagodaTower, court.getPose(17, 6.6), { scale: 1.1 }));
    addFence(court, {
      setbackM: WALL_SETBACK_M,
      startM: 0,
      endM: HALF_LENGTH_M,
      sortBiasM: 3,
      paint: paintPagodaWall,
    });
    addLotTree(court, TREES_SPRITES.greenTrees[1], [8, 16], 1.6);
    addLotTree(court, TREES_SPRITES.blossomTree, [-2, 15]);
    addLotTree(court, SUBURB_SPRITES.arecaPalms, [12, 11], 1.2);
    addLightPool(site, gatePose, 8);
  },
};
