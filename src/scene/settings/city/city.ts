import { pickItem } from '../../../content/random';
import { CITY_SPRITES, TREES_SPRITES } from '../../assets.generated';
import { ROAD_COLORS } from '../../carriageway/palette';
import { createBillboard, createPanel } from '../../props/spriteProps';
import { getEvenPositions } from '../../world/course';
import type { SettingScenery, Stretch } from '../../world/types';
import { addFrontage, PAVEMENT_M } from './frontage';
import { furnishPavement } from './pavement';

const [LANTERNS, PENNANTS] = CITY_SPRITES.garlands;
const GARLAND = { probability: 0.8, anchorHeightM: 9.6, maxDepthM: 130 };
const MEDIAN_SHRUBS = { minMedianM: 1.4, spacingM: 6, maxDepthM: 100 };

function addGarland(stretch: Stretch): void {
  const { section, index, lengthM, random } = stretch;
  if (index % 2 === 0 || section.landmark || random() > GARLAND.probability) return;
  const leftM = stretch.getEdge('left', lengthM / 2) - PAVEMENT_M;
  const rightM = stretch.getEdge('right', lengthM / 2) + PAVEMENT_M;
  const pose = stretch.getPose(lengthM / 2, (leftM + rightM) / 2);
  const garland = pickItem(random, [LANTERNS, LANTERNS, PENNANTS]);
  const scale = (rightM - leftM) / garland.bounds.width;
  stretch.addProp(
    createPanel(garland, pose, {
      scale,
      elevationM: GARLAND.anchorHeightM,
      maxDepthM: GARLAND.maxDepthM,
      isDecoration: true,
    }),
  );
}

export function addMedianShrubs(stretch: Stretch): void {
  const { minMedianM, spacingM, maxDepthM } = MEDIAN_SHRUBS;
  for (const alongM of getEvenPositions(stretch, spacingM)) {
    const { medianM } = stretch.getCrossSection(alongM);
    if (medianM < minMedianM) continue;
    const shrub = pickItem(stretch.random, TREES_SPRITES.shrubs);
    stretch.addProp(
      createBillboard(shrub, stretch.getPose(alongM, -medianM / 2), {
        scale: 0.7,
        maxDepthM,
        isDecoration: true,
      }),
    );
  }
}

export const city: SettingScenery = {
  panorama: 'city',
  landColor: '#9cc46f',
  kerb: [
    { widthM: 0.14, color: '#9a8f92' },
    { widthM: 0.32, color: ROAD_COLORS.kerb },
  ],
  verge: [{ widthM: 14, color: '#ebc9a4' }],
  decorateRoadside(roadside) {
    // The curved edges of a junction are too short or too tight to build on.
    if (roadside.stretch || roadside.curvature === 0) addFrontage(roadside);
    if (roadside.stretch) furnishPavement(roadside, roadside.stretch.index);
  },
  decorateStretch(stretch) {
    addGarland(stretch);
    addMedianShrubs(stretch);
  },
};
