import { getLeftEdge, getRightEdge, LANE_WIDTH_M } from '../../road/crossSection';
import { offsetPose, type Pose } from '../../road/geometry';
import { ROAD_SPRITES } from '../assets.generated';
import type { Painter } from '../graphics/painter';
import { getCenteredBox } from '../landmarks/parts/painting';
import { createModelProp } from '../props/model';
import { createPlane } from '../props/plane';
import { createBillboard } from '../props/spriteProps';
import { getEvenPositions } from '../world/course';
import type { Site } from '../world/types';

const COLORS = { red: '#e2382f', darkRed: '#b02a30', gold: '#ffcf3f', white: '#fffaf0', black: '#2a2d3d' };
const PENNANT_COLORS = ['#ffcf3f', '#2fbcae', '#fffaf0', '#ff7fb0', '#3f8fe0'];
const PILLAR = { widthM: 0.8, heightM: 9.4, setbackM: 0.8 };
const BANNER = { bottomM: 7, heightM: 1.8, checkerRowCount: 3 };
const BOARD = { widthM: 5.1, overhangM: 0.2, borderM: 0.12 };
const PENNANT_SPACING_M = 0.75;

function paintPillar(painter: Painter, centerX: number): void {
  const { widthM, heightM } = PILLAR;
  const x = centerX - widthM / 2;
  painter.fillRect({ x, y: 0, width: widthM, height: heightM }, COLORS.red);
  painter.fillRect({ x: x + widthM * 0.7, y: 0, width: widthM * 0.3, height: heightM }, COLORS.darkRed);
  for (const y of [0, 2.2, 4.4, heightM - 0.3]) {
    painter.fillRect({ x: x - 0.08, y, width: widthM + 0.16, height: 0.32 }, COLORS.gold);
  }
}

function paintPennants(painter: Painter, widthM: number): void {
  getEvenPositions({ lengthM: widthM }, PENNANT_SPACING_M).forEach((offsetM, index) => {
    const pennant = { x: offsetM - widthM / 2, y: BANNER.bottomM, scale: 1, scaleY: 2.2 };
    // The lower half of a diamond; the banner covers the rest.
    painter.paintTransformed(pennant, () =>
      painter.fillLine(
        { from: [-0.17, -0.17], to: [0.17, 0.17], width: 0.48 },
        PENNANT_COLORS[index % PENNANT_COLORS.length],
      ),
    );
  });
}

function paintBanner(painter: Painter, widthM: number): void {
  const { bottomM, heightM, checkerRowCount } = BANNER;
  const height = heightM / checkerRowCount;
  const columnCount = Math.round(widthM / height);
  const width = widthM / columnCount;
  painter.fillRect(getCenteredBox(widthM, bottomM, heightM), COLORS.white);
  for (let row = 0; row < checkerRowCount; row++) {
    for (let column = row % 2; column < columnCount; column += 2) {
      painter.fillRect(
        { x: column * width - widthM / 2, y: bottomM + row * height, width, height },
        COLORS.black,
      );
    }
  }
}

function paintBoard(painter: Painter): void {
  const { bottomM, heightM } = BANNER;
  const getBox = (outsetM: number) =>
    getCenteredBox(BOARD.widthM + 2 * outsetM, bottomM - outsetM, heightM + 2 * outsetM);
  painter.fillRect(getBox(BOARD.overhangM), COLORS.gold);
  painter.fillRect(getBox(BOARD.overhangM - BOARD.borderM), COLORS.red);
  painter.drawDecal(ROAD_SPRITES.finishLabel, { y: bottomM + heightM * 0.44 });
}

export function addFinishGate(site: Site, linePose: Pose): void {
  const { profile } = site.section;
  const leftM = profile.medianM > 0 ? -profile.medianM / 2 : getLeftEdge(profile) - PILLAR.setbackM;
  const rightM = getRightEdge(profile) + PILLAR.setbackM;
  const widthM = rightM - leftM;
  const centerM = (leftM + rightM) / 2;
  // On a wide road, the middle of the gate is out of view when the car reaches the line.
  const boardM = profile.lanes > 1 ? (profile.lanes * LANE_WIDTH_M) / 2 : centerM;
  const plane = createPlane({ origin: [0, 0, 0] }, (painter) =>
    painter.paintEmissive(() => {
      paintPennants(painter, widthM);
      paintBanner(painter, widthM);
      painter.paintTransformed({ x: boardM - centerM }, () => paintBoard(painter));
      paintPillar(painter, -widthM / 2);
      paintPillar(painter, widthM / 2);
    }),
  );
  site.addProp(
    createModelProp(
      { widthM: widthM + PILLAR.widthM, lengthM: 0, planes: [plane] },
      offsetPose(linePose, centerM),
    ),
  );
  for (const lateralM of [leftM, rightM]) {
    site.addProp(
      createBillboard(ROAD_SPRITES.balloons, offsetPose(linePose, lateralM, -0.6), {
        isMirrored: lateralM === leftM,
        sortBiasM: -3,
      }),
    );
  }
}
