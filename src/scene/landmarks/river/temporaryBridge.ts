import type { Painter } from '../../graphics/painter';
import { getEvenPositions } from '../../world/course';
import type { Stretch } from '../../world/types';
import { fillPolyline } from '../parts/lines';
import { createBridge, fillCarriageway } from './deck';

const TRUSS = { heightM: 1.9, panelM: 3, chordM: 0.2, chordColor: '#4f8a78', braceColor: '#3c6c62' };
const PLANKS = {
  pitchM: 0.7,
  gapM: 0.13,
  gapColor: '#7a5840',
  colors: ['#c79c6c', '#b98c5e', '#d2aa78', '#bf9466', '#c79c6c'],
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

function paintPlanks(painter: Painter, stretch: Stretch): void {
  const { pitchM, gapM, gapColor, colors } = PLANKS;
  const halfM = (pitchM - gapM) / 2;
  fillCarriageway(painter, stretch, gapColor);
  getEvenPositions(stretch, pitchM).forEach((alongM, index) =>
    fillCarriageway(painter, stretch, colors[index % colors.length], {
      startM: alongM - halfM,
      endM: alongM + halfM,
    }),
  );
}

export const temporaryBridge = createBridge({
  footwayM: 0.15,
  footwayColor: TRUSS.braceColor,
  paintParapet: paintTruss,
  paintDeck: paintPlanks,
});
