import { pickItem, pickNumber } from '../../../content/random';
import { SUBURB_SPRITES } from '../../assets.generated';
import { type Color, mixColors } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import type { Sprite } from '../../graphics/sprite';
import { addLightPool } from '../../landmarks/parts/ground';
import { paintSignboard } from '../../landmarks/parts/signboard';
import { getEvenPositions } from '../../world/course';
import type { Roadside } from '../../world/types';
import { addBuilding, type Building, type Wall } from '../building';
import { fillWindow } from '../city/facade';
import { addFence, paintYardWall } from '../fence';
import { addDetail, fillLot, LOT } from '../lot';
import { findRepetition } from '../repetition';
import { DETAIL_DEPTH_M, YARD_WALL } from './homes';
import { SHEET_METAL_COLORS } from './shops';

const WIDTH_M = 10.5;
const WALL_COLORS = ['#f4efe6', '#dfe8ee', '#f3e4c4'];
const TOWER = { firstM: 0, spacingM: 60, setbackM: 12, maxDepthM: 180 };

function paintShedWall(
  painter: Painter,
  wall: Wall,
  { color, caption }: { color: Color; caption: Sprite },
): void {
  const { widthM, heightM } = wall;
  const x = -widthM / 2;
  painter.fillRect({ x, y: 0, width: widthM, height: 1.1 }, color);
  for (const bayM of getEvenPositions({ lengthM: widthM }, 2.6)) {
    const pane = { x: x + bayM - 0.9, y: wall.isGableEnd ? 2 : heightM - 2.2, width: 1.8, height: 1.1 };
    fillWindow(painter, pane, { color: '#6f9fbd', isLit: true });
    painter.fillRect({ x: x + bayM + 1.1, y: 0, width: 0.1, height: heightM }, '#2b2a6620');
  }
  if (!wall.isGableEnd) return;
  painter.fillRect({ x: -2.3, y: 0, width: 4.6, height: 3.6 }, color);
  painter.fillRect({ x: -2.05, y: 0, width: 4.1, height: 3.35 }, '#b9c3d0');
  for (let y = 0.5; y < 3.3; y += 0.55)
    painter.fillRect({ x: -2.05, y, width: 4.1, height: 0.08 }, '#8793a6');
  paintSignboard(painter, {
    caption,
    color: mixColors(color, '#1c2a50', 0.3),
    capHeightM: 0.58,
    y: heightM - 0.9,
  });
}

/** The kinds alternate, so that two equal towers never stand side by side. */
function addTower(lot: Roadside): void {
  const { factoryTowers } = SUBURB_SPRITES;
  const repetition = lot.stretch && findRepetition(lot.stretch, TOWER);
  if (!repetition) return;
  addDetail(lot, factoryTowers[repetition.index % factoryTowers.length], [2, TOWER.setbackM], TOWER);
}

export function addFactory(lot: Roadside): void {
  const { random, lengthM } = lot;
  const color = pickItem(random, SHEET_METAL_COLORS);
  const caption = pickItem(random, SUBURB_SPRITES.factoryNames);
  const yardM = lengthM * 0.36;
  const setbackM = pickNumber(random, 4.2, 5.4);
  const shed: Building = {
    detailDepthM: DETAIL_DEPTH_M,
    widthM: WIDTH_M,
    lengthM: lengthM - yardM - 0.8,
    heightM: pickNumber(random, 5.4, 6.8),
    wallColor: pickItem(random, WALL_COLORS),
    roof: {
      shape: 'gable',
      ridgeAxis: 'z',
      riseM: 2.4,
      color,
      material: 'sheetMetal',
      overhangM: 0.25,
    },
    paintWall: (painter, wall) => paintShedWall(painter, wall, { color, caption }),
  };
  fillLot(lot, '#cfcac6');
  addBuilding(lot, shed, lot.getPose(yardM + shed.lengthM / 2, setbackM + WIDTH_M / 2));
  addFence(lot, {
    ...YARD_WALL,
    paint: (painter, wallM) => paintYardWall(painter, wallM, { wall: '#f4efe6', bars: color, caps: color }),
  });
  addDetail(
    lot,
    pickItem(random, [SUBURB_SPRITES.flagpole, ...SUBURB_SPRITES.pennants]),
    [yardM - 1, LOT.frontM + 0.6],
    { scale: 1.15 },
  );
  addTower(lot);
  addLightPool(lot, lot.getPose(yardM, setbackM), 6);
}
