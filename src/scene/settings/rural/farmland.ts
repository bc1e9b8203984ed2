import { pickItem, pickNumber } from '../../../content/random';
import { RURAL_SPRITES, TREES_SPRITES } from '../../assets.generated';
import { type Band, getEvenPositions } from '../../world/course';
import type { Roadside } from '../../world/types';
import { addDetail, addLotTree, fillLot, isVergeFree, LOT } from '../lot';
import { paintWater } from '../water';
import { addPaddy, type CropStage } from './paddies';

const MIDDLE_DYKE_M = (LOT.frontM + LOT.backM) / 2;
const INNER_FIELD = { fromOffsetM: LOT.frontM, toOffsetM: MIDDLE_DYKE_M };
const OUTER_FIELD = { fromOffsetM: MIDDLE_DYKE_M, toOffsetM: LOT.backM };
const CANAL = { fromOffsetM: 4, toOffsetM: 8 };
const BANK = { color: '#a8966a', widthM: 0.5 };
const AVENUE = {
  spacingM: 10,
  setbackM: 2.1,
  trees: [...TREES_SPRITES.greenTrees, ...TREES_SPRITES.greenTrees, TREES_SPRITES.flameTree],
};
const MARKER_POSTS = { spacingM: 6, setbackM: 1 };
const DYKE_TREE_PROBABILITY = 0.35;
const { coconutPalms, bananaPlants, bamboo, lotuses, ducks } = RURAL_SPRITES;

/** Marker posts line the road wherever it runs beside water. */
function addWaterside(lot: Roadside, band: Band): void {
  lot.paintGround('verge', (painter, random) => paintWater(painter, random, lot, band));
  if (!isVergeFree(lot)) return;
  for (const alongM of getEvenPositions(lot, MARKER_POSTS.spacingM)) {
    addDetail(lot, RURAL_SPRITES.markerPost, [alongM, MARKER_POSTS.setbackM]);
  }
}

export function addRiceFields(lot: Roadside, stages: CropStage[]): void {
  const { random } = lot;
  for (const band of [INNER_FIELD, OUTER_FIELD]) addPaddy(lot, band, pickItem(random, stages));
  if (random() > DYKE_TREE_PROBABILITY) return;
  const setbackM = pickItem(random, [LOT.frontM + 0.6, MIDDLE_DYKE_M, LOT.backM]);
  addLotTree(lot, pickItem(random, coconutPalms), [0.2, setbackM]);
  addLotTree(lot, pickItem(random, bananaPlants), [0, setbackM + 1.6], 0.85);
}

/** Shade trees with whitewashed trunks stand on the verge, in front of the fields. */
export function addAvenue(lot: Roadside, stages: CropStage[]): void {
  const { random } = lot;
  for (const band of [INNER_FIELD, OUTER_FIELD]) addPaddy(lot, band, pickItem(random, stages));
  if (!isVergeFree(lot)) return;
  for (const alongM of getEvenPositions(lot, AVENUE.spacingM))
    addLotTree(lot, pickItem(random, AVENUE.trees), [alongM, AVENUE.setbackM]);
}

export function addCanal(lot: Roadside, stages: CropStage[]): void {
  const { random } = lot;
  fillLot(lot, BANK.color, { ...CANAL, toOffsetM: CANAL.toOffsetM + BANK.widthM });
  addWaterside(lot, CANAL);
  addPaddy(lot, OUTER_FIELD, pickItem(random, stages));
  getEvenPositions(lot, 6).forEach((alongM, index) => {
    const setbackM = index % 2 ? CANAL.fromOffsetM - 0.9 : MIDDLE_DYKE_M - 0.3;
    addLotTree(lot, pickItem(random, coconutPalms), [alongM + pickNumber(random, -2, 2), setbackM]);
  });
  if (random() < 0.5) addDetail(lot, ducks, [lot.lengthM * random(), 6]);
}

export function addLotusPond(lot: Roadside): void {
  const { random } = lot;
  const pond = { fromOffsetM: LOT.frontM + BANK.widthM, toOffsetM: LOT.backM - BANK.widthM };
  fillLot(lot, BANK.color);
  addWaterside(lot, pond);
  getEvenPositions(lot, 1.8).forEach((alongM, index) => {
    const setbackM = 5 + (index % 3) * 3 + pickNumber(random, 0, 2.2);
    addDetail(lot, pickItem(random, lotuses), [alongM, setbackM], { isDecoration: index % 2 === 0 });
  });
  addLotTree(lot, pickItem(random, [bamboo, ...coconutPalms]), [lot.lengthM * random(), LOT.backM + 0.2]);
}

export function addBananaOrchard(lot: Roadside): void {
  const { random } = lot;
  for (const setbackM of [5.6, 10, 14]) {
    fillLot(lot, '#b9a06c', { fromOffsetM: setbackM - 1.2, toOffsetM: setbackM + 1.2 });
    for (const alongM of getEvenPositions(lot, setbackM)) {
      addLotTree(lot, pickItem(random, bananaPlants), [
        alongM + pickNumber(random, -1.5, 1.5),
        setbackM + pickNumber(random, 0, 0.6),
      ]);
    }
  }
}

export function addBambooGrove(lot: Roadside): void {
  const { random } = lot;
  getEvenPositions(lot, 4.5).forEach((alongM, index) =>
    addLotTree(lot, bamboo, [alongM, pickNumber(random, 4.5, 8.5) + (index % 2) * 5]),
  );
  if (random() < 0.4) addDetail(lot, pickItem(random, RURAL_SPRITES.buffaloes), [0, 3.2], { scale: 1.1 });
}
