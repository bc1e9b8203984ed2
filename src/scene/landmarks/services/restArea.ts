import { PEOPLE_SPRITES, SERVICES_SPRITES, TREES_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import { getOvalPoints } from '../../graphics/shapes';
import { addBuilding, type Building, type Wall } from '../../settings/building';
import { fillWindow } from '../../settings/city/facade';
import { addDetail } from '../../settings/lot';
import { addTree } from '../../settings/tree';
import { FLEET } from '../../traffic/fleet';
import { getEvenPositions } from '../../world/course';
import type { LandmarkScenery } from '../../world/types';
import { getCenteredBox, paintMirrored } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { paintSignboard } from '../parts/signboard';
import { createFlatProp } from '../parts/span';
import { addForecourt, addParkedVehicle, SERVICE_PLOT } from './forecourt';
import { addTotem } from './totem';

const { red, gold, green, white, darkSteel } = LANDMARK_COLORS;
const HALL_CENTER = { setbackM: 10, alongM: 16 };
const BAY_M = 2.8;

function paintDiningBay(painter: Painter): void {
  fillWindow(painter, getCenteredBox(BAY_M - 0.5, 0.2, 3.3), { color: '#6a4644', isLit: true });
  painter.fillRect(getCenteredBox(1.1, 0.9, 0.14), white);
  painter.fillRect(getCenteredBox(0.14, 0.2, 0.7), white);
  paintMirrored(painter, () => painter.fillRect({ x: 0.6, y: 0.2, width: 0.36, height: 0.45 }, red));
}

function paintVeranda(painter: Painter, { widthM }: Wall): void {
  const bayXs = getEvenPositions({ lengthM: widthM }, BAY_M).map((offsetM) => offsetM - widthM / 2);
  for (const x of bayXs) painter.paintTransformed({ x }, () => paintDiningBay(painter));
  painter.paintEmissive(() => {
    for (const x of bayXs) painter.fillArea(getOvalPoints({ x, y: 3, radius: 0.32, radiusY: 0.42 }, 12), red);
  });
}

const HALL: Building = {
  widthM: 14,
  lengthM: 11.2,
  heightM: 4.2,
  wallColor: '#ffdf94',
  roof: { shape: 'hip', ridgeAxis: 'x', riseM: 3.2, color: '#dc6a42', overhangM: 0.9 },
  paintWall: paintVeranda,
};

function paintRoofSign(painter: Painter): void {
  paintMirrored(painter, () =>
    painter.fillRect({ x: 3.6, y: HALL.heightM + 0.3, width: 0.18, height: 2 }, darkSteel),
  );
  paintSignboard(painter, { caption: SERVICES_SPRITES.restAreaCaption, color: green, capHeightM: 0.8, y: 7 });
}

export const restArea: LandmarkScenery = {
  plot: SERVICE_PLOT,
  decorateSite({ roadsides: { right: lot } }) {
    const { setbackM, alongM } = HALL_CENTER;
    const [breadCart, teaTable] = SERVICES_SPRITES.stalls;
    addForecourt(lot, '#dccdb8');
    addBuilding(lot, HALL, lot.getPose(alongM, setbackM));
    lot.addProp(
      createFlatProp(
        lot.getPose(alongM - HALL.lengthM / 2, setbackM),
        { widthM: HALL.widthM },
        paintRoofSign,
      ),
    );
    addParkedVehicle(lot, FLEET.coach[0], [-4, 12.5]);
    addDetail(lot, breadCart, [3, 3]);
    addDetail(lot, teaTable, [6, 6.2]);
    addDetail(lot, PEOPLE_SPRITES.pupilWalking[2], [-1, 6]);
    addDetail(lot, PEOPLE_SPRITES.clerkWalking[6], [-1.5, 7.2]);
    addTotem(lot, { captions: SERVICES_SPRITES.restAreaServices, color: red, capColor: gold }, [5, 1.6]);
    addTree(lot, TREES_SPRITES.flameTree, lot.getPose(6, 19));
  },
};
