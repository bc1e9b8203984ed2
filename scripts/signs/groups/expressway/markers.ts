import range from 'lodash/range';

import { COLORS } from '../../palette';
import { drawPath, drawRectangle, transformMarkup } from '../../svg';
import type { Artwork, ArtworkCatalog } from '../../types';
import { drawLines } from '../guidance/lettering';
import { mirrorArtwork } from '../guidance/panels';

const STRIPE_PERIOD = 90;

/** Repeats `stripePath` down a black marker, clipped to the face inside its rim. */
function createObstacleMarker(stripePath: string): Artwork {
  const panelSize = { width: 132, height: 384 };
  const panel = drawRectangle({ x: 0, y: 0, ...panelSize, radius: 18 }, { fill: COLORS.black });
  const face = drawRectangle({ x: 2, y: 2, width: 128, height: 380, radius: 16 }, { fill: COLORS.black });
  const stripes = range(5).map((index) =>
    transformMarkup(drawPath(stripePath, { fill: COLORS.yellow }), { y: index * STRIPE_PERIOD }),
  );
  return {
    ...panelSize,
    layers: [
      panel,
      `<clipPath id="face">${face}</clipPath><g clip-path="url(#face)">${stripes.join('')}</g>`,
    ],
  };
}

function createRightChevron(): Artwork {
  const panelSize = { width: 287, height: 384 };
  const panel = drawRectangle({ x: 0, y: 0, ...panelSize }, { fill: COLORS.yellow });
  return {
    ...panelSize,
    layers: [panel, drawPath('M10 21H144L279 193 144 365H10L144 193Z', { fill: COLORS.black })],
  };
}

function createKilometrePost(): Artwork {
  const layers = [
    drawRectangle(
      { x: 1, y: 1, width: 212, height: 382, radius: 26 },
      { fill: COLORS.white, stroke: COLORS.black, strokeWidth: 2 },
    ),
    drawRectangle({ x: 10, y: 10, width: 194, height: 364, radius: 18 }, { fill: COLORS.green }),
    drawLines([
      { text: 'Km', x: 110, baselineY: 148, capHeight: 83, width: 157 },
      { text: '5', x: 108, baselineY: 317, capHeight: 125, width: 73 },
    ]),
  ];
  return { width: 214, height: 384, layers };
}

export const MARKER_ARTWORK: ArtworkCatalog = {
  ie460: createKilometrePost,
  ie468a: () => createObstacleMarker('M0 53 132-76v45L0 98Z'),
  ie468b: () => createObstacleMarker('M0 55 66-11 132 55v45L66 35 0 100Z'),
  ie469: createRightChevron,
  ie469_left: () => mirrorArtwork(createRightChevron()),
};
