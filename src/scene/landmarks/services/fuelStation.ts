import { PEOPLE_SPRITES, SERVICES_SPRITES, TREES_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import { getCuboidSides } from '../../props/cuboid';
import { createFacet } from '../../props/mesh';
import { createModelProp, type Model } from '../../props/model';
import { createPlane } from '../../props/plane';
import { createBillboard } from '../../props/spriteProps';
import { BACKWARD } from '../../props/vector';
import { addBuilding, type Building } from '../../settings/building';
import { addDetail } from '../../settings/lot';
import { addTree } from '../../settings/tree';
import type { LandmarkScenery } from '../../world/types';
import { addLightPool, addSlabShadow } from '../parts/ground';
import { getCenteredBox, paintMirrored } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { paintWindowRow } from '../parts/windows';
import { addForecourt, SERVICE_PLOT } from './forecourt';
import { addTotem } from './totem';

const { white, blue, orange } = LANDMARK_COLORS;
const CANOPY = { y: 5.7, widthM: 11, lengthM: 10, heightM: 2 };
const CANOPY_CENTER = { setbackM: 6.7, alongM: 7 };
const COLUMN_X = 2.8;

function paintFascia(painter: Painter, widthM: number, color: string): void {
  painter.paintEmissive(() => {
    painter.fillRect(getCenteredBox(widthM + 0.03, CANOPY.y, CANOPY.heightM), color);
    painter.fillRect(getCenteredBox(widthM + 0.03, CANOPY.y - 0.03, 0.38), orange);
    painter.fillRect(getCenteredBox(widthM + 0.03, CANOPY.y + CANOPY.heightM - 0.05, 0.16), white);
  });
}

function paintColumns(painter: Painter): void {
  const column = { x: COLUMN_X - 0.28, y: 0, width: 0.56 };
  paintMirrored(painter, () => {
    painter.fillRect({ ...column, height: CANOPY.y }, white);
    painter.fillRect({ ...column, y: 3.6, height: 0.5 }, orange);
  });
}

const CANOPY_MODEL: Model = {
  ...CANOPY,
  sortBiasM: CANOPY.lengthM,
  facets: [createFacet(getCuboidSides(CANOPY).bottom, '#e4e2dc', { isEmissive: true })],
  planes: [
    createPlane({ origin: [0, 0, 0] }, (painter) => painter.paintReflective(() => paintColumns(painter))),
    createPlane({ origin: [-CANOPY.widthM / 2, 0, 0], xAxis: BACKWARD }, (painter) =>
      paintFascia(painter, CANOPY.lengthM, '#3d82d6'),
    ),
    createPlane({ origin: [0, 0, -CANOPY.lengthM / 2] }, (painter) => {
      paintFascia(painter, CANOPY.widthM, blue);
      painter.drawDecal(SERVICES_SPRITES.fuelCaption, { y: CANOPY.y + 1, scale: 0.82 });
    }),
  ],
};

const SHOP: Building = {
  widthM: 11,
  lengthM: 4.5,
  heightM: 3.4,
  wallColor: '#fff0d4',
  roof: { shape: 'hip', ridgeAxis: 'x', riseM: 1.1, color: '#3d82d6', material: 'sheetMetal' },
  paintWall(painter, wall) {
    painter.fillRect(getCenteredBox(wall.widthM, 0, 0.6), orange);
    paintWindowRow(painter, wall, { sillM: 0.7, spacingM: 2.7, widthM: 2.1, heightM: 1.9, isLit: true });
  },
};

export const fuelStation: LandmarkScenery = {
  plot: SERVICE_PLOT,
  decorateSite({ roadsides: { right: lot } }) {
    const { setbackM, alongM } = CANOPY_CENTER;
    const canopyPose = lot.getPose(alongM, setbackM);
    addForecourt(lot, '#c4c0c2');
    addBuilding(lot, SHOP, lot.getPose(19.5, 10));
    lot.addProp(createModelProp(CANOPY_MODEL, canopyPose));
    addSlabShadow(lot, canopyPose, CANOPY);
    addLightPool(lot, canopyPose, 8);
    for (const offsetM of [-COLUMN_X, COLUMN_X])
      lot.addProp(
        createBillboard(SERVICES_SPRITES.fuelPump, lot.getPose(alongM - 1.5, setbackM + offsetM), {
          scale: 1.15,
        }),
      );
    addDetail(lot, SERVICES_SPRITES.attendant, [alongM - 2.5, setbackM - 1.3]);
    addDetail(lot, PEOPLE_SPRITES.courier[0], [alongM - 3, setbackM]);
    addDetail(lot, PEOPLE_SPRITES.student[0], [alongM - 4, 2]);
    addTotem(lot, { captions: SERVICES_SPRITES.fuelGrades, color: blue, capColor: orange }, [-1, 1.3]);
    addTree(lot, TREES_SPRITES.greenTrees[0], lot.getPose(8, 18));
  },
};
