import { pickItem, pickNumber } from '../../../content/random';
import { offsetPose, type Pose } from '../../../road/geometry';
import { MOUNTAIN_SPRITES } from '../../assets.generated';
import { getOvalPoints } from '../../graphics/shapes';
import { createBillboard } from '../../props/spriteProps';
import type { Roadside } from '../../world/types';
import { addTree } from '../tree';
import type { Station } from './stations';
import { getTerraceSetback, TERRACE_COUNT } from './terraces';
import { pickTree } from './trees';

const MIN_CLEARANCE_M = 2.5;
// Each is the start of a belt that holds one tree a station.
const TREE_SETBACKS_M = [3, 7, 14];
const HOUSE = { probability: 0.15, radiusM: 5, minSetbackM: 8, maxSetbackM: 15 };
const TERRACED_HILL = { probability: 0.28, setbacksM: [34, 58] };
// Buckwheat, mustard flowers, maize and pasture.
const FIELD = { colors: ['#f0b4c8', '#f0d95e', '#b9d862', '#82b85e', '#a9d068'], pointCount: 14 };

/** Returns a random pose within `setbacksM`, or null if a circle of `radiusM` does not fit there. */
function findFreePose(
  roadside: Roadside,
  station: Station,
  setbacksM: number[],
  radiusM: number,
): Pose | null {
  const setbackM = pickNumber(roadside.random, setbacksM[0], setbacksM[1]);
  if (setbackM + radiusM > station.rimM) return null;
  const pose = roadside.getPose(station.alongM, setbackM);
  const isFree =
    roadside.getClearance(pose) > MIN_CLEARANCE_M + radiusM && roadside.getCornerClearance(pose) > setbackM;
  return isFree ? pose : null;
}

function addField(roadside: Roadside, station: Station): void {
  const radius = pickNumber(roadside.random, 2.5, 6);
  const pose = findFreePose(roadside, station, [radius + MIN_CLEARANCE_M, 24], radius);
  if (!pose) return;
  const color = pickItem(roadside.random, FIELD.colors);
  roadside.paintGround('verge', (painter) =>
    painter.fillArea(getOvalPoints({ x: pose.x, y: pose.z, radius }, FIELD.pointCount), color),
  );
}

function addStiltHouse(roadside: Roadside, pose: Pose): void {
  roadside.addProp(createBillboard(pickItem(roadside.random, MOUNTAIN_SPRITES.stiltHouses), pose));
  addTree(roadside, MOUNTAIN_SPRITES.peachTree, offsetPose(pose, pickItem(roadside.random, [-4.5, 4.5]), -2));
  if (!roadside.isNight) return;
  roadside.paintGround('overlay', (painter) =>
    painter.fillGlow({ x: pose.x, y: pose.z, radius: 9 }, '#ffb86070'),
  );
}

/** Sometimes adds a house or a tree on the middle terrace. */
export function furnishTerraces(roadside: Roadside, { alongM, atM, terraceRatio }: Station): void {
  const { random } = roadside;
  const setbackM = getTerraceSetback(TERRACE_COUNT / 2, atM, terraceRatio);
  if (setbackM < HOUSE.maxSetbackM) return;
  const pose = roadside.getPose(alongM, setbackM);
  if (random() < HOUSE.probability) addStiltHouse(roadside, pose);
  else if (random() < HOUSE.probability) addTree(roadside, pickTree(random, atM), pose, { scale: 0.8 });
}

function addTerracedHill(roadside: Roadside, station: Station): void {
  const { terracedHill } = MOUNTAIN_SPRITES;
  const scale = pickNumber(roadside.random, 0.8, 1.2);
  const pose = findFreePose(
    roadside,
    station,
    TERRACED_HILL.setbacksM,
    (terracedHill.bounds.width * scale) / 2,
  );
  if (pose) roadside.addProp(createBillboard(terracedHill, pose, { scale }));
}

export function furnishMeadow(roadside: Roadside, station: Station): void {
  const { random } = roadside;
  if (random() < TERRACED_HILL.probability) addTerracedHill(roadside, station);
  const { probability, minSetbackM, maxSetbackM, radiusM } = HOUSE;
  const housePose =
    random() < probability && findFreePose(roadside, station, [minSetbackM, maxSetbackM], radiusM);
  if (housePose) {
    addStiltHouse(roadside, housePose);
    return;
  }
  addField(roadside, station);
  TREE_SETBACKS_M.forEach((setbackM, index) => {
    const pose = random() < 0.7 && findFreePose(roadside, station, [setbackM, 2 * setbackM], 0.5);
    if (!pose || roadside.isNearSign(pose)) return;
    addTree(roadside, pickTree(random, station.atM), pose, {
      scale: pickNumber(random, 0.65, 1) + 0.15 * index,
      isDecoration: index % 2 === 1,
    });
  });
}
