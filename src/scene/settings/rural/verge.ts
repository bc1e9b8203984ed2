import { pickItem, pickNumber, type Random } from '../../../content/random';
import { RURAL_SPRITES, TREES_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import { createPanel } from '../../props/spriteProps';
import { getEvenPositions, toGroundPoint } from '../../world/course';
import type { EdgeBand, Roadside, Stretch } from '../../world/types';
import { addDetail, LOT } from '../lot';
import { findRepetition } from '../repetition';
import { bypassLayBy } from './layBy';

const SHOULDER_M = 0.9;
const VERGE_COLOR = '#97c964';
const OVERGROWTH = { spacingM: 3, maxWidthM: 0.42 };
const KILOMETRE_STONE = { spacingM: 1000, firstM: 60, setbackM: 1.5, scale: 1.15, maxDepthM: 110 };
const VERGE_FEATURE = {
  probability: 0.3,
  setbackM: 1.8,
  sprites: [
    ...TREES_SPRITES.shrubs,
    ...TREES_SPRITES.shrubs,
    ...RURAL_SPRITES.villagers,
    RURAL_SPRITES.carryingFarmer,
    RURAL_SPRITES.egrets,
  ],
};

export const VERGE_BANDS: EdgeBand[] = [
  { widthM: SHOULDER_M, color: '#e0c99c' },
  { widthM: LOT.frontM - SHOULDER_M, color: VERGE_COLOR },
];

/** Lets the grass grow unevenly onto the shoulder. */
export function paintOvergrowth(painter: Painter, random: Random, roadside: Roadside): void {
  for (const alongM of getEvenPositions(roadside, OVERGROWTH.spacingM)) {
    const reachM = OVERGROWTH.spacingM * pickNumber(random, 0.25, 0.5);
    const tipM = SHOULDER_M - OVERGROWTH.maxWidthM * random();
    const corners = [
      roadside.getPose(alongM - reachM, SHOULDER_M),
      roadside.getPose(alongM - reachM / 3, tipM),
      roadside.getPose(alongM + reachM / 3, tipM),
      roadside.getPose(alongM + reachM, SHOULDER_M),
    ];
    painter.fillArea(corners.map(toGroundPoint), VERGE_COLOR);
  }
}

export function addVergeLife(lot: Roadside): void {
  const { random } = lot;
  for (const alongM of getEvenPositions(lot, 8)) {
    const position = [alongM + pickNumber(random, -2.5, 2.5), pickNumber(random, 1.4, 2)] as const;
    addDetail(lot, RURAL_SPRITES.grass, position, { scale: pickNumber(random, 0.6, 1), maxDepthM: 55 });
  }
  if (random() < VERGE_FEATURE.probability) {
    addDetail(lot, pickItem(random, VERGE_FEATURE.sprites), [1, VERGE_FEATURE.setbackM], { scale: 0.9 });
  }
  if (lot.isNight)
    addDetail(lot, RURAL_SPRITES.fireflies, [lot.lengthM * random(), pickNumber(random, 2.5, 5)]);
}

export function addKilometreStone(stretch: Stretch): void {
  const { section, roadsides } = stretch;
  const { kilometreStones } = RURAL_SPRITES;
  const repetition = findRepetition(stretch, KILOMETRE_STONE);
  if (!repetition || section.junction || section.landmark) return;
  const pose = bypassLayBy(roadsides.right).getPose(repetition.alongM, KILOMETRE_STONE.setbackM);
  stretch.addProp(
    createPanel(kilometreStones[repetition.index % kilometreStones.length], pose, KILOMETRE_STONE),
  );
}
