import { RURAL_SPRITES, TREES_SPRITES, VILLAGE_SPRITES } from '../../assets.generated';
import type { Sprite } from '../../graphics/sprite';
import { createBillboard } from '../../props/spriteProps';
import { addDetail, addLotTree, type LotPosition } from '../../settings/lot';
import type { LandmarkScenery, Roadside } from '../../world/types';

const PASTURE = { lengthM: 40, rightM: 16 };
const ANIMALS = [
  { alongM: -12, setbackM: 3.4, scale: 1.2 },
  { alongM: -8, setbackM: 6.4, scale: 1.15 },
  { alongM: 2, setbackM: 8, scale: 1.2 },
  { alongM: -4, setbackM: 3, scale: 0.75 },
  { alongM: 9, setbackM: 3, scale: 1.25 },
  { alongM: 3, setbackM: 4.4, scale: 1.15 },
  { alongM: 12, setbackM: 8.5, scale: 1.1 },
];
// prettier-ignore
const TREE_POSITIONS: LotPosition[] = [[18, 6], [16, 12], [6, 14], [-6, 14.5]];

function addHerd(pasture: Roadside, sprites: Sprite[]): void {
  ANIMALS.forEach(({ alongM, setbackM, scale }, index) => {
    pasture.addProp(
      createBillboard(sprites[index % sprites.length], pasture.getPose(alongM, setbackM), { scale }),
    );
    addDetail(pasture, RURAL_SPRITES.grass, [alongM - 2, setbackM + 1.2], { scale: 1.2 });
  });
  TREE_POSITIONS.forEach((position, index) =>
    addLotTree(pasture, TREES_SPRITES.greenTrees[index % 2], position),
  );
}

export const cattle: LandmarkScenery = {
  plot: PASTURE,
  decorateSite({ roadsides }) {
    addHerd(roadsides.right, VILLAGE_SPRITES.cattle);
    addDetail(roadsides.right, VILLAGE_SPRITES.villagers[1], [-15, 5.4], { scale: 1.1 });
    addDetail(roadsides.right, RURAL_SPRITES.haystack, [8, 11.5]);
  },
};

export const deer: LandmarkScenery = {
  plot: PASTURE,
  decorateSite: ({ roadsides }) => addHerd(roadsides.right, VILLAGE_SPRITES.deer),
};
