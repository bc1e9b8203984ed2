// Fills the building line of a roadside with houses, wherever they fit.
import { pickItem, pickNumber } from '../../../content/random';
import { offsetPose, type Pose } from '../../../road/geometry';
import { CITY_SPRITES, TREES_SPRITES } from '../../assets.generated';
import { ROAD_COLORS } from '../../carriageway/palette';
import { SHADOW_COLOR, SHADOW_OFFSET } from '../../graphics/lighting';
import type { Painter } from '../../graphics/painter';
import { createModelProp } from '../../props/model';
import { createBillboard, createPanel } from '../../props/spriteProps';
import { fillBand, getChord, getEvenPositions, toGroundPoint } from '../../world/course';
import { getSideSign } from '../../world/stripGeometry';
import type { Roadside } from '../../world/types';
import { findFreeRuns } from '../lot';
import { createHouses, type House, HOUSE } from './house';
import { createHouseRowModel } from './houseRow';

export const PAVEMENT_M = 3.6;

const MIN_CLEARANCE_M = PAVEMENT_M - 0.6;
const MIN_CORNER_CLEARANCE_M = PAVEMENT_M + HOUSE.depthM - 0.6;
const GARDEN_PROBABILITY = 0.06;
const FACADE_SHADES = { left: 0.8, right: 0.05 };
const HANGING_SIGN = { probability: 0.42, flagProbability: 0.3, maxDepthM: 70 };

/** The range of a roadside that a row stands on. */
interface Lot {
  startM: number;
  endM: number;
  houseCount: number;
}

/** Returns true if a party wall at `alongM` keeps clear of other roads and of their houses. */
function isWallClear(roadside: Roadside, alongM: number): boolean {
  return [PAVEMENT_M, PAVEMENT_M + HOUSE.depthM].every((setbackM) => {
    const pose = roadside.getPose(alongM, setbackM);
    return (
      roadside.getCornerClearance(pose) > MIN_CORNER_CLEARANCE_M &&
      roadside.getClearance(pose) > MIN_CLEARANCE_M
    );
  });
}

function findLots(roadside: Roadside): Lot[] {
  const houseCount = Math.round(roadside.lengthM / HOUSE.widthM - 0.2);
  return findFreeRuns(roadside, houseCount, (alongM) => isWallClear(roadside, alongM)).map((wallsM) => ({
    startM: wallsM[0],
    endM: wallsM[wallsM.length - 1],
    houseCount: wallsM.length - 1,
  }));
}

/** Returns the middle of the chord between the lot's ends, pointing away from the road, and the chord's length. */
function getBuildingLine(roadside: Roadside, { startM, endM }: Lot): { pose: Pose; widthM: number } {
  const { pose, lengthM } = getChord(
    roadside.getPose(startM, PAVEMENT_M),
    roadside.getPose(endM, PAVEMENT_M),
  );
  return {
    pose: { ...pose, yawRad: pose.yawRad + (getSideSign(roadside.side) * Math.PI) / 2 },
    widthM: lengthM,
  };
}

/** For a row on the left, whose x axis points along the road and whose -z side faces it. */
function paintShadows(painter: Painter, facadePose: Pose, houses: House[]): void {
  for (const { x, widthM, heightM } of houses) {
    const getPoint = (offsetM: number, casterM: number) =>
      toGroundPoint(
        offsetPose(
          facadePose,
          x + offsetM + casterM * SHADOW_OFFSET.forwardM,
          -casterM * SHADOW_OFFSET.rightM,
        ),
      );
    painter.fillArea(
      [getPoint(0, 0), getPoint(widthM, 0), getPoint(widthM, heightM), getPoint(0, heightM)],
      SHADOW_COLOR,
    );
  }
}

function paintShopLights(painter: Painter, facadePose: Pose, widthM: number): void {
  for (const offsetM of getEvenPositions({ lengthM: widthM }, 2 * HOUSE.widthM)) {
    const { x, z } = offsetPose(facadePose, offsetM - widthM / 2);
    painter.fillGlow({ x, y: z, radius: 6 }, '#ffb86088');
  }
}

function addHangingSigns(roadside: Roadside, facadePose: Pose, houses: House[]): void {
  const { random, side } = roadside;
  for (const { x, shopIndex } of houses) {
    if (random() > HANGING_SIGN.probability) continue;
    const isFlag = random() < HANGING_SIGN.flagProbability;
    const pose = offsetPose(facadePose, x + 0.2, -1.05);
    pose.yawRad -= (getSideSign(side) * Math.PI) / 2;
    if (roadside.isNearSign(pose)) continue;
    const flag = side === 'left' ? CITY_SPRITES.leftFlag : CITY_SPRITES.rightFlag;
    const options = { hasTwoFronts: !isFlag, maxDepthM: HANGING_SIGN.maxDepthM, isDecoration: true };
    roadside.addProp(createPanel(isFlag ? flag : CITY_SPRITES.hangingSigns[shopIndex], pose, options));
  }
}

function addHouseRow(roadside: Roadside, lot: Lot): void {
  const { side, isNight, random } = roadside;
  const { pose, widthM } = getBuildingLine(roadside, lot);
  const houses = createHouses(random, { count: lot.houseCount, widthM });
  const cornerSigns = [-1, 1].filter(
    (sign) =>
      roadside.getClearance(offsetPose(pose, sign * (widthM / 2 + HOUSE.widthM), HOUSE.depthM / 2)) <
      MIN_CLEARANCE_M,
  );
  const model = createHouseRowModel({ houses, widthM, shade: FACADE_SHADES[side], cornerSigns });
  roadside.addProp(createModelProp(model, offsetPose(pose, 0, HOUSE.depthM / 2)));
  addHangingSigns(roadside, pose, houses);
  if (isNight) roadside.paintGround('overlay', (painter) => paintShopLights(painter, pose, widthM));
  else if (side === 'left') roadside.paintGround('overlay', (painter) => paintShadows(painter, pose, houses));
}

function addGarden(roadside: Roadside, { startM, endM }: Lot): void {
  const { random } = roadside;
  const lawn = { startM, endM, fromOffsetM: PAVEMENT_M, toOffsetM: PAVEMENT_M + HOUSE.depthM + 2 };
  roadside.paintGround('verge', (painter) => fillBand(painter, roadside, lawn, ROAD_COLORS.lawn));
  for (const offsetM of getEvenPositions({ lengthM: endM - startM }, HOUSE.widthM)) {
    const tree = pickItem(random, [...TREES_SPRITES.greenTrees, TREES_SPRITES.blossomTree]);
    const treePose = roadside.getPose(startM + offsetM, PAVEMENT_M + pickNumber(random, 3, 7));
    roadside.addProp(createBillboard(tree, treePose, { scale: pickNumber(random, 0.9, 1.2), sortBiasM: 2 }));
    const shrubPose = roadside.getPose(startM + offsetM, PAVEMENT_M + 0.8);
    roadside.addProp(
      createBillboard(pickItem(random, TREES_SPRITES.shrubs), shrubPose, { isDecoration: true }),
    );
  }
}

export function addFrontage(roadside: Roadside): void {
  const isGarden = !roadside.section.junction && roadside.random() < GARDEN_PROBABILITY;
  for (const lot of findLots(roadside)) (isGarden ? addGarden : addHouseRow)(roadside, lot);
}
