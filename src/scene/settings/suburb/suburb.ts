import { pickItem, pickNumber } from '../../../content/random';
import { CITY_SPRITES, RURAL_SPRITES, SUBURB_SPRITES, TREES_SPRITES } from '../../assets.generated';
import type { Roadside, SettingScenery } from '../../world/types';
import { getEvenPositions } from '../../world/course';
import { addMedianShrubs, city } from '../city/city';
import { getDistrict, isBeforeLandmark } from '../district';
import {
  addBackground,
  addCornerPlants,
  addDetail,
  addLotTree,
  fillLot,
  findLot,
  isVergeFree,
  LOT,
} from '../lot';
import { findRepetition } from '../repetition';
import { addLotusPond, addRiceFields } from '../rural/farmland';
import { addFarPaddies, CROP_STAGES, GRASS_COLOR } from '../rural/paddies';
import { addStreetLamp } from '../streetLamp';
import { addFactory } from './factory';
import { addGarden, addHome, addSloganLawn } from './homes';
import { addPowerLine } from './powerLine';
import { addShop } from './shops';

const PAVING = { slabM: 1.5, color: '#e9d5b5', alternateColor: '#e1caa8' };
const PROBABILITIES = { neighborhood: 0.5, streetTree: 0.18, streetLife: 0.22 };
const CORNER_PLANTS = {
  shrubs: TREES_SPRITES.shrubs,
  trees: [TREES_SPRITES.blossomTree, SUBURB_SPRITES.arecaPalms, ...TREES_SPRITES.greenTrees],
};
const STREET_LIFE = [...CITY_SPRITES.stalls, ...RURAL_SPRITES.villagers];
const LAMPS = { firstM: 0, spacingM: 50 };
const SLOGANS = { firstM: 70, spacingM: 310 };
const CROPS = [CROP_STAGES.green, CROP_STAGES.green, CROP_STAGES.ripe];

const addField = (lot: Roadside) => addRiceFields(lot, CROPS);

/** Each lot of a district is built by one of its functions. */
const DISTRICTS = [
  [addHome],
  [addHome, addHome, addHome, addGarden],
  [addHome, addHome, addShop, addGarden],
  [addHome, addHome, addHome, addLotusPond],
  [addShop, addShop, addHome],
  [addFactory, addFactory, addFactory, addGarden],
  [addHome, addField, addGarden],
];

function paintPaving(roadside: Roadside): void {
  const { slabM, alternateColor } = PAVING;
  for (const endM of getEvenPositions(roadside, 2 * slabM)) {
    fillLot(roadside, alternateColor, {
      startM: endM - slabM,
      endM,
      fromOffsetM: 0.4,
      toOffsetM: LOT.frontM,
    });
  }
}

function buildLot(lot: Roadside): void {
  const slogan =
    lot.stretch && lot.side === 'right' && !lot.section.junction && findRepetition(lot.stretch, SLOGANS);
  if (isBeforeLandmark(lot)) addField(lot);
  else if (lot.lengthM < LOT.minBuildingM) addGarden(lot);
  else if (slogan) addSloganLawn(lot, slogan.index);
  else pickItem(lot.random, getDistrict(lot, DISTRICTS).kind)(lot);
}

function furnishPavement(lot: Roadside): void {
  const { random, side, stretch } = lot;
  if (side === 'left') addPowerLine(lot);
  if (side === 'right' && stretch && findRepetition(stretch, LAMPS)) addStreetLamp(lot, 0.5, 0.7);
  else if (random() < PROBABILITIES.streetLife) addDetail(lot, pickItem(random, STREET_LIFE), [1.8, 1.4]);
  else if (random() < PROBABILITIES.streetTree)
    addLotTree(lot, pickItem(random, TREES_SPRITES.greenTrees), [1.8, 1.5], 0.7);
}

export const suburb: SettingScenery = {
  panorama: 'suburb',
  landColor: GRASS_COLOR,
  kerb: city.kerb,
  verge: [{ widthM: LOT.frontM, color: PAVING.color }],
  decorateRoadside(roadside) {
    if (!roadside.stretch && roadside.curvature !== 0) return addCornerPlants(roadside, CORNER_PLANTS);
    const { random } = roadside;
    addFarPaddies(roadside, CROPS);
    paintPaving(roadside);
    if (random() < PROBABILITIES.neighborhood) {
      addBackground(roadside, pickItem(random, SUBURB_SPRITES.neighborhoods), [
        0,
        pickNumber(random, 27, 44),
      ]);
    }
    const lot = findLot(roadside);
    if (!lot) return;
    buildLot(lot);
    if (isVergeFree(lot)) furnishPavement(lot);
  },
  decorateStretch: addMedianShrubs,
};
