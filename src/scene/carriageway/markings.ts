import { getLeftEdge, getRightEdge, LANE_WIDTH_M } from '../../road/crossSection';
import type { CrossSection, Marking } from '../../road/sectionTypes';
import type { Painter } from '../graphics/painter';
import { getEvenPositions, paintAtPose } from '../world/course';
import type { Site } from '../world/types';
import { ROAD_COLORS } from './palette';

const LINE_MARGIN_M = 0.3;
const STOP_LINE_M = 0.45;
const YIELD_DASH = { spacingM: 0.9, widthM: 0.55, lengthM: 0.4 };
const ZEBRA_STRIPE = { spacingM: 1.05, widthM: 0.56, lengthM: 3.2 };
const CHECKER = { sizeM: 0.8, rowCount: 3, darkColor: '#2a2d3d' };

function paintStopLine(painter: Painter, { lanes }: CrossSection): void {
  const width = lanes * LANE_WIDTH_M - 2 * LINE_MARGIN_M;
  painter.fillRect({ x: LINE_MARGIN_M, y: 0, width, height: STOP_LINE_M }, ROAD_COLORS.whitePaint);
}

function paintYieldLine(painter: Painter, { lanes }: CrossSection): void {
  const { spacingM, widthM, lengthM } = YIELD_DASH;
  for (const x of getEvenPositions({ lengthM: lanes * LANE_WIDTH_M }, spacingM)) {
    painter.fillRect({ x: x - widthM / 2, y: 0, width: widthM, height: lengthM }, ROAD_COLORS.whitePaint);
  }
}

function paintCrosswalk(painter: Painter, crossSection: CrossSection): void {
  const { spacingM, widthM, lengthM } = ZEBRA_STRIPE;
  const leftM = getLeftEdge(crossSection);
  for (const offsetM of getEvenPositions({ lengthM: getRightEdge(crossSection) - leftM }, spacingM)) {
    const x = leftM + offsetM;
    if (x < 0 && x > -crossSection.medianM) continue;
    painter.fillRect(
      { x: x - widthM / 2, y: -lengthM / 2, width: widthM, height: lengthM },
      ROAD_COLORS.whitePaint,
    );
  }
}

function paintFinishLine(painter: Painter, { lanes }: CrossSection): void {
  const { sizeM, rowCount, darkColor } = CHECKER;
  const columnCount = Math.round((lanes * LANE_WIDTH_M) / sizeM);
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const square = { x: column * sizeM, y: row * sizeM, width: sizeM, height: sizeM };
      painter.fillRect(square, (row + column) % 2 ? darkColor : ROAD_COLORS.whitePaint);
    }
  }
}

const MARKING_PAINTERS: Record<Marking['kind'], (painter: Painter, crossSection: CrossSection) => void> = {
  stopLine: paintStopLine,
  yieldLine: paintYieldLine,
  crosswalk: paintCrosswalk,
  finishLine: paintFinishLine,
};

export function paintMarking(site: Site, { kind, pose }: Marking): void {
  site.paintGround('lines', (painter) =>
    painter.paintReflective(() =>
      paintAtPose(painter, pose, () => MARKING_PAINTERS[kind](painter, site.section.profile)),
    ),
  );
}
