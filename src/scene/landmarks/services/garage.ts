import { SERVICES_SPRITES, TREES_SPRITES } from '../../assets.generated';
import type { Color } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import { addBuilding, type Building, type Wall } from '../../settings/building';
import { fillWindow } from '../../settings/city/facade';
import { addDetail } from '../../settings/lot';
import { addTree } from '../../settings/tree';
import { FLEET } from '../../traffic/fleet';
import { VEHICLE_COLORS } from '../../traffic/parts';
import type { LandmarkScenery } from '../../world/types';
import { getCenteredBox, paintMirrored } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { paintSignboard } from '../parts/signboard';
import { paintWindowRow } from '../parts/windows';
import { addForecourt, addParkedVehicle, SERVICE_PLOT } from './forecourt';

const { red, blue, gold } = LANDMARK_COLORS;
const BAYS = [
  { x: -2.6, liftM: 1.6, carColor: gold },
  { x: 2.6, liftM: 0.2, carColor: '#38b8ac' },
];

function paintCarOutline(painter: Painter, color: Color): void {
  paintMirrored(painter, () =>
    painter.fillRect({ x: 0.6, y: 0, width: 0.36, height: 0.5 }, VEHICLE_COLORS.tyre),
  );
  // prettier-ignore
  painter.fillQuad([[-0.96, 0.9], [0.96, 0.9], [0.7, 1.6], [-0.7, 1.6]], color);
  // prettier-ignore
  painter.fillQuad([[-0.8, 1], [0.8, 1], [0.62, 1.48], [-0.62, 1.48]], VEHICLE_COLORS.glassHighlight);
  painter.fillRect(getCenteredBox(2, 0.3, 0.65), color);
  painter.fillRect(getCenteredBox(0.8, 0.5, 0.22), VEHICLE_COLORS.trim);
  paintMirrored(painter, () =>
    painter.fillRect({ x: 0.55, y: 0.62, width: 0.36, height: 0.18 }, VEHICLE_COLORS.white),
  );
}

function paintBay(painter: Painter, { liftM, carColor }: (typeof BAYS)[number]): void {
  fillWindow(painter, getCenteredBox(4.3, 0, 3.6), { color: '#5a566e', isLit: true });
  painter.paintReflective(() => {
    paintMirrored(painter, () => painter.fillRect({ x: 1.35, y: 0, width: 0.26, height: 3.3 }, red));
    painter.fillRect(getCenteredBox(2.8, liftM - 0.16, 0.16), red);
    painter.paintTransformed({ y: liftM }, () => paintCarOutline(painter, carColor));
  });
}

function paintWall(painter: Painter, wall: Wall): void {
  painter.fillRect(getCenteredBox(wall.widthM, 0, 1.2), '#5b9be0');
  if (wall.side !== 'near')
    return paintWindowRow(painter, wall, { sillM: 3, spacingM: 3, widthM: 2, heightM: 1.1 });
  for (const bay of BAYS) painter.paintTransformed({ x: bay.x }, () => paintBay(painter, bay));
  BAYS.forEach(({ x }, index) =>
    paintSignboard(painter, {
      caption: SERVICES_SPRITES.garageServices[index],
      color: blue,
      capHeightM: 0.42,
      x,
      y: 4.1,
    }),
  );
  paintSignboard(painter, { caption: SERVICES_SPRITES.garageCaption, color: red, capHeightM: 0.75, y: 5.8 });
}

const WORKSHOP: Building = {
  widthM: 11,
  lengthM: 12,
  heightM: 6.2,
  wallColor: '#f3ead8',
  roof: { shape: 'gable', ridgeAxis: 'z', riseM: 2, color: '#3d82d6', material: 'sheetMetal' },
  paintWall,
};

export const garage: LandmarkScenery = {
  plot: SERVICE_PLOT,
  decorateSite({ roadsides: { right: lot } }) {
    addForecourt(lot, '#c9c0b6');
    addBuilding(lot, WORKSHOP, lot.getPose(15, 8));
    addParkedVehicle(lot, FLEET.lorry[1], [1, 13]);
    addDetail(lot, SERVICES_SPRITES.tyreStacks, [-9, 1.9]);
    addDetail(lot, SERVICES_SPRITES.tyreStacks, [6, 2]);
    addDetail(lot, SERVICES_SPRITES.attendant, [6.5, 7.4]);
    addTree(lot, TREES_SPRITES.greenTrees[1], lot.getPose(12, 17.5));
  },
};
