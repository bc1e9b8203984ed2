import { SUBURB_SPRITES, TREES_SPRITES, VILLAGE_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import { createBillboard, createPanel } from '../../props/spriteProps';
import { addBuilding, type Building } from '../../settings/building';
import { addFence, paintYardWall } from '../../settings/fence';
import { paintShutteredWall, STOREY_M } from '../../settings/houses';
import { addDetail, addLotTree, fillLot, type LotPosition } from '../../settings/lot';
import type { LandmarkScenery } from '../../world/types';
import { addLightPool } from '../parts/ground';
import { LANDMARK_COLORS } from '../parts/palette';
import { paintSignboard } from '../parts/signboard';

const HALF_LENGTH_M = 21;
const WALL_SETBACK_M = 3;
/** The gate is turned towards the driver, at the far end of a forecourt. */
const GATE = { alongM: -2, setbackM: 5.8, turnRad: 0.35 };
// prettier-ignore
const PUPIL_POSITIONS: LotPosition[] = [[-14, 1.9], [-12.5, 2.7], [-9, 4.2], [-7, 2.2], [-5.5, 5.6], [-4, 4.6], [3, 6.4], [7, 8]];

const CLASSROOMS: Building = {
  widthM: 19,
  lengthM: 8,
  heightM: 3 * STOREY_M + 1.3,
  wallColor: '#ffcb57',
  roof: { shape: 'hip', ridgeAxis: 'x', riseM: 2.8, color: '#dc6a42', overhangM: 0.8 },
  paintWall(painter, wall) {
    paintShutteredWall(painter, wall, { shutterColor: '#1f7f6c', seed: 1 });
    if (wall.side !== 'near') return;
    paintSignboard(painter, {
      caption: VILLAGE_SPRITES.schoolMotto,
      color: LANDMARK_COLORS.red,
      capHeightM: 0.56,
      y: 3 * STOREY_M + 0.15,
    });
  },
};

function paintSchoolWall(painter: Painter, lengthM: number): void {
  paintYardWall(painter, lengthM, {
    wall: CLASSROOMS.wallColor,
    bars: LANDMARK_COLORS.blue,
    caps: CLASSROOMS.roof.color,
  });
}

export const school: LandmarkScenery = {
  plot: { lengthM: 2 * HALF_LENGTH_M, rightM: 26 },
  decorateSite(site) {
    const yard = site.roadsides.right;
    const { schoolGate, pupils } = VILLAGE_SPRITES;
    const gatePose = yard.getPose(GATE.alongM, GATE.setbackM);
    fillLot(yard, '#e6b48c', { startM: -HALF_LENGTH_M, endM: HALF_LENGTH_M, toOffsetM: 26 });
    addBuilding(site, CLASSROOMS, yard.getPose(16, 4.4 + CLASSROOMS.widthM / 2));
    site.addProp(createPanel(schoolGate, { ...gatePose, yawRad: gatePose.yawRad + GATE.turnRad }));
    addFence(yard, {
      setbackM: WALL_SETBACK_M,
      startM: GATE.alongM + 1,
      endM: HALF_LENGTH_M,
      sortBiasM: 2,
      paint: paintSchoolWall,
    });
    site.addProp(createBillboard(SUBURB_SPRITES.flagpole, yard.getPose(8, 6.4), { scale: 1.8 }));
    addLotTree(yard, TREES_SPRITES.flameTree, [-2, 12.5], 1.05);
    addLotTree(yard, TREES_SPRITES.flameTree, [-12, 17], 1.15);
    for (const setbackM of [9.8, 11.9, 14]) addDetail(yard, TREES_SPRITES.shrubs[1], [-3.4, setbackM]);
    SUBURB_SPRITES.pennants.forEach((pennant, index) =>
      addDetail(yard, pennant, [2 + 2.6 * index, WALL_SETBACK_M + 0.2]),
    );
    PUPIL_POSITIONS.forEach((position, index) => addDetail(yard, pupils[index % pupils.length], position));
    addLightPool(site, gatePose, 8);
  },
};
