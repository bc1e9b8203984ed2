import times from 'lodash/times';

import { PEOPLE_SPRITES, SERVICES_SPRITES, TREES_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import { addBuilding, type Building, type Wall } from '../../settings/building';
import { addDetail } from '../../settings/lot';
import { addTree } from '../../settings/tree';
import { FLEET } from '../../traffic/fleet';
import type { LandmarkScenery } from '../../world/types';
import { paintHandrail } from '../parts/lines';
import { fillBoxArea, getCenteredBox, paintMirrored } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { paintSignboard } from '../parts/signboard';
import { paintFramedWindow, paintWindowRow } from '../parts/windows';
import { addForecourt, addParkedVehicle, paintPlot, SERVICE_PLOT } from './forecourt';

const { white, gold } = LANDMARK_COLORS;
const BURGUNDY = '#a82c48';
const FLOOR_LEVELS_M = times(3, (index) => 6.6 + 3 * index);
const WINDOWS = { spacingM: 3, widthM: 1.5, heightM: 2 };
const [TAXI] = FLEET.car;

function paintFront(painter: Painter, { widthM }: Wall): void {
  const balconyX = widthM / 2 - 0.4;
  for (const y of FLOOR_LEVELS_M)
    paintHandrail(
      painter,
      { from: [-balconyX, y], to: [balconyX, y], heightM: 0.9, postSpacingM: 0.5 },
      white,
    );
  painter.fillRect(getCenteredBox(widthM, 2.9, 3.5), BURGUNDY);
  paintFramedWindow(painter, getCenteredBox(2.8, 0.1, 2.6), { frameColor: gold });
  paintMirrored(painter, () =>
    painter.fillRect({ x: widthM / 2 - 0.45, y: 0, width: 0.45, height: 2.9 }, white),
  );
  paintSignboard(painter, {
    caption: SERVICES_SPRITES.hotelCaption,
    color: BURGUNDY,
    capHeightM: 0.85,
    y: 4.1,
  });
  for (const x of [-1.1, 0, 1.1]) painter.drawDecal(SERVICES_SPRITES.star, { x, y: 5.85, scale: 1.3 });
}

function paintWall(painter: Painter, wall: Wall): void {
  for (const levelM of [0.4, 3.6, ...FLOOR_LEVELS_M]) {
    painter.fillRect(getCenteredBox(wall.widthM, levelM - 0.25, 0.3), white);
    paintWindowRow(painter, wall, { ...WINDOWS, sillM: levelM + 0.25 });
  }
  if (wall.side === 'near') paintFront(painter, wall);
}

const HOTEL: Building = {
  widthM: 9,
  lengthM: 12,
  heightM: 16,
  wallColor: '#ffd98a',
  roof: { shape: 'hip', ridgeAxis: 'z', riseM: 3.8, color: '#4f6f92' },
  paintWall,
};

export const hotel: LandmarkScenery = {
  plot: SERVICE_PLOT,
  decorateSite({ roadsides: { right: lot } }) {
    addForecourt(lot, '#f0dcc0');
    paintPlot(lot, (painter) => {
      fillBoxArea(painter, { x: 6.3, y: 0, width: 2.4, height: 9 }, BURGUNDY);
      fillBoxArea(painter, { x: 5, y: -14, width: 9, height: 10 }, white);
      painter.paintReflective(() =>
        fillBoxArea(painter, { x: 5.5, y: -13.4, width: 8, height: 8.8 }, '#5cc8e0'),
      );
    });
    addBuilding(lot, HOTEL, lot.getPose(15, 7.5));
    addParkedVehicle(lot, TAXI, [1, 2.4]);
    addDetail(lot, PEOPLE_SPRITES.clerkWalking[2], [2, 5]);
    for (const setbackM of [4.6, 10.4]) addDetail(lot, TREES_SPRITES.shrubs[1], [7.5, setbackM]);
    addTree(lot, TREES_SPRITES.blossomTree, lot.getPose(6, 14.5));
    addTree(lot, TREES_SPRITES.greenTrees[1], lot.getPose(-4, 17));
  },
};
