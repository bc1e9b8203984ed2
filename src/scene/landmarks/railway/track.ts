// Every painter here has its origin at the middle of the road, with x along the track.
import range from 'lodash/range';

import type { Painter } from '../../graphics/painter';
import type { Point } from '../../graphics/shapes';
import { fillPolyline, getParabolaPoints } from '../parts/lines';
import { fillBoxArea, paintMirrored } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { fillStripes, RED_STRIPES } from '../parts/stripes';

export const TRACK_REACH_M = 120;

const BED_LAYERS = [
  { halfWidthM: 3.1, color: '#d2b48c' },
  { halfWidthM: 2.3, color: '#8f8790' },
  { halfWidthM: 1.9, color: '#b9b0ae' },
];
const SLEEPER = { spacingM: 0.8, widthM: 0.36, lengthM: 2.7, reachM: 44, color: '#6d4c40' };
const RAIL = { offsetsM: [-0.75, 0.75], headM: 0.17, webM: 0.3, headColor: '#f3f6fb', webColor: '#3a3040' };
const DECK = { marginM: 2, overhangM: 0.5, edgeM: 0.32, color: '#aaa5ac' };
const FENCE = { setbackM: 1.3, postSpacingM: 1.8, panelCount: 5, heightM: 1.25 };
const TELEGRAPH = { setbackM: 8, spacingM: 18, poleCount: 3, heightM: 8, wireHeightsM: [7.1, 7.7] };

export interface TrackLayout {
  /** The middle of each track, across the line, in ascending order. */
  offsetsM: number[];
  yawRad: number;
}

function getBand(y: number, height: number) {
  return { x: -TRACK_REACH_M, y, width: 2 * TRACK_REACH_M, height };
}

export function paintTrackBed(painter: Painter, { offsetsM }: TrackLayout): void {
  for (const { halfWidthM, color } of BED_LAYERS) {
    for (const offsetM of offsetsM)
      fillBoxArea(painter, getBand(offsetM - halfWidthM, 2 * halfWidthM), color);
  }
  const { spacingM, widthM, lengthM, reachM, color } = SLEEPER;
  for (const offsetM of offsetsM) {
    for (const x of range(-reachM, reachM, spacingM))
      painter.fillRect({ x, y: offsetM - lengthM / 2, width: widthM, height: lengthM }, color);
  }
}

/** Paints the concrete panels on which the road crosses the tracks. */
export function paintDeck(painter: Painter, { offsetsM, yawRad }: TrackLayout, roadHalfWidthM: number): void {
  const halfLengthM = offsetsM[offsetsM.length - 1] + DECK.marginM;
  const getEdgePoint = (sideSign: number, y: number): Point => [
    (sideSign * (roadHalfWidthM + DECK.overhangM)) / Math.cos(yawRad) - y * Math.tan(yawRad),
    y,
  ];
  const nearEdge = [getEdgePoint(-1, -halfLengthM), getEdgePoint(1, -halfLengthM)];
  const farEdge = [getEdgePoint(1, halfLengthM), getEdgePoint(-1, halfLengthM)];
  painter.fillArea([...nearEdge, ...farEdge], DECK.color);
  painter.paintReflective(() => {
    for (const edge of [nearEdge, farEdge]) fillPolyline(painter, edge, DECK.edgeM, LANDMARK_COLORS.gold);
  });
}

export function paintRails(painter: Painter, { offsetsM }: TrackLayout): void {
  const railYs = offsetsM.flatMap((trackM) => RAIL.offsetsM.map((railM) => trackM + railM));
  painter.paintReflective(() => {
    for (const y of railYs) {
      painter.fillRect(getBand(y - RAIL.webM, RAIL.webM + RAIL.headM / 2), RAIL.webColor);
      painter.fillRect(getBand(y, RAIL.headM), RAIL.headColor);
    }
  });
}

function paintFence(painter: Painter, startX: number): void {
  const { postSpacingM, panelCount, heightM } = FENCE;
  for (const y of [0.4, 0.85])
    fillStripes(
      painter,
      { x: startX, y, width: panelCount * postSpacingM, height: 0.15 },
      { ...RED_STRIPES, stripeM: postSpacingM / 2 },
    );
  for (let index = 0; index <= panelCount; index++) {
    const post = { x: startX + index * postSpacingM - 0.1, width: 0.2 };
    painter.fillRect({ ...post, y: 0, height: heightM }, LANDMARK_COLORS.white);
    painter.fillRect({ ...post, y: heightM - 0.2, height: 0.25 }, LANDMARK_COLORS.red);
  }
}

function paintTelegraphLine(painter: Painter, startX: number): void {
  const { spacingM, poleCount, heightM, wireHeightsM } = TELEGRAPH;
  for (let index = 0; index < poleCount; index++) {
    const x = startX + index * spacingM;
    painter.fillRect({ x: x - 0.11, y: 0, width: 0.22, height: heightM }, LANDMARK_COLORS.wood);
    for (const y of wireHeightsM) {
      painter.fillRect({ x: x - 0.7, y: y - 0.12, width: 1.4, height: 0.12 }, LANDMARK_COLORS.wood);
      const wire = getParabolaPoints({ from: [x, y], to: [x + spacingM, y], riseM: -0.6, segmentCount: 4 });
      if (index < poleCount - 1) fillPolyline(painter, wire, 0.04, LANDMARK_COLORS.wire);
    }
  }
}

/** Paints the upright plane beyond the tracks. */
export function paintLineside(painter: Painter, roadHalfWidthM: number): void {
  paintMirrored(painter, () => {
    paintTelegraphLine(painter, roadHalfWidthM + TELEGRAPH.setbackM);
    painter.paintReflective(() => paintFence(painter, roadHalfWidthM + FENCE.setbackM));
  });
}
