import { pickItem, pickNumber } from '../../../content/random';
import { EXPRESSWAY_SPRITES, TREES_SPRITES } from '../../assets.generated';
import type { Sprite } from '../../graphics/sprite';
import { createBillboard } from '../../props/spriteProps';
import { getEvenPositions } from '../../world/course';
import type { Roadside } from '../../world/types';
import { plantTree } from '../lot';
import { addBananaOrchard, addCanal, addLotusPond, addRiceFields } from '../rural/farmland';
import { CROP_STAGES } from '../rural/paddies';
import { addWindTurbine } from './windTurbine';

const { flooded, green, ripe } = CROP_STAGES;
const KARST = { minGapM: 7, maxGapM: 20 };
const TREE_SPACING_M = 8;

function isEvenStretch({ stretch }: Roadside): boolean {
  return stretch !== null && stretch.index % 2 === 0;
}

function addKarstFields(lot: Roadside): void {
  const { random } = lot;
  addRiceFields(lot, [flooded, ripe, ripe]);
  if (!isEvenStretch(lot)) return;
  const tower = pickItem(random, EXPRESSWAY_SPRITES.karstTowers);
  const scale = pickNumber(random, 0.7, 1.05);
  const radiusM = (tower.bounds.width * scale) / 2;
  const pose = lot.getPose(0, radiusM + pickNumber(random, KARST.minGapM, KARST.maxGapM));
  if (lot.getClearance(pose) > radiusM) lot.addProp(createBillboard(tower, pose, { scale }));
}

function addWindFarm(lot: Roadside): void {
  addRiceFields(lot, [green, flooded]);
  if (isEvenStretch(lot)) addWindTurbine(lot, pickItem(lot.random, [16, 25]));
}

function addTreeBelt(lot: Roadside, trees: Sprite[]): void {
  const { random } = lot;
  for (const alongM of getEvenPositions(lot, TREE_SPACING_M)) {
    plantTree(lot, pickItem(random, trees), [alongM, pickNumber(random, 4.5, 6)]);
    plantTree(
      lot,
      pickItem(random, TREES_SPRITES.greenTrees),
      [alongM + 3, pickNumber(random, 10, 15)],
      1.15,
    );
  }
}

export const LAND_USES: ((lot: Roadside) => void)[] = [
  (lot) => addRiceFields(lot, [green, ripe]),
  (lot) => addCanal(lot, [green, ripe]),
  (lot) => addTreeBelt(lot, [TREES_SPRITES.flameTree]),
  (lot) => addTreeBelt(lot, [TREES_SPRITES.blossomTree, ...TREES_SPRITES.greenTrees]),
  addKarstFields,
  addKarstFields,
  addKarstFields,
  addWindFarm,
  addLotusPond,
  addBananaOrchard,
];
