import { LANE_WIDTH_M } from '../../road/crossSection';
import type { Pose } from '../../road/geometry';
import type { Strip } from '../../road/sectionTypes';
import type { Side } from '../../simulation/types';
import type { Color } from '../graphics/color';
import type { Painter } from '../graphics/painter';
import { type Course, fillBand, getEvenPositions, shiftCourse } from '../world/course';
import {
  getArcCoordinates,
  getReferenceOffset,
  getSideSign,
  getStripCrossSection,
  getStripEdge,
  SIDES,
} from '../world/stripGeometry';
import type { Stretch } from '../world/types';
import { LINE_WIDTH_M, ROAD_COLORS } from './palette';
import { hasMedian } from './surface';

const DASH = { spacingM: 5.5, lengthM: 2.3 };
const EXPRESSWAY_DASH = { spacingM: 9, lengthM: 3.6 };
const CROSSWALK_MARGIN_M = 2.6;
const DOUBLE_LINE_OFFSET_M = 0.15;
const EDGE_LINE_INSET_M = 0.2;
// On a taper, a lane line ends where the lane beside it has become this narrow.
const MIN_LANE_WIDTH_M = 1.4;

const LINE = { fromOffsetM: -LINE_WIDTH_M / 2, toOffsetM: LINE_WIDTH_M / 2 };
export const EDGE_LINE = {
  fromOffsetM: LINE.fromOffsetM - EDGE_LINE_INSET_M,
  toOffsetM: LINE.toOffsetM - EDGE_LINE_INSET_M,
};

interface LineStyle {
  color: Color;
  isSolid: boolean;
}

/** Returns the parts of `stretch` that no crosswalk covers. */
function getOpenRanges({ section, strip, startM, lengthM }: Stretch) {
  const ranges = [{ startM: 0, endM: lengthM }];
  for (const { kind, pose } of section.markings) {
    const { alongM, lateralM } = getArcCoordinates(strip, pose);
    if (kind !== 'crosswalk' || Math.abs(lateralM) > LINE_WIDTH_M) continue;
    const last = ranges[ranges.length - 1];
    ranges.push({ startM: Math.max(last.startM, alongM - startM + CROSSWALK_MARGIN_M), endM: lengthM });
    last.endM = Math.min(lengthM, alongM - startM - CROSSWALK_MARGIN_M);
  }
  return ranges.filter((range) => range.endM > range.startM);
}

function paintLine(painter: Painter, stretch: Stretch, course: Course, { color, isSolid }: LineStyle): void {
  const dash = stretch.section.profile.setting === 'expressway' ? EXPRESSWAY_DASH : DASH;
  for (const { startM, endM } of getOpenRanges(stretch)) {
    const halfLengthM = (isSolid ? endM - startM : dash.lengthM) / 2;
    const offsetsM = isSolid ? [halfLengthM] : getEvenPositions({ lengthM: endM - startM }, dash.spacingM);
    for (const offsetM of offsetsM) {
      const middleM = startM + offsetM;
      fillBand(
        painter,
        course,
        { ...LINE, startM: middleM - halfLengthM, endM: middleM + halfLengthM },
        color,
      );
    }
  }
}

/** Returns the lateral offset at which the lanes end and the shoulder starts. */
function getLanesEdge(strip: Strip, side: Side, alongM: number): number {
  return (
    getStripEdge(strip, side, alongM) - getSideSign(side) * getStripCrossSection(strip, alongM).shoulderM
  );
}

function paintCenterLine(painter: Painter, stretch: Stretch, reference: Course): void {
  const { lanes, oncomingLanes } = stretch.getCrossSection(stretch.lengthM / 2);
  if (hasMedian(stretch) || oncomingLanes * LANE_WIDTH_M < MIN_LANE_WIDTH_M) return;
  const isSolid = stretch.strip.hasSolidCenterLine;
  const offsetsM = isSolid && lanes > 1 ? [-DOUBLE_LINE_OFFSET_M, DOUBLE_LINE_OFFSET_M] : [0];
  for (const offsetM of offsetsM) {
    paintLine(
      painter,
      stretch,
      shiftCourse(reference, () => offsetM),
      { color: ROAD_COLORS.yellowPaint, isSolid },
    );
  }
}

function paintDividers(painter: Painter, stretch: Stretch, reference: Course): void {
  const { strip, startM, lengthM } = stretch;
  const { oncomingLanes } = stretch.getCrossSection(lengthM / 2);
  const leftM = getReferenceOffset(strip, startM + lengthM / 2);
  const rightM = getLanesEdge(strip, 'right', startM + lengthM / 2);
  const color = ROAD_COLORS.whitePaint;
  for (let lateralM = LANE_WIDTH_M; lateralM < rightM - MIN_LANE_WIDTH_M; lateralM += LANE_WIDTH_M) {
    if (lateralM < leftM + MIN_LANE_WIDTH_M) continue;
    paintLine(
      painter,
      stretch,
      shiftCourse(stretch, () => lateralM),
      { color, isSolid: strip.hasSolidLaneLines },
    );
  }
  for (
    let offsetM = LANE_WIDTH_M;
    offsetM < oncomingLanes * LANE_WIDTH_M - MIN_LANE_WIDTH_M;
    offsetM += LANE_WIDTH_M
  ) {
    const divider = shiftCourse(reference, (alongM) => -stretch.getCrossSection(alongM).medianM - offsetM);
    paintLine(painter, stretch, divider, { color, isSolid: false });
  }
}

/** Returns how far `pose` is inside the lanes of another strip of the section, such as a ramp. */
function getOverlap({ section, strip: ownStrip }: Stretch, pose: Pose): number {
  const overlapsM = section.strips.map((strip) => {
    const { alongM, lateralM } = getArcCoordinates(strip, pose);
    if (strip === ownStrip || alongM < 0 || alongM > strip.lengthM) return -Infinity;
    return Math.min(
      lateralM - getLanesEdge(strip, 'left', alongM),
      getLanesEdge(strip, 'right', alongM) - lateralM,
    );
  });
  return Math.max(...overlapsM);
}

/** Where a ramp leaves or joins, the main road's edge line is broken and the ramp's is omitted. */
function paintEdgeLine(painter: Painter, stretch: Stretch, side: Side): void {
  const { strip, startM, lengthM } = stretch;
  const edge = shiftCourse(
    stretch,
    (alongM) => getLanesEdge(strip, side, startM + alongM) - getSideSign(side) * EDGE_LINE_INSET_M,
  );
  const isCrossed = getOverlap(stretch, edge.getPose(lengthM / 2, 0)) > -2 * EDGE_LINE_INSET_M;
  const isRamp = strip.to.oncomingLanes === 0;
  if (isCrossed && isRamp && side === 'left') return;
  paintLine(painter, stretch, edge, { color: ROAD_COLORS.whitePaint, isSolid: isRamp || !isCrossed });
}

export function paintLaneLines(stretch: Stretch, { hasEdgeLines }: { hasEdgeLines: boolean }): void {
  stretch.paintGround('lines', (painter) =>
    painter.paintReflective(() => {
      const reference = shiftCourse(stretch, (alongM) =>
        getReferenceOffset(stretch.strip, stretch.startM + alongM),
      );
      paintCenterLine(painter, stretch, reference);
      paintDividers(painter, stretch, reference);
      if (hasEdgeLines) for (const side of SIDES) paintEdgeLine(painter, stretch, side);
    }),
  );
}
