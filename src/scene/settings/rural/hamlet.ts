import { pickItem, pickNumber } from '../../../content/random';
import { RURAL_SPRITES, SUBURB_SPRITES, TREES_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import { addLightPool } from '../../landmarks/parts/ground';
import { createPanel } from '../../props/spriteProps';
import { getEvenPositions } from '../../world/course';
import type { Roadside } from '../../world/types';
import { addBuilding } from '../building';
import { addFence } from '../fence';
import { createCottage } from '../houses';
import { addDetail, addLotTree, fillLot, LOT } from '../lot';
import { addBambooGrove } from './farmland';

const YARD_COLOR = '#e0a57c';
const GATE = { setbackM: 6.4, alongM: 7, laneHalfWidthM: 1.2 };
const BAMBOO_FENCE = { color: '#d9bf7c', picketSpacingM: 0.75 };

function paintBambooFence(painter: Painter, lengthM: number): void {
  getEvenPositions({ lengthM }, BAMBOO_FENCE.picketSpacingM).forEach((x, index) =>
    painter.fillRect({ x, y: 0, width: 0.34, height: index % 2 ? 1.05 : 1.25 }, BAMBOO_FENCE.color),
  );
  for (const y of [0.35, 0.8]) painter.fillRect({ x: 0, y, width: lengthM, height: 0.08 }, '#a88a52');
}

export function addFarmstead(lot: Roadside): void {
  const { random, lengthM } = lot;
  if (lengthM < LOT.minBuildingM) return addBambooGrove(lot);
  const house = createCottage(random);
  const yardEndM = lengthM - house.lengthM - 1;
  const setbackM = pickNumber(random, 4.6, 6.5);
  fillLot(lot, YARD_COLOR, { startM: 1, endM: yardEndM, fromOffsetM: 4, toOffsetM: 13 });
  fillLot(lot, YARD_COLOR, { startM: 1, endM: 3.4, fromOffsetM: 0.8, toOffsetM: 4.1 });
  // Rice is spread in the yard to dry.
  fillLot(lot, '#f6d35c', { startM: 2, endM: yardEndM - 1.2, fromOffsetM: 6.5, toOffsetM: 11 });
  addBuilding(lot, house, lot.getPose(yardEndM + house.lengthM / 2, setbackM + house.widthM / 2));
  addFence(lot, { setbackM: LOT.frontM, startM: 3.6, sortBiasM: 0, maxDepthM: 100, paint: paintBambooFence });
  addLightPool(lot, lot.getPose(yardEndM, setbackM + 1), 7);
  const { haystack, bananaPlants, bamboo, coconutPalms } = RURAL_SPRITES;
  addDetail(lot, pickItem(random, [haystack, haystack, ...bananaPlants]), [4.6, 4.4], {
    scale: 0.85,
    maxDepthM: 130,
  });
  addLotTree(lot, pickItem(random, [SUBURB_SPRITES.arecaPalms, ...coconutPalms]), [
    0.4,
    pickNumber(random, 6, 12),
  ]);
  addLotTree(lot, bamboo, [yardEndM - 2, LOT.backM - 0.5], 1.15);
}

/** Adds a gate beside a banyan, and the brick lane that leads through it. */
export function addVillageGate(lot: Roadside): void {
  if (lot.lengthM < LOT.minBuildingM) return addBambooGrove(lot);
  const { setbackM, alongM, laneHalfWidthM } = GATE;
  const toOffsetM = setbackM + laneHalfWidthM;
  fillLot(lot, YARD_COLOR, { startM: 1, endM: 4.5, fromOffsetM: 0.8, toOffsetM });
  fillLot(lot, YARD_COLOR, {
    startM: 1,
    endM: lot.lengthM + 1,
    fromOffsetM: setbackM - laneHalfWidthM,
    toOffsetM,
  });
  lot.addProp(createPanel(SUBURB_SPRITES.villageGate, lot.getPose(alongM, setbackM), { hasTwoFronts: true }));
  addLightPool(lot, lot.getPose(alongM - 1, setbackM), 7);
  addLotTree(lot, TREES_SPRITES.greenTrees[1], [alongM + 3, setbackM + 4.6], 1.5);
  addLotTree(lot, RURAL_SPRITES.bamboo, [alongM, LOT.backM - 1]);
  addDetail(lot, RURAL_SPRITES.carryingFarmer, [alongM - 3, setbackM - 1]);
}
