import times from 'lodash/times';

import { PEOPLE_SPRITES, SERVICES_SPRITES } from '../../assets.generated';
import { ROAD_COLORS } from '../../carriageway/palette';
import type { Painter } from '../../graphics/painter';
import type { Point } from '../../graphics/shapes';
import { createModelProp, type Model } from '../../props/model';
import { createPlane } from '../../props/plane';
import { createBillboard } from '../../props/spriteProps';
import { BACKWARD } from '../../props/vector';
import { addDetail } from '../../settings/lot';
import { createRoof } from '../../settings/roof';
import type { LandmarkScenery } from '../../world/types';
import { addLightPool, paintGroundAt } from '../parts/ground';
import { fillPolyline } from '../parts/lines';
import { getCenteredBox, paintMirrored } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { paintSignboard } from '../parts/signboard';
import { VERGE_CLEARANCE_M } from '../parts/span';

const { white, green, gold, orange, darkSteel } = LANDMARK_COLORS;
const SHELTER = { widthM: 1.9, lengthM: 6.6, heightM: 3 };
const ZIGZAG = times(11, (index): Point => [index % 2 ? -2.3 : -0.3, (index - 5) * 2.2]);

function paintBackWall(painter: Painter): void {
  const { lengthM, heightM } = SHELTER;
  painter.fillRect(getCenteredBox(lengthM, 0.3, heightM - 0.3), '#bfe8f0c0');
  for (const ratio of [-0.5, -0.17, 0.17, 0.5])
    painter.fillRect({ x: ratio * lengthM - 0.1, y: 0, width: 0.2, height: heightM }, darkSteel);
  painter.fillRect(getCenteredBox(lengthM - 1, 0.5, 0.45), orange);
}

function paintPoster(painter: Painter): void {
  painter.fillRect(getCenteredBox(SHELTER.widthM, 0, SHELTER.heightM), darkSteel);
  painter.paintEmissive(() => {
    painter.fillRect(getCenteredBox(SHELTER.widthM - 0.3, 0.3, SHELTER.heightM - 0.5), white);
    // A route map.
    // prettier-ignore
    fillPolyline(painter, [[-0.8, 0.6], [-0.8, 1.3], [0.2, 1.7], [0.8, 2.4]], 0.14, green);
    // prettier-ignore
    fillPolyline(painter, [[0.8, 0.6], [0, 1], [-0.5, 2.4]], 0.14, gold);
  });
}

function paintEntrance(painter: Painter): void {
  const { widthM, heightM } = SHELTER;
  paintMirrored(painter, () =>
    painter.fillRect({ x: widthM / 2 - 0.12, y: 0, width: 0.12, height: heightM }, darkSteel),
  );
  paintSignboard(painter, {
    caption: SERVICES_SPRITES.shelterCaption,
    color: green,
    capHeightM: 0.32,
    y: heightM + 0.15,
  });
}

// The passengers are sorted between these two models.
const WALLS: Model = {
  ...SHELTER,
  sortBiasM: SHELTER.lengthM,
  planes: [
    createPlane({ origin: [0, 0, SHELTER.lengthM / 2] }, paintPoster),
    createPlane({ origin: [SHELTER.widthM / 2, 0, 0], xAxis: BACKWARD }, (painter) =>
      painter.paintReflective(() => paintBackWall(painter)),
    ),
  ],
};
const CANOPY: Model = {
  ...SHELTER,
  planes: [
    ...createRoof(SHELTER, {
      shape: 'gable',
      ridgeAxis: 'z',
      riseM: 0.4,
      color: '#3fb27c',
      material: 'sheetMetal',
      overhangM: 0.15,
    }),
    createPlane({ origin: [0, 0, -SHELTER.lengthM / 2] }, paintEntrance),
  ],
};

export const busStop: LandmarkScenery = {
  plot: { lengthM: 44, rightM: VERGE_CLEARANCE_M },
  decorateSite({ roadsides: { right: lot } }) {
    const pose = lot.getPose(3, 1.4);
    for (const model of [WALLS, CANOPY]) lot.addProp(createModelProp(model, pose));
    lot.addProp(createBillboard(SERVICES_SPRITES.busStopPole, lot.getPose(9, 0.6), { scale: 1.25 }));
    addDetail(lot, PEOPLE_SPRITES.vendorWalking[0], [3.5, 1.2]);
    addDetail(lot, PEOPLE_SPRITES.clerkWalking[0], [1, 1.7]);
    addDetail(lot, PEOPLE_SPRITES.pupilWalking[0], [-1.5, 0.9]);
    paintGroundAt(lot, 'lines', lot.getPose(2, 0), (painter) =>
      painter.paintReflective(() => fillPolyline(painter, ZIGZAG, 0.18, ROAD_COLORS.yellowPaint)),
    );
    addLightPool(lot, pose, 6);
  },
};
