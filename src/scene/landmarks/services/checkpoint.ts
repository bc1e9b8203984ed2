import { CROSSINGS_SPRITES, ROAD_SPRITES, SERVICES_SPRITES } from '../../assets.generated';
import type { Point } from '../../graphics/shapes';
import { createBillboard } from '../../props/spriteProps';
import { addBuilding, type Building } from '../../settings/building';
import { addDetail, type LotPosition } from '../../settings/lot';
import type { LandmarkScenery } from '../../world/types';
import { createBoom } from '../parts/boom';
import { addLightPool, addRumbleStrips } from '../parts/ground';
import { getCenteredBox } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { paintSignboard } from '../parts/signboard';
import { fillStripes, RED_STRIPES } from '../parts/stripes';
import { paintWindowRow } from '../parts/windows';
import { POLICE_VAN } from './emergencyVans';
import { addParkedVehicle, paintPlot } from './forecourt';

// The stop line of P.129 is at the middle of the section.
const BOOM_POSITION: LotPosition = [4, 0.5];
const BOOM_OPEN_RATIO = 0.82;
const CONE_POSITIONS_M = [-12, -9, -6, -3];
// prettier-ignore
const APRON: Point[] = [[0, -21], [10, -14], [10, 13], [0, 21]];

const POST: Building = {
  widthM: 6.4,
  lengthM: 4,
  heightM: 4.3,
  wallColor: '#ffdf94',
  roof: { shape: 'hip', ridgeAxis: 'x', riseM: 1.4, color: '#c9483a', material: 'sheetMetal' },
  paintWall(painter, wall) {
    fillStripes(painter, getCenteredBox(wall.widthM, 0, 0.6), RED_STRIPES);
    paintWindowRow(painter, wall, { sillM: 1.1, spacingM: 2.1, widthM: 1.4, heightM: 1.3, isLit: true });
    if (wall.side !== 'near') return;
    paintSignboard(painter, {
      caption: SERVICES_SPRITES.checkpointCaption,
      color: LANDMARK_COLORS.blue,
      capHeightM: 0.47,
      y: 3.25,
    });
  },
};

export const checkpoint: LandmarkScenery = {
  plot: { lengthM: 44, rightM: 11 },
  decorateSite(site) {
    const lot = site.roadsides.right;
    const getBoom = createBoom({
      pose: lot.getPose(...BOOM_POSITION),
      tipSide: 'left',
      lengthM: 4.2,
      thicknessM: 0.2,
    });
    paintPlot(lot, (painter) => painter.fillArea(APRON, LANDMARK_COLORS.concrete));
    addRumbleStrips(site, [-20]);
    addBuilding(lot, POST, lot.getPose(-6, 5.6));
    addParkedVehicle(lot, POLICE_VAN, [7, 4.8]);
    lot.addProp(createBillboard(CROSSINGS_SPRITES.boomPedestal, lot.getPose(...BOOM_POSITION)));
    lot.addProp(getBoom(BOOM_OPEN_RATIO));
    lot.addProp(createBillboard(SERVICES_SPRITES.officer, lot.getPose(1.5, 2.4)));
    addDetail(lot, SERVICES_SPRITES.officer, [-9.5, 2.6]);
    lot.addProp(
      createBillboard(CROSSINGS_SPRITES.flag, lot.getPose(-3, 7.5), {
        elevationM: POST.heightM - 1.6,
        sortBiasM: 2,
      }),
    );
    for (const alongM of CONE_POSITIONS_M) addDetail(lot, ROAD_SPRITES.cone, [alongM, 0.5]);
    addLightPool(lot, lot.getPose(4, 2), 9);
  },
};
