import { pickItem, pickNumber } from '../../../content/random';
import { RURAL_SPRITES, SUBURB_SPRITES, TREES_SPRITES } from '../../assets.generated';
import { mixColors } from '../../graphics/color';
import { addLightPool } from '../../landmarks/parts/ground';
import { createPanel } from '../../props/spriteProps';
import { getEvenPositions } from '../../world/course';
import type { Roadside } from '../../world/types';
import { addBuilding, type Building } from '../building';
import { addFence, paintYardWall } from '../fence';
import { createCottage, createVilla } from '../houses';
import { addDetail, fillLot, LOT, plantTree } from '../lot';
import { GATE_WIDTH_M } from './dimensions';

/** Pavement life stands nearer than this along a lot, and whatever is behind the wall stands further. */
export const WALL_SORT_BIAS_M = 2.5;

const VILLA_PROBABILITY = 0.35;
const GATE_START_M = 2.4;
const YARD_COLORS = ['#e0a57c', '#ecd9bc', '#d9cfc4'];
const BAR_COLORS = ['#1f7f6c', '#2f6f9f', '#fff6e4', '#3d4157'];
const VEGETABLE_BED = { setbacksM: [4.2, 6.2, 8.2], halfWidthM: 0.7, color: '#a88a62' };
const TALL_TREES = [
  ...TREES_SPRITES.greenTrees,
  ...RURAL_SPRITES.coconutPalms,
  TREES_SPRITES.flameTree,
  SUBURB_SPRITES.arecaPalms,
  SUBURB_SPRITES.arecaPalms,
];
const YARD_ORNAMENTS = [
  SUBURB_SPRITES.bougainvillea,
  SUBURB_SPRITES.bougainvillea,
  SUBURB_SPRITES.flagpole,
  RURAL_SPRITES.bananaPlants[0],
  ...TREES_SPRITES.shrubs,
];

function addGatedWall(lot: Roadside, { wallColor, roof }: Building): void {
  const gate = pickItem(lot.random, SUBURB_SPRITES.gates);
  const colors = {
    wall: mixColors(wallColor, '#fff6e4', 0.5),
    bars: pickItem(lot.random, BAR_COLORS),
    caps: roof.color,
  };
  const gateEndM = GATE_START_M + GATE_WIDTH_M;
  addFence(lot, {
    setbackM: LOT.frontM,
    sortBiasM: WALL_SORT_BIAS_M,
    paint(painter, lengthM) {
      paintYardWall(painter, GATE_START_M, colors);
      painter.paintTransformed({ x: gateEndM }, () => paintYardWall(painter, lengthM - gateEndM, colors));
      painter.drawDecal(gate, { x: GATE_START_M + GATE_WIDTH_M / 2 });
    },
  });
}

/** Adds a house at the far end of its yard, where a driver sees it. */
export function addHome(lot: Roadside): void {
  const { random, lengthM } = lot;
  const house = (random() < VILLA_PROBABILITY ? createVilla : createCottage)(random);
  const yardEndM = lengthM - house.lengthM - 0.8;
  const setbackM = pickNumber(random, 3.8, 6);
  fillLot(lot, pickItem(random, YARD_COLORS), { startM: GATE_START_M, toOffsetM: setbackM + house.widthM });
  addBuilding(lot, house, lot.getPose(yardEndM + house.lengthM / 2, setbackM + house.widthM / 2));
  addGatedWall(lot, house);
  addDetail(lot, pickItem(random, YARD_ORNAMENTS), [yardEndM - 1, LOT.frontM + 1.1]);
  plantTree(lot, pickItem(random, TALL_TREES), [WALL_SORT_BIAS_M, pickNumber(random, 6, 12)], 0.95);
  addLightPool(lot, lot.getPose(GATE_START_M + GATE_WIDTH_M / 2, LOT.frontM + 1), 4.5);
}

export function addGarden(lot: Roadside): void {
  const { random } = lot;
  const { setbacksM, halfWidthM, color } = VEGETABLE_BED;
  for (const setbackM of setbacksM)
    fillLot(lot, color, {
      startM: 0.8,
      endM: lot.lengthM - 0.8,
      fromOffsetM: setbackM - halfWidthM,
      toOffsetM: setbackM + halfWidthM,
    });
  for (const alongM of getEvenPositions(lot, 6)) {
    addDetail(lot, pickItem(random, TREES_SPRITES.shrubs), [alongM, LOT.frontM + 0.8], { scale: 0.8 });
    plantTree(lot, pickItem(random, RURAL_SPRITES.bananaPlants), [
      alongM,
      pickItem(random, setbacksM.slice(1)),
    ]);
    plantTree(lot, pickItem(random, TALL_TREES), [alongM, pickNumber(random, 10, 14)]);
  }
}

/** Adds a lawn with a slogan, a row of pennants and a shade tree. */
export function addCommon(lot: Roadside): void {
  const { random, lengthM } = lot;
  const { pennants, sloganBoards } = SUBURB_SPRITES;
  const boardPose = lot.getPose(lengthM * 0.3, 4.8);
  if (lot.isNearSign(boardPose)) return addGarden(lot);
  lot.addProp(createPanel(pickItem(random, sloganBoards), boardPose, { hasTwoFronts: true }));
  pennants.forEach((pennant, index) =>
    addDetail(lot, pennant, [lengthM * (0.45 + index * 0.16), LOT.frontM]),
  );
  addDetail(lot, pickItem(random, TREES_SPRITES.shrubs), [lengthM * 0.25, 4.8]);
  plantTree(lot, TREES_SPRITES.flameTree, [lengthM * 0.7, 8], 1.1);
  plantTree(lot, pickItem(random, TALL_TREES), [lengthM * 0.4, 13]);
}
