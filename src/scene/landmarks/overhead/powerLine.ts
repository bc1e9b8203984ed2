import type { Painter } from '../../graphics/painter';
import type { Artwork } from '../../graphics/resources';
import type { Point } from '../../graphics/shapes';
import { createModelProp } from '../../props/model';
import { createPlane, placeArtwork } from '../../props/plane';
import type { LandmarkScenery } from '../../world/types';
import { fillPolyline, getParabolaPoints } from '../parts/lines';
import { paintMirrored } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { getSpan } from '../parts/span';

const PYLON = { setbackM: 5, spacingM: 44, legM: 0.24, braceM: 0.12, paintedAboveM: 13 };
/** The joints of the right leg, from the ground up. */
// prettier-ignore
const LEG: Point[] = [[2.1, 0], [1.55, 3.8], [1.05, 7.2], [0.7, 10], [0.66, 11.5], [0.62, 13], [0.58, 14.5], [0.54, 16], [0.45, 17.2], [0, 19.5]];
/** The tips of the right cross-arms. */
// prettier-ignore
const ARM_TIPS: Point[] = [[3, 10], [3.4, 13], [2.6, 16]];
const INSULATOR_M = 0.9;
const WIRE = { widthM: 0.075, jumperSagM: 0.5, markerRadiusM: 0.32 };
const SPANS = { inner: { riseM: -1.2, segmentCount: 10 }, outer: { riseM: -2.4, segmentCount: 6 } };

function paintPylonHalf(painter: Painter): void {
  const { steel, red, white, teal, concrete } = LANDMARK_COLORS;
  for (const [x, y] of ARM_TIPS) {
    // prettier-ignore
    fillPolyline(painter, [[0.5, y], [x, y], [0.5, y + 1.1]], PYLON.braceM * 1.3, steel);
    painter.fillRect({ x: x - 0.12, y: y - INSULATOR_M, width: 0.24, height: INSULATOR_M }, teal);
  }
  LEG.slice(1).forEach(([x, y], index) => {
    const color = y <= PYLON.paintedAboveM ? steel : [red, white][index % 2];
    painter.fillLine({ from: LEG[index], to: [-x, y], width: PYLON.braceM }, color);
    painter.fillRect({ x: 0, y, width: x, height: PYLON.braceM }, color);
    painter.fillLine({ from: LEG[index], to: [x, y], width: PYLON.legM }, color);
  });
  painter.fillRect({ x: LEG[0][0] - 0.45, y: 0, width: 0.9, height: 0.5 }, concrete);
}

const PYLON_ARTWORK: Artwork = {
  shade: 0,
  paint(painter) {
    painter.paintReflective(() => paintMirrored(painter, () => paintPylonHalf(painter)));
    if (painter.isNight) painter.fillGlow({ x: 0, y: LEG[LEG.length - 1][1], radius: 1.1 }, '#ff3b30');
  },
};

/** Returns the wire over the road, and the one that loops under the right pylon and leads to the next. */
function getWireSpans([armX, armY]: Point, pylonX: number): { inner: Point[]; outer: Point[] } {
  const y = armY - INSULATOR_M;
  const innerX = pylonX - armX;
  const jumper: Point[] = [
    [innerX, y],
    [pylonX, y - WIRE.jumperSagM],
  ];
  const outerSpan = getParabolaPoints({
    ...SPANS.outer,
    from: [pylonX + armX, y],
    to: [innerX + PYLON.spacingM, y],
  });
  return {
    inner: getParabolaPoints({ ...SPANS.inner, from: [-innerX, y], to: [innerX, y] }),
    outer: [...jumper, ...outerSpan],
  };
}

function paintWires(painter: Painter, pylonX: number): void {
  const color = painter.isNight ? LANDMARK_COLORS.concrete : LANDMARK_COLORS.wire;
  const spans = ARM_TIPS.map((tip) => getWireSpans(tip, pylonX));
  for (const { inner, outer } of spans) {
    fillPolyline(painter, inner, WIRE.widthM, color);
    paintMirrored(painter, () => fillPolyline(painter, outer, WIRE.widthM, color));
  }
  spans.forEach(({ inner }, index) => {
    const [x, y] = inner[3 + 2 * index];
    painter.fillOval({ x, y, radius: WIRE.markerRadiusM }, LANDMARK_COLORS.orange);
  });
}

export const powerLine: LandmarkScenery = {
  plot: { lengthM: 16, leftM: 60, rightM: 60 },
  decorateSite(site) {
    const { center, halfWidthM } = getSpan(site);
    const innerX = halfWidthM + PYLON.setbackM;
    const outerX = innerX + PYLON.spacingM;
    const pylons = [-outerX, -innerX, innerX, outerX].map((x) =>
      placeArtwork(PYLON_ARTWORK, { origin: [x, 0, 0] }),
    );
    const wires = createPlane({ origin: [0, 0, 0] }, (painter) =>
      painter.paintReflective(() => paintWires(painter, innerX)),
    );
    site.addProp(
      createModelProp(
        { widthM: 2 * (outerX + PYLON.setbackM), lengthM: 0, planes: [...pylons, wires], sortBiasM: 2 },
        center,
      ),
    );
  },
};
