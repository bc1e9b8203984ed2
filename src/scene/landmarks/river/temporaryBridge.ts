import type { Color } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import { getEvenPositions, toGroundPoint } from '../../world/course';
import { SIDES } from '../../world/stripGeometry';
import type { Stretch } from '../../world/types';
import { fillPolyline } from '../parts/lines';
import { createBridge, fillCarriageway } from './deck';

const TRUSS = { heightM: 1.9, panelM: 3, chordM: 0.2, chordColor: '#4f8a78', braceColor: '#3c6c62' };
const PLANKS = {
  pitchM: 0.7,
  gapM: 0.09,
  color: '#c79c6c',
  gapColor: '#8a6648',
  wornColor: '#b98c5e',
  wornInterval: 3,
};

/** Paints the panels of a Bailey bridge. */
function paintTruss(painter: Painter, lengthM: number): void {
  const { heightM, chordM, chordColor, braceColor } = TRUSS;
  const centersM = getEvenPositions({ lengthM }, TRUSS.panelM);
  const halfM = centersM[0];
  for (const x of centersM) {
    // prettier-ignore
    fillPolyline(painter, [[x, 0], [x + halfM, heightM / 2], [x, heightM], [x - halfM, heightM / 2], [x, 0]], 0.15, braceColor);
    painter.fillRect({ x: x - halfM, y: 0, width: 0.3, height: heightM }, chordColor);
  }
  for (const y of [0, heightM - chordM / 2])
    painter.fillRect({ x: 0, y, width: lengthM, height: chordM }, chordColor);
}

/** Lines are anti-aliased, so that distant planks do not shimmer. */
function paintPlanks(painter: Painter, stretch: Stretch): void {
  const { pitchM, gapM, color, gapColor, wornColor, wornInterval } = PLANKS;
  const fillAcross = (alongM: number, width: number, lineColor: Color) => {
    const [from, to] = SIDES.map((side) => toGroundPoint(stretch.roadsides[side].getPose(alongM, 0)));
    painter.fillLine({ from, to, width }, lineColor);
  };
  fillCarriageway(painter, stretch, color);
  getEvenPositions(stretch, pitchM).forEach((alongM, index) => {
    if (index % wornInterval === 1) fillAcross(alongM + pitchM / 2, pitchM - gapM, wornColor);
    fillAcross(alongM, gapM, gapColor);
  });
}

export const temporaryBridge = createBridge({
  footwayM: 0.15,
  footwayColor: TRUSS.braceColor,
  paintParapet: paintTruss,
  paintDeck: paintPlanks,
});
