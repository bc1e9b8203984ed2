import { pickItem, pickNumber } from '../../../content/random';
import { RURAL_SPRITES, SUBURB_SPRITES, TREES_SPRITES } from '../../assets.generated';
import { mixColors } from '../../graphics/color';
import { addLightPool } from '../../landmarks/parts/ground';
import { createBillboard, createPanel } from '../../props/spriteProps';
import { getEvenPositions } from '../../world/course';
import type { Roadside } from '../../world/types';
import { addBuilding, type Building } from '../building';
import { addFence, paintYardWall } from '../fence';
import { createCottage, createVilla } from '../houses';
import { addDetail, addLotTree, fillLot, LOT } from '../lot';

/** The bias sorts a wall next to its building, with no sprite between them, so that they share a GPU draw. */
export const YARD_WALL = { setbackM: LOT.frontM, maxDepthM: 100, sortBiasM: 4 };
export const DETAIL_DEPTH_M = 96;

const PROBABILITIES = { villa: 0.35, ornament: 0.6, tree: 0.7 };
const GATE = { alongM: 3.2, setbackM: 3.85, scale: 0.88, maxDepthM: 88 };
const HEDGE = { setbackM: 6.7, scale: 1.15, maxDepthM: 48 };
const YARD_COLORS = ['#e0a57c', '#ecd9bc', '#d9cfc4'];
const BAR_COLORS = ['#1f7f6c', '#2f6f9f', '#fff6e4', '#3d4157'];
const GARDEN_BEDS = { setbacksM: [3.6, 5.8, 8], halfWidthM: 0.7, color: '#a88a62' };
const BED_PLANTS = { spacingM: 3.2, scale: 0.62, maxDepthM: 56 };
const TALL_TREES = [
  ...TREES_SPRITES.greenTrees,
  ...RURAL_SPRITES.coconutPalms,
  TREES_SPRITES.flameTree,
  SUBURB_SPRITES.arecaPalms,
  SUBURB_SPRITES.arecaPalms,
];
const YARD_ORNAMENTS = [SUBURB_SPRITES.bougainvillea, SUBURB_SPRITES.bougainvillea, SUBURB_SPRITES.flagpole];

/** The gate stands across a driveway, because a gate in line with the wall would be seen edge on. */
function addGatedWall(lot: Roadside, { wallColor, roof }: Building): void {
  const { random } = lot;
  const colors = {
    wall: mixColors(wallColor, '#fff6e4', 0.5),
    bars: pickItem(random, BAR_COLORS),
    caps: roof.color,
  };
  const gatePose = lot.getPose(GATE.alongM, GATE.setbackM);
  // Only at a junction is a gate seen from its side. Elsewhere a billboard looks the same and saves 3 calls.
  const createGate = lot.section.junction ? createPanel : createBillboard;
  lot.addProp(createGate(pickItem(random, SUBURB_SPRITES.gates), gatePose, GATE));
  addLightPool(lot, gatePose, 4.5);
  addFence(lot, {
    ...YARD_WALL,
    startM: GATE.alongM,
    paint: (painter, lengthM) => paintYardWall(painter, lengthM, colors),
  });
  addDetail(lot, pickItem(random, TREES_SPRITES.shrubs), [GATE.alongM + 0.2, HEDGE.setbackM], HEDGE);
}

/** Adds a house at the far end of its yard, where a driver sees it. */
export function addHome(lot: Roadside): void {
  const { random, lengthM } = lot;
  const house = (random() < PROBABILITIES.villa ? createVilla : createCottage)(random);
  const yardEndM = lengthM - house.lengthM - 0.8;
  const setbackM = pickNumber(random, 3.8, 6);
  fillLot(lot, pickItem(random, YARD_COLORS), { toOffsetM: setbackM + house.widthM });
  addBuilding(
    lot,
    { ...house, detailDepthM: DETAIL_DEPTH_M },
    lot.getPose(yardEndM + house.lengthM / 2, setbackM + house.widthM / 2),
  );
  addGatedWall(lot, house);
  if (random() < PROBABILITIES.ornament) {
    addDetail(lot, pickItem(random, YARD_ORNAMENTS), [
      GATE.alongM + 1,
      GATE.setbackM + pickNumber(random, -0.4, 1.6),
    ]);
  }
  if (random() < PROBABILITIES.tree) {
    addLotTree(lot, pickItem(random, TALL_TREES), [1, pickNumber(random, 7.5, 12)], 0.95);
  }
}

export function addGarden(lot: Roadside): void {
  const { random } = lot;
  const { setbacksM, halfWidthM, color } = GARDEN_BEDS;
  for (const setbackM of setbacksM)
    fillLot(lot, color, {
      startM: 0.8,
      endM: lot.lengthM - 0.8,
      fromOffsetM: setbackM - halfWidthM,
      toOffsetM: setbackM + halfWidthM,
    });
  for (const alongM of getEvenPositions(lot, 7)) {
    addLotTree(lot, pickItem(random, RURAL_SPRITES.bananaPlants), [
      alongM,
      pickItem(random, setbacksM.slice(1)),
    ]);
  }
  const crop = pickItem(random, TREES_SPRITES.shrubs);
  for (const alongM of getEvenPositions(lot, BED_PLANTS.spacingM))
    addDetail(lot, crop, [alongM, setbacksM[0]], BED_PLANTS);
  addLotTree(lot, pickItem(random, TALL_TREES), [lot.lengthM / 2, pickNumber(random, 10, 14)]);
}

/** Adds a lawn with a slogan, a row of pennants and a shade tree. */
export function addSloganLawn(lot: Roadside, sloganIndex: number): void {
  const { random, lengthM } = lot;
  const { pennants, sloganBoards } = SUBURB_SPRITES;
  const boardPose = lot.getPose(lengthM * 0.3, 4.8);
  if (lot.isNearSign(boardPose)) return addGarden(lot);
  lot.addProp(
    createPanel(sloganBoards[sloganIndex % sloganBoards.length], boardPose, { hasTwoFronts: true }),
  );
  pennants.forEach((pennant, index) =>
    addDetail(lot, pennant, [lengthM * (0.45 + index * 0.16), LOT.frontM]),
  );
  addDetail(lot, pickItem(random, TREES_SPRITES.shrubs), [lengthM * 0.25, 4.8]);
  addLotTree(lot, TREES_SPRITES.flameTree, [lengthM * 0.7, 8], 1.1);
  addLotTree(lot, pickItem(random, TALL_TREES), [lengthM * 0.4, 13]);
}
