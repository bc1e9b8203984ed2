// The car parks in the kerb lane, so that is where the spaces are marked.
import { SERVICES_SPRITES } from '../../assets.generated';
import { LINE_WIDTH_M, ROAD_COLORS } from '../../carriageway/palette';
import type { Painter } from '../../graphics/painter';
import { createBillboard } from '../../props/spriteProps';
import { getEvenPositions } from '../../world/course';
import type { LandmarkScenery } from '../../world/types';
import { paintGroundAt } from '../parts/ground';
import { fillBoxArea, getCenteredBox } from '../parts/painting';

const SPACE = { widthM: 2.5, lengthM: 6, kerbGapM: 0.3, color: '#4f74b0' };
const METER = { setbackM: 0.7, maxDepthM: 90 };

function paintSpaces(painter: Painter, lengthM: number): void {
  const { widthM, color } = SPACE;
  const centersM = getEvenPositions({ lengthM }, SPACE.lengthM);
  fillBoxArea(painter, getCenteredBox(widthM, 0, lengthM), color);
  painter.paintReflective(() => {
    for (const x of [-widthM / 2, widthM / 2])
      painter.fillRect(
        { x: x - LINE_WIDTH_M / 2, y: 0, width: LINE_WIDTH_M, height: lengthM },
        ROAD_COLORS.whitePaint,
      );
    for (let index = 0; index <= centersM.length; index++) {
      painter.fillRect(
        getCenteredBox(
          widthM + LINE_WIDTH_M,
          (index * lengthM) / centersM.length - LINE_WIDTH_M,
          2 * LINE_WIDTH_M,
        ),
        ROAD_COLORS.whitePaint,
      );
    }
  });
  for (const y of centersM)
    painter.drawDecal(SERVICES_SPRITES.parkingCaption, { y, scale: 1.3, scaleY: 2.6 });
}

export const parkingBay: LandmarkScenery = {
  decorateStretch(stretch) {
    const { lengthM, roadsides } = stretch;
    paintGroundAt(
      stretch,
      'road',
      roadsides.right.getPose(0, -SPACE.kerbGapM - SPACE.widthM / 2),
      (painter) => paintSpaces(painter, lengthM),
    );
    stretch.addProp(
      createBillboard(SERVICES_SPRITES.parkingMeter, roadsides.right.getPose(lengthM / 3, METER.setbackM), {
        maxDepthM: METER.maxDepthM,
      }),
    );
  },
};
