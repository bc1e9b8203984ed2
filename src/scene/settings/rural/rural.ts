import { pickItem, pickNumber } from '../../../content/random';
import { RURAL_SPRITES } from '../../assets.generated';
import { createPanel } from '../../props/spriteProps';
import { getEvenPositions } from '../../world/course';
import type { Roadside, SettingScenery, Stretch } from '../../world/types';
import { getDistrict } from '../district';
import { addBackground, addDetail, fillLot, findLot, LOT } from '../lot';
import { addBambooGrove, addBananaOrchard, addCanal, addLotusPond, addRiceFields } from './farmland';
import { addFarmstead, addVillageGate } from './hamlet';
import { addFarPaddies, CROP_STAGES, type CropStage, GRASS_COLOR } from './paddies';

const SHOULDER_M = 0.9;
const GROVE = { probability: 0.3, minSetbackM: 28, maxSetbackM: 66 };
const KILOMETRE_STONE = { spacingM: 1000, firstM: 60, setbackM: 1.5, scale: 1.15, maxDepthM: 110 };

interface LandUse {
  /** What grows in its fields. */
  stages: CropStage[];
  addLot(lot: Roadside, stages: CropStage[]): void;
  /** Replaces the first lot of the district. */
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
  if (lot.isNight)
    addDetail(lot, RURAL_SPRITES.fireflies, [lot.lengthM * random(), pickNumber(random, 2.5, 5)]);
}

function addKilometreStone({ section, strip, startM, lengthM, roadsides }: Stretch): void {
  const { spacingM, firstM, setbackM } = KILOMETRE_STONE;
  const { kilometreStones } = RURAL_SPRITES;
  const index = Math.ceil((section.startM + startM - firstM) / spacingM);
  const alongM = firstM + index * spacingM - section.startM - startM;
  if (alongM >= lengthM || strip !== section.strips[0] || section.landmark) return;
  const stone = kilometreStones[index % kilometreStones.length];
  roadsides.right.addProp(
    createPanel(stone, roadsides.right.getPose(alongM, setbackM), { ...KILOMETRE_STONE, hasTwoFronts: true }),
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
    // The curved edges of a junction are too short or too tight to farm.
    if (!roadside.stretch && roadside.curvature !== 0) return;
    const { random } = roadside;
    const { kind: landUse, isStart } = getDistrict(roadside, LAND_USES);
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
    if (isStart && landUse.addEntrance) landUse.addEntrance(lot);
    else landUse.addLot(lot, landUse.stages);
    addVergeLife(lot);
  },
  decorateStretch: addKilometreStone,
};
