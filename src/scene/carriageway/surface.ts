import { pickItem, pickNumber, type Random } from '../../content/random';
import { getLaneCenter } from '../../road/crossSection';
import type { Color } from '../graphics/color';
import type { Painter } from '../graphics/painter';
import { fillBand, getSegmentCount, shiftCourse, toGroundPoint } from '../world/course';
import { getReferenceOffset, SIDES } from '../world/stripGeometry';
import type { Stretch } from '../world/types';
import { ROAD_COLORS } from './palette';

// Sections have separate matrices, whose rounding could open a crack between them.
const END_OVERLAP_M = 0.05;
export const MEDIAN_KERB_M = 0.25;
const PATCH = { probability: 0.45, colors: ['#5f6379', '#676b81'], halfWidthM: 0.9 };

type GetOffset = (alongM: number) => number;

function fillBetween(
  painter: Painter,
  stretch: Stretch,
  [getLeft, getRight]: GetOffset[],
  color: Color,
): void {
  const lengthM = stretch.lengthM + 2 * END_OVERLAP_M;
  const segmentCount = getSegmentCount(stretch, stretch.lengthM);
  const getPoint = (alongM: number, getOffset: GetOffset) =>
    toGroundPoint(stretch.getPose(alongM, getOffset(alongM)));
  for (let index = 0; index < segmentCount; index++) {
    const nearM = (index * lengthM) / segmentCount - END_OVERLAP_M;
    const farM = ((index + 1) * lengthM) / segmentCount - END_OVERLAP_M;
    painter.fillArea(
      [
        getPoint(nearM, getLeft),
        getPoint(nearM, getRight),
        getPoint(farM, getRight),
        getPoint(farM, getLeft),
      ],
      color,
    );
  }
}

/** A repaired patch gives the eye something that moves on an empty road. */
function paintPatch(painter: Painter, stretch: Stretch, random: Random): void {
  if (random() > PATCH.probability || stretch.strip.from !== stretch.strip.to) return;
  const centerM =
    getLaneCenter(Math.floor(random() * stretch.strip.from.lanes)) + pickNumber(random, -0.3, 0.3);
  const startM = pickNumber(random, 0.1, 0.5) * stretch.lengthM;
  const endM = startM + pickNumber(random, 0.15, 0.4) * stretch.lengthM;
  const band = {
    fromOffsetM: centerM - PATCH.halfWidthM,
    toOffsetM: centerM + PATCH.halfWidthM,
    startM,
    endM,
  };
  fillBand(painter, stretch, band, pickItem(random, PATCH.colors));
}

function paintMedian(stretch: Stretch): void {
  const getRight: GetOffset = (alongM) => getReferenceOffset(stretch.strip, stretch.startM + alongM);
  const getLeft: GetOffset = (alongM) => getRight(alongM) - stretch.getCrossSection(alongM).medianM;
  stretch.paintGround('road', (painter) =>
    fillBetween(painter, stretch, [getLeft, getRight], ROAD_COLORS.lawn),
  );
  const paintKerbs = (painter: Painter) => {
    fillBand(
      painter,
      shiftCourse(stretch, getLeft),
      { fromOffsetM: -0.03, toOffsetM: MEDIAN_KERB_M },
      ROAD_COLORS.kerb,
    );
    fillBand(
      painter,
      shiftCourse(stretch, getRight),
      { fromOffsetM: -MEDIAN_KERB_M, toOffsetM: 0.03 },
      ROAD_COLORS.kerb,
    );
  };
  stretch.paintGround('lines', (painter) => painter.paintReflective(() => paintKerbs(painter)));
}

export function hasMedian({ strip }: Stretch): boolean {
  return strip.from.medianM > 0 || strip.to.medianM > 0;
}

export function paintSurface(stretch: Stretch): void {
  stretch.paintGround('road', (painter, random) => {
    const edges = SIDES.map(
      (side): GetOffset =>
        (alongM) =>
          stretch.getEdge(side, alongM),
    );
    fillBetween(painter, stretch, edges, ROAD_COLORS.asphalt);
    paintPatch(painter, stretch, random);
  });
  if (hasMedian(stretch)) paintMedian(stretch);
}
