import range from 'lodash/range';

import { drawBlackLine, drawBlackShape } from '../../blackShapes';
import { COLORS } from '../../palette';
import { drawLocomotive } from '../../pictograms/railVehicles';
import { drawPath, drawRectangle } from '../../svg';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { createWarning, placePictogram } from './frame';

const CROSSBUCK_STYLE = { fill: COLORS.white, stroke: COLORS.red, strokeWidth: 15 };
const COUNTDOWN_MARKER_SIZE = { width: 217, height: 384 };
const STRIPE_SPACING = 100.5;

function drawFence(): Markup {
  const pickets = range(5).map((index) => drawBlackShape(`M${134 + index * 29} 201l4.2 9v63.5h-8.4v-63.5Z`));
  return pickets.join('') + drawBlackLine('M119.5 218H264.5M119.5 263.5H264.5', 8.4);
}

function drawCrossbuck(): Markup {
  return drawPath(
    `M192 95L343 8L375 16.5L366.5 49.5L240 122.5L366.5 195.5L375 228.5L343 237L192 150L41 237L9 228.5L17.5 195.5
     L144 122.5L17.5 49.5L9 16.5L41 8Z`,
    CROSSBUCK_STYLE,
  );
}

function drawMultipleTrackChevron(): Markup {
  return drawPath(
    'M192 205L366.5 305.5L375 338.5L343 347L192 260L41 347L9 338.5L17.5 305.5Z',
    CROSSBUCK_STYLE,
  );
}

function createCountdownMarker(stripeCount: number): Artwork {
  const plate = { x: 0, y: 0, ...COUNTDOWN_MARKER_SIZE };
  const firstStripeY = 221.5 - ((stripeCount - 1) * STRIPE_SPACING) / 2;
  const stripes = range(stripeCount).map((index) =>
    drawPath(`M0 ${firstStripeY + index * STRIPE_SPACING}l217 -125.3v66.5l-217 125.3Z`, { fill: COLORS.red }),
  );
  const face = drawRectangle(plate, { fill: COLORS.white });
  const edge = drawRectangle(plate, { stroke: COLORS.black, strokeWidth: 2 });
  return { ...COUNTDOWN_MARKER_SIZE, layers: [face, ...stripes, edge] };
}

export const RAILWAY_ARTWORK: ArtworkCatalog = {
  w210: () => createWarning(drawFence()),
  w211: () => createWarning(placePictogram(drawLocomotive, { x: 109, y: 149 })),
  w242a: () => ({ width: 384, height: 245, layers: [drawCrossbuck()] }),
  w242b: () => ({ width: 384, height: 355, layers: [drawCrossbuck(), drawMultipleTrackChevron()] }),
  w243a: () => createCountdownMarker(1),
  w243b: () => createCountdownMarker(2),
  w243c: () => createCountdownMarker(3),
};
