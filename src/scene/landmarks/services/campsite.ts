import { PEOPLE_SPRITES, SERVICES_SPRITES, TREES_SPRITES } from '../../assets.generated';
import { ROAD_COLORS } from '../../carriageway/palette';
import type { Painter } from '../../graphics/painter';
import { getOvalPoints } from '../../graphics/shapes';
import { createBillboard } from '../../props/spriteProps';
import { addDetail, type LotPosition } from '../../settings/lot';
import { addTree } from '../../settings/tree';
import type { LandmarkScenery } from '../../world/types';
import { addLightPool } from '../parts/ground';
import { fillPolyline, getParabolaPoints } from '../parts/lines';
import { fillBoxArea, paintMirrored } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { paintSignboard } from '../parts/signboard';
import { createFlatProp } from '../parts/span';
import { paintPlot, SERVICE_PLOT } from './forecourt';

const FIRE_POSITION: LotPosition = [-2, 4];
// prettier-ignore
const TENT_POSITIONS: LotPosition[] = [[6, 4], [2, 8.5], [5, 13], [-10, 7.5]];
// prettier-ignore
const TREE_POSITIONS: LotPosition[] = [[21, 4.5], [20, 11], [17, 16], [4, 18]];
const BULB_COLORS = ['#ffcf3f', '#ff7fb0', '#fffaf0', '#5fe0d0'];
const GATE_WIDTH_M = 12;

function paintGate(painter: Painter): void {
  const festoon = getParabolaPoints({
    from: [3, 4.6],
    to: [GATE_WIDTH_M / 2, 4],
    riseM: -0.6,
    segmentCount: 6,
  });
  paintMirrored(painter, () => {
    painter.fillRect({ x: 2.9, y: 0, width: 0.28, height: 6.6 }, LANDMARK_COLORS.wood);
    painter.fillRect({ x: GATE_WIDTH_M / 2 - 0.08, y: 0, width: 0.16, height: 4.1 }, LANDMARK_COLORS.wood);
    fillPolyline(painter, festoon, 0.05, LANDMARK_COLORS.wire);
    painter.paintEmissive(() =>
      festoon.forEach(([x, y], index) =>
        painter.fillLine(
          { from: [x - 0.09, y - 0.25], to: [x + 0.09, y - 0.07], width: 0.25 },
          BULB_COLORS[index % BULB_COLORS.length],
        ),
      ),
    );
  });
  paintSignboard(painter, {
    caption: SERVICES_SPRITES.campsiteCaption,
    color: '#8a5038',
    capHeightM: 0.62,
    y: 5.4,
  });
}

export const campsite: LandmarkScenery = {
  plot: SERVICE_PLOT,
  decorateSite({ roadsides: { right: lot } }) {
    const { tents, caravan, campfire } = SERVICES_SPRITES;
    const { greenTrees } = TREES_SPRITES;
    paintPlot(lot, (painter) => {
      fillBoxArea(
        painter,
        { x: 1, y: -SERVICE_PLOT.lengthM / 2, width: SERVICE_PLOT.rightM, height: SERVICE_PLOT.lengthM },
        ROAD_COLORS.lawn,
      );
      painter.fillArea(
        getOvalPoints({ x: FIRE_POSITION[1], y: FIRE_POSITION[0], radius: 2.6, radiusY: 4 }, 14),
        '#dcc08e',
      );
    });
    lot.addProp(createFlatProp(lot.getPose(15, 7.5), { widthM: GATE_WIDTH_M, sortBiasM: 3 }, paintGate));
    TENT_POSITIONS.forEach((position, index) =>
      lot.addProp(createBillboard(tents[index % tents.length], lot.getPose(...position))),
    );
    TREE_POSITIONS.forEach((position, index) =>
      addTree(lot, greenTrees[index % greenTrees.length], lot.getPose(...position), { scale: 1.15 }),
    );
    lot.addProp(createBillboard(caravan, lot.getPose(12, 8.5)));
    lot.addProp(createBillboard(campfire, lot.getPose(...FIRE_POSITION)));
    addDetail(lot, PEOPLE_SPRITES.pupilWalking[0], [-1.5, 5.4]);
    addLightPool(lot, lot.getPose(...FIRE_POSITION), 8);
  },
};
