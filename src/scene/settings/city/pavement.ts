import { pickItem, pickNumber } from '../../../content/random';
import { CITY_SPRITES, TREES_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import { createBillboard } from '../../props/spriteProps';
import { fillBand, getEvenPositions } from '../../world/course';
import type { Roadside } from '../../world/types';
import { addStreetLamp } from '../streetLamp';
import { addTree } from '../tree';

const PAVING = { tileM: 1.5, color: '#e3bc97', firstOffsetM: 0.55 };
const TREE = { setbackM: 1.2, probability: 0.85, pitM: 1.1, pitColor: '#7fae5c' };
const LAMP_SETBACK_M = 0.65;
const STREET_LIFE = { setbackM: 1.9, maxDepthM: 62, bikeSpacingM: 0.95 };
const STREET_TREES = [
  ...TREES_SPRITES.greenTrees,
  ...TREES_SPRITES.greenTrees,
  ...TREES_SPRITES.greenTrees,
  TREES_SPRITES.flameTree,
  TREES_SPRITES.flameTree,
  TREES_SPRITES.blossomTree,
];

function paintPaving(painter: Painter, roadside: Roadside): void {
  const { tileM, firstOffsetM, color } = PAVING;
  const positionsM = getEvenPositions(roadside, 2 * tileM);
  const lengthM = roadside.lengthM / positionsM.length / 2;
  for (const alongM of positionsM) {
    for (let column = 0; column < 2; column++) {
      const fromOffsetM = firstOffsetM + column * tileM;
      const startM = alongM - column * lengthM;
      fillBand(
        painter,
        roadside,
        { fromOffsetM, toOffsetM: fromOffsetM + tileM, startM, endM: startM + lengthM },
        color,
      );
    }
  }
}

/** Returns false where a side street or a landmark has taken the pavement. */
function isOnPavement(roadside: Roadside, alongM: number, setbackM: number): boolean {
  return roadside.getClearance(roadside.getPose(alongM, setbackM)) > setbackM - 0.2;
}

function addStreetTree(roadside: Roadside, alongM: number): void {
  const { random } = roadside;
  const { setbackM, pitM, pitColor } = TREE;
  const pose = roadside.getPose(alongM, setbackM);
  if (random() > TREE.probability || roadside.isNearSign(pose) || !isOnPavement(roadside, alongM, setbackM))
    return;
  const pit = {
    fromOffsetM: setbackM - pitM / 2,
    toOffsetM: setbackM + pitM / 2,
    startM: alongM - pitM / 2,
    endM: alongM + pitM / 2,
  };
  roadside.paintGround('verge', (painter) => fillBand(painter, roadside, pit, pitColor));
  addTree(roadside, pickItem(random, STREET_TREES), pose, { scale: pickNumber(random, 0.7, 0.9) });
}

function addStreetLife(roadside: Roadside, alongM: number): void {
  const { random, side } = roadside;
  const { setbackM, maxDepthM, bikeSpacingM } = STREET_LIFE;
  if (!isOnPavement(roadside, alongM, setbackM)) return;
  const options = { maxDepthM, isDecoration: true };
  if (random() < 0.35) {
    roadside.addProp(
      createBillboard(pickItem(random, CITY_SPRITES.stalls), roadside.getPose(alongM, setbackM), options),
    );
    return;
  }
  const bikes = side === 'left' ? CITY_SPRITES.bikesFacingLeft : CITY_SPRITES.bikesFacingRight;
  const bikeCount = Math.floor(random() * 4);
  for (let index = 0; index < bikeCount; index++) {
    roadside.addProp(
      createBillboard(
        pickItem(random, bikes),
        roadside.getPose(alongM + index * bikeSpacingM, setbackM),
        options,
      ),
    );
  }
}

export function furnishPavement(roadside: Roadside, stretchIndex: number): void {
  const { side, lengthM, random } = roadside;
  const isLeft = side === 'left';
  roadside.paintGround('verge', (painter) => paintPaving(painter, roadside));
  addStreetTree(roadside, lengthM * ((isLeft ? 0.25 : 0.55) + pickNumber(random, 0, 0.12)));
  addStreetLife(roadside, lengthM * (isLeft ? 0.6 : 0.2));
  const lampM = lengthM * 0.9;
  const hasLamp = stretchIndex % 2 === (isLeft ? 0 : 1);
  if (hasLamp && isOnPavement(roadside, lampM, LAMP_SETBACK_M))
    addStreetLamp(roadside, lampM, LAMP_SETBACK_M);
}
