import { getAxisOffset, getHalfWidth, getLaneCenter } from '../../../road/crossSection';
import type { RoadProfile } from '../../../road/sectionTypes';
import { CROSSINGS_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import type { Point } from '../../graphics/shapes';
import type { Sprite } from '../../graphics/sprite';
import type { Model } from '../../props/model';
import { createPlane } from '../../props/plane';
import { BACKWARD } from '../../props/vector';
import { getEvenPositions } from '../../world/course';
import { fillPolyline, getParabolaPoints } from '../parts/lines';
import { fillBoxArea, paintMirrored } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { fillStripes, HAZARD_STRIPES } from '../parts/stripes';

export const CANOPY = { heightM: 7.3, lengthM: 8, fasciaM: 2, overhangM: 2 };

const COLUMN = { widthM: 0.7, insetM: 1.3, guardHeightM: 1.8 };
const ARCH = { riseM: 2.3, segmentCount: 14 };
const CEILING = { color: '#c3cfe2', ribColor: '#a3b2cc', ribSpacingM: 2, lampSpacingM: 3.2 };

function paintColumns(painter: Painter, halfWidthM: number): void {
  const column = { x: halfWidthM - COLUMN.insetM, y: 0, width: COLUMN.widthM, height: CANOPY.heightM };
  paintMirrored(painter, () => {
    painter.fillRect(column, LANDMARK_COLORS.white);
    fillStripes(painter, { ...column, height: COLUMN.guardHeightM }, HAZARD_STRIPES);
    painter.fillRect({ ...column, width: 0.2 }, '#30305028');
  });
}

function paintCeiling(painter: Painter, halfWidthM: number): void {
  const across = { x: -halfWidthM, width: 2 * halfWidthM };
  fillBoxArea(painter, { ...across, y: 0.1, height: CANOPY.lengthM - 0.1 }, CEILING.color);
  for (let y = 0; y < CANOPY.lengthM; y += CEILING.ribSpacingM) {
    painter.fillRect({ ...across, y, height: 0.3 }, CEILING.ribColor);
    painter.paintEmissive(() => {
      for (const offsetM of getEvenPositions({ lengthM: across.width }, CEILING.lampSpacingM)) {
        painter.fillRect({ x: offsetM - halfWidthM - 0.5, y: y + 0.95, width: 1, height: 0.36 }, '#fff6d8');
      }
    });
  }
}

function paintArch(painter: Painter, halfWidthM: number): void {
  const baseM = CANOPY.heightM + CANOPY.fasciaM;
  const arch = getParabolaPoints({ from: [-halfWidthM, baseM], to: [halfWidthM, baseM], ...ARCH });
  const bracing = arch.map(([x, y], index): Point => [x, index % 2 ? y : baseM]);
  fillPolyline(painter, bracing, 0.12, LANDMARK_COLORS.steel);
  fillPolyline(painter, arch, 0.36, LANDMARK_COLORS.red);
}

function paintFascia(painter: Painter, halfWidthM: number): void {
  const { heightM, fasciaM } = CANOPY;
  const across = { x: -halfWidthM, width: 2 * halfWidthM };
  painter.fillRect({ ...across, y: heightM, height: fasciaM }, LANDMARK_COLORS.blue);
  painter.fillRect({ ...across, y: heightM - 0.04, height: 0.2 }, LANDMARK_COLORS.gold);
  painter.fillRect(
    { x: -halfWidthM - 0.25, width: across.width + 0.5, y: heightM + fasciaM - 0.1, height: 0.28 },
    LANDMARK_COLORS.white,
  );
}

/** The kerb lane is reserved for motorbikes, or for lorries on an expressway. */
function selectLaneBoard({ lanes, setting }: RoadProfile, lateralM: number): Sprite {
  if (lateralM < 0) return CROSSINGS_SPRITES.closedLaneBoard;
  if (lateralM < getLaneCenter(lanes - 1)) return CROSSINGS_SPRITES.carLaneBoard;
  return setting === 'expressway' ? CROSSINGS_SPRITES.lorryLaneBoard : CROSSINGS_SPRITES.motorbikeLaneBoard;
}

/** The model's origin is the middle of the carriageway. `laneCentersM` are offsets from the reference line. */
export function createCanopyModel(profile: RoadProfile, laneCentersM: number[]): Model {
  const { heightM, lengthM, fasciaM, overhangM } = CANOPY;
  const halfWidthM = getHalfWidth(profile) + overhangM;
  // The middle of a divided road is out of view from the booths.
  const captionX = profile.medianM > 0 ? getLaneCenter((profile.lanes - 1) / 2) - getAxisOffset(profile) : 0;
  const paintFront = (painter: Painter) => {
    painter.paintReflective(() => {
      paintColumns(painter, halfWidthM);
      paintArch(painter, halfWidthM);
    });
    painter.paintEmissive(() => paintFascia(painter, halfWidthM));
    painter.drawDecal(CROSSINGS_SPRITES.tollCaption, {
      x: captionX,
      y: heightM + fasciaM * 0.49,
      scale: 0.9,
    });
    painter.drawDecal(CROSSINGS_SPRITES.flag, { y: heightM + fasciaM + 0.18 });
    for (const lateralM of laneCentersM) {
      painter.drawDecal(selectLaneBoard(profile, lateralM), {
        x: lateralM - getAxisOffset(profile),
        y: heightM,
      });
    }
  };
  return {
    widthM: 2 * halfWidthM,
    lengthM,
    sortBiasM: lengthM + 2,
    planes: [
      createPlane({ origin: [0, 0, lengthM / 2], shade: 0.8 }, (painter) =>
        painter.paintReflective(() => paintColumns(painter, halfWidthM)),
      ),
      createPlane({ origin: [0, heightM, lengthM / 2], yAxis: BACKWARD, shade: 0.5 }, (painter) =>
        painter.paintReflective(() => paintCeiling(painter, halfWidthM)),
      ),
      createPlane({ origin: [0, 0, -lengthM / 2], shade: 0 }, paintFront),
    ],
  };
}
