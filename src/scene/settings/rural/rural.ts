import { pickItem, pickNumber } from '../../../content/random';
import { RURAL_SPRITES, TREES_SPRITES, VILLAGE_SPRITES } from '../../assets.generated';
import { createPanel } from '../../props/spriteProps';
import { getEvenPositions } from '../../world/course';
import type { Roadside, SettingScenery, Stretch } from '../../world/types';
import { getDistrict, isBeforeLandmark } from '../district';
import { addBackground, addDetail, fillLot, findLot, isVergeFree, LOT, plantCorner } from '../lot';
import { findRepetition } from '../repetition';
import { addBambooGrove, addBananaOrchard, addCanal, addLotusPond, addRiceFields } from './farmland';
import { addFarmstead, addVillageGate } from './hamlet';
import { addFarPaddies, CROP_STAGES, type CropStage, GRASS_COLOR } from './paddies';

const SHOULDER_M = 0.9;
const ENTRANCE_INTERVAL = 3;
const GROVE = { probability: 0.3, minSetbackM: 28, maxSetbackM: 66 };
const KILOMETRE_STONE = { spacingM: 1000, firstM: 60, setbackM: 1.5, scale: 1.15, maxDepthM: 110 };
const CORNER_PLANTS = {
  shrubs: [RURAL_SPRITES.grass, TREES_SPRITES.shrubs[0]],
  trees: [...RURAL_SPRITES.bananaPlants, ...RURAL_SPRITES.coconutPalms],
};
const VERGE_FEATURE = {
  probability: 0.3,
  setbackM: 1.8,
  sprites: [
    ...TREES_SPRITES.shrubs,
    ...TREES_SPRITES.shrubs,
    ...VILLAGE_SPRITES.villagers,
    RURAL_SPRITES.carryingFarmer,
    RURAL_SPRITES.egrets,
  ],
};

interface LandUse {
  /** What grows in its fields. */
  stages: CropStage[];
  addLot(lot: Roadside, stages: CropStage[]): void;
  /** Replaces the first lot of one such district in `ENTRANCE_INTERVAL`. */
  addEntrance?(lot: Roadside): void;
}

const { flooded, green, ripe, harvested } = CROP_STAGES;

const LAND_USES: LandUse[] = [
  { addLot: addRiceFields, stages: [flooded, flooded, green] },
  { addLot: addRiceFields, stages: [green, green, green, flooded] },
  { addLot: addRiceFields, stages: [green, ripe] },
  { addLot: addRiceFields, stages: [ripe] },
  { addLot: addRiceFields, stages: [ripe, harvested, harvested] },
  { addLot: addCanal, stages: [green, ripe] },
  { addLot: addLotusPond, stages: [green] },
  { addLot: addBananaOrchard, stages: [green, flooded] },
  { addLot: addBambooGrove, stages: [ripe] },
  { addLot: addFarmstead, stages: [green, ripe] },
  { addLot: addFarmstead, stages: [ripe, harvested], addEntrance: addVillageGate },
];

function addVergeLife(lot: Roadside): void {
  const { random } = lot;
  for (const alongM of getEvenPositions(lot, 6)) {
    const position = [alongM + pickNumber(random, -2.5, 2.5), pickNumber(random, 1.4, 2)] as const;
    addDetail(lot, RURAL_SPRITES.grass, position, { scale: pickNumber(random, 0.6, 1), maxDepthM: 55 });
  }
  if (random() < VERGE_FEATURE.probability) {
    addDetail(lot, pickItem(random, VERGE_FEATURE.sprites), [1, VERGE_FEATURE.setbackM], { scale: 0.9 });
  }
  if (lot.isNight)
    addDetail(lot, RURAL_SPRITES.fireflies, [lot.lengthM * random(), pickNumber(random, 2.5, 5)]);
}

function addKilometreStone(stretch: Stretch): void {
  const { section, roadsides } = stretch;
  const { kilometreStones } = RURAL_SPRITES;
  const repetition = findRepetition(stretch, KILOMETRE_STONE);
  if (!repetition || section.junction || section.landmark) return;
  const pose = roadsides.right.getPose(repetition.alongM, KILOMETRE_STONE.setbackM);
  stretch.addProp(
    createPanel(kilometreStones[repetition.index % kilometreStones.length], pose, KILOMETRE_STONE),
  );
}

export const rural: SettingScenery = {
  panorama: 'rural',
  landColor: GRASS_COLOR,
  kerb: [],
  verge: [
    { widthM: SHOULDER_M, color: '#e0c99c' },
    { widthM: LOT.frontM - SHOULDER_M, color: '#97c964' },
  ],
  decorateRoadside(roadside) {
    if (!roadside.stretch && roadside.curvature !== 0) return plantCorner(roadside, CORNER_PLANTS);
    const { random } = roadside;
    const { kind: landUse, isStart, cycleIndex } = getDistrict(roadside, LAND_USES);
    addFarPaddies(roadside, [...landUse.stages, green, ripe, flooded]);
    if (random() < GROVE.probability) {
      addBackground(roadside, pickItem(random, RURAL_SPRITES.groves), [
        0,
        pickNumber(random, GROVE.minSetbackM, GROVE.maxSetbackM),
      ]);
    }
    const lot = findLot(roadside);
    if (!lot) return;
    // Near a junction, the far fields of another road lie under the lot.
    if (lot.section.junction) fillLot(lot, GRASS_COLOR);
    if (isBeforeLandmark(lot)) addRiceFields(lot, landUse.stages);
    else if (isStart && cycleIndex % ENTRANCE_INTERVAL === 0 && landUse.addEntrance) landUse.addEntrance(lot);
    else landUse.addLot(lot, landUse.stages);
    if (isVergeFree(lot)) addVergeLife(lot);
  },
  decorateStretch: addKilometreStone,
};
