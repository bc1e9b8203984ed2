import { pickItem, pickNumber } from '../../../content/random';
import { RURAL_SPRITES, TREES_SPRITES } from '../../assets.generated';
import type { Roadside, SettingScenery } from '../../world/types';
import { addMedianShrubs } from '../city/city';
import { getDistrict, isBeforeLandmark } from '../district';
import { addBackground, addCornerPlants, fillLot, findLot, isVergeFree } from '../lot';
import {
  addAvenue,
  addBambooGrove,
  addBananaOrchard,
  addCanal,
  addLotusPond,
  addRiceFields,
} from './farmland';
import { addFarmstead, addVillageGate } from './hamlet';
import { bypassLayBy } from './layBy';
import { addFarPaddies, CROP_STAGES, type CropStage, GRASS_COLOR } from './paddies';
import { addKilometreStone, addVergeLife, paintOvergrowth, VERGE_BANDS } from './verge';

const ENTRANCE_INTERVAL = 3;
const GROVE = { probability: 0.3, minSetbackM: 28, maxSetbackM: 66 };
const CORNER_PLANTS = {
  shrubs: [RURAL_SPRITES.grass, TREES_SPRITES.shrubs[0]],
  trees: [...RURAL_SPRITES.bananaPlants, ...RURAL_SPRITES.coconutPalms],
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
  { addLot: addAvenue, stages: [ripe, ripe, green] },
  { addLot: addRiceFields, stages: [ripe] },
  { addLot: addRiceFields, stages: [green, ripe] },
  { addLot: addRiceFields, stages: [ripe, harvested, harvested] },
  { addLot: addCanal, stages: [green, ripe] },
  { addLot: addLotusPond, stages: [green] },
  { addLot: addBananaOrchard, stages: [green, flooded] },
  { addLot: addBambooGrove, stages: [ripe] },
  { addLot: addFarmstead, stages: [green, ripe] },
  { addLot: addFarmstead, stages: [ripe, harvested], addEntrance: addVillageGate },
];

export const rural: SettingScenery = {
  panorama: 'rural',
  landColor: GRASS_COLOR,
  kerb: [],
  verge: VERGE_BANDS,
  decorateRoadside(roadside) {
    if (!roadside.stretch && roadside.curvature !== 0) return addCornerPlants(roadside, CORNER_PLANTS);
    const { random } = roadside;
    const { kind: landUse, isStart, cycleIndex } = getDistrict(roadside, LAND_USES);
    addFarPaddies(roadside, [...landUse.stages, green, ripe, flooded]);
    roadside.paintGround('verge', (painter, paintRandom) => paintOvergrowth(painter, paintRandom, roadside));
    if (random() < GROVE.probability) {
      addBackground(roadside, pickItem(random, RURAL_SPRITES.groves), [
        0,
        pickNumber(random, GROVE.minSetbackM, GROVE.maxSetbackM),
      ]);
    }
    const lot = findLot(bypassLayBy(roadside));
    if (!lot) return;
    // Near a junction, the far fields of another road lie under the lot.
    if (lot.section.junction) fillLot(lot, GRASS_COLOR);
    if (isBeforeLandmark(lot)) addRiceFields(lot, landUse.stages);
    else if (isStart && cycleIndex % ENTRANCE_INTERVAL === 0 && landUse.addEntrance) landUse.addEntrance(lot);
    else landUse.addLot(lot, landUse.stages);
    if (isVergeFree(lot)) addVergeLife(lot);
  },
  decorateStretch(stretch) {
    addKilometreStone(stretch);
    addMedianShrubs(stretch);
  },
};
