import { SERVICES_SPRITES, TREES_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import { addBuilding, type Building, type Wall } from '../../settings/building';
import { addDetail } from '../../settings/lot';
import { addTree } from '../../settings/tree';
import type { LandmarkScenery } from '../../world/types';
import { getCenteredBox } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { paintSignboard } from '../parts/signboard';
import { paintFramedWindow, paintWindowRow } from '../parts/windows';
import { AMBULANCE } from './emergencyVans';
import { addForecourt, addParkedVehicle, SERVICE_PLOT } from './forecourt';

const { white, red, blue } = LANDMARK_COLORS;
const MINT = '#86d0bf';
const FLOOR_LEVELS_M = [0.4, 4.2, 7.4];
const WINDOWS = { spacingM: 2.3, widthM: 1.5, heightM: 1.5, glassColor: '#5d9cc4', frameColor: '#dff0ee' };

function paintRedCross(painter: Painter): void {
  painter.fillRect(getCenteredBox(3.4, -1.7, 3.4), MINT);
  painter.paintEmissive(() => {
    painter.fillRect(getCenteredBox(3, -1.5, 3), white);
    painter.fillRect(getCenteredBox(0.75, -1.1, 2.2), red);
    painter.fillRect(getCenteredBox(2.2, -0.375, 0.75), red);
  });
}

function paintEntrance(painter: Painter): void {
  painter.fillRect(getCenteredBox(6.6, 0, 3.9), MINT);
  paintFramedWindow(painter, getCenteredBox(4.4, 0.1, 2.5), { glassColor: '#4a86ac' });
  painter.paintTransformed({ y: 7.4 }, () => paintRedCross(painter));
  paintSignboard(painter, {
    caption: SERVICES_SPRITES.emergencyCaption,
    color: red,
    capHeightM: 0.52,
    y: 3.4,
  });
  paintSignboard(painter, {
    caption: SERVICES_SPRITES.hospitalCaption,
    color: blue,
    capHeightM: 0.95,
    y: 11.4,
  });
}

function paintWall(painter: Painter, wall: Wall): void {
  painter.fillRect(getCenteredBox(wall.widthM, 10.5, 2), MINT);
  for (const levelM of FLOOR_LEVELS_M) {
    painter.fillRect(getCenteredBox(wall.widthM, levelM - 0.4, 0.6), MINT);
    paintWindowRow(painter, wall, { ...WINDOWS, sillM: levelM + 0.8 });
  }
  if (wall.side === 'near') paintEntrance(painter);
}

const HOSPITAL: Building = {
  widthM: 11.5,
  lengthM: 13,
  heightM: 13.2,
  wallColor: white,
  roof: { shape: 'hip', ridgeAxis: 'z', riseM: 3.4, color: '#dc6a42' },
  paintWall,
};

export const hospital: LandmarkScenery = {
  plot: SERVICE_PLOT,
  decorateSite({ roadsides: { right: lot } }) {
    addForecourt(lot, '#dcd6cf');
    addBuilding(lot, HOSPITAL, lot.getPose(15, 8.5));
    addParkedVehicle(lot, AMBULANCE, [-1, 3]);
    addDetail(lot, SERVICES_SPRITES.nurse, [-3.5, 5]);
    addDetail(lot, SERVICES_SPRITES.nurse, [6, 8]);
    addTree(lot, TREES_SPRITES.flameTree, lot.getPose(4, 16));
    addTree(lot, TREES_SPRITES.greenTrees[0], lot.getPose(-8, 17));
  },
};
