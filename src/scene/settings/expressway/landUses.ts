import { pickItem, pickNumber } from '../../../content/random';
import { EXPRESSWAY_SPRITES, TREES_SPRITES } from '../../assets.generated';
import type { Sprite } from '../../graphics/sprite';
import { createBillboard } from '../../props/spriteProps';
import { getEvenPositions } from '../../world/course';
import type { Roadside } from '../../world/types';
import { getDistrict } from '../district';
import { addDetail, addLotTree } from '../lot';
import { addBananaOrchard, addCanal, addLotusPond, addRiceFields } from '../rural/farmland';
import { CROP_STAGES } from '../rural/paddies';
import { addWindTurbine } from './windTurbine';

const { flooded, green, ripe } = CROP_STAGES;
const KARST = { minGapM: 7, maxGapM: 20 };
const TREE_SPACING_M = 10;
// A lot beyond the oncoming carriageway leaves the view at about this depth.
const FAR_SIDE_MIN_DEPTH_M = 70;
const SHRUB_SPACING_M = 4;
const MIN_SHRUB_CLEARANCE_M = 1.9;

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
    addLotTree(lot, pickItem(random, trees), [alongM, pickNumber(random, 4.5, 6)]);
    addLotTree(
      lot,
      pickItem(random, TREES_SPRITES.greenTrees),
      [alongM + 3, pickNumber(random, 10, 15)],
      1.15,
    );
  }
}

/** Low planting between the roads of an interchange, which keeps a ramp's bend in view. */
export function addRampGarden(roadside: Roadside): void {
  const { random } = roadside;
  for (const alongM of getEvenPositions(roadside, SHRUB_SPACING_M)) {
    const position = [alongM, pickNumber(random, 2, 6)] as const;
    if (roadside.getClearance(roadside.getPose(...position)) < MIN_SHRUB_CLEARANCE_M) continue;
    addDetail(roadside, pickItem(random, TREES_SPRITES.shrubs), position, {
      scale: pickNumber(random, 0.7, 1.05),
    });
  }
}

const LAND_USES: ((lot: Roadside) => void)[] = [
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

/** Returns `lot` without the details that fade in too late to be seen. */
function omitNearDetails(lot: Roadside): Roadside {
  return {
    ...lot,
    addProp(prop) {
      if (prop.maxDepthM > FAR_SIDE_MIN_DEPTH_M) lot.addProp(prop);
    },
  };
}

export function addLandUse(lot: Roadside): void {
  const isFarSide = lot.side === 'left' && lot.stretch?.strip.from.oncomingLanes !== 0;
  getDistrict(lot, LAND_USES).kind(isFarSide ? omitNearDetails(lot) : lot);
}
