import memoize from 'lodash/memoize';

import type { Painter } from '../../graphics/painter';
import type { Artwork } from '../../graphics/resources';
import { placeArtwork, type Plane } from '../../props/plane';
import { getEvenPositions } from '../../world/course';
import { getSideSign, SIDES } from '../../world/stripGeometry';
import type { Stretch } from '../../world/types';
import { fillPolyline } from '../parts/lines';
import { paintMirrored } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { BORE, getBoreOutline } from './bore';

export const RIB_COLOR = '#4f4348';

/** All walls share artwork of this length, which is stretched to fit. */
const WALL = { lengthM: 18 };
const MAX_DEPTH_M = 85;

function createEmissiveArtwork(paint: (painter: Painter) => void): Artwork {
  return { shade: 0, paint: (painter) => painter.paintEmissive(() => paint(painter)) };
}

function createWallArtwork(paintFixture: (painter: Painter) => void): Artwork {
  return createEmissiveArtwork((painter) => {
    for (const x of getEvenPositions(WALL, 9))
      painter.fillGlow({ x, y: 3.8, radius: 4.4, radiusY: 2.6 }, '#ffe9b080');
    painter.fillRect({ x: 0, y: 1.5, width: WALL.lengthM, height: 0.22 }, LANDMARK_COLORS.teal);
    for (const x of getEvenPositions(WALL, 4.5))
      painter.fillRect({ x, y: 0.5, width: 0.6, height: 0.2 }, '#ffb02e');
    painter.paintTransformed({ x: WALL.lengthM / 2 }, () => paintFixture(painter));
  });
}

function paintEscapeDoor(painter: Painter): void {
  painter.fillRect({ x: -1.5, y: 0, width: 3, height: 2.9 }, '#35c98a');
  painter.fillRect({ x: -1, y: 0, width: 2, height: 2.5 }, '#1b6f58');
  painter.fillRect({ x: -0.8, y: 3.1, width: 1.6, height: 0.45 }, '#c6ffe0');
}

function paintFireCabinet(painter: Painter): void {
  for (const x of [-0.95, 0.1])
    painter.fillRect({ x, y: 1.2, width: 0.85, height: 1.2 }, LANDMARK_COLORS.red);
}

function paintVent(painter: Painter): void {
  for (const y of [2.6, 2.85, 3.1, 3.35])
    painter.fillRect({ x: -1.1, y, width: 2.2, height: 0.14 }, '#8f7660');
}

const WALL_ARTWORKS = [paintEscapeDoor, paintVent, paintFireCabinet].map(createWallArtwork);

const getRibArtwork = memoize((halfWidthM: number) =>
  createEmissiveArtwork((painter) =>
    paintMirrored(painter, () =>
      fillPolyline(painter, [...getBoreOutline(halfWidthM), [0, BORE.crownM]], 0.1, RIB_COLOR),
    ),
  ),
);

/** Returns the details of both walls, and the rib at the far end of `stretch`. */
export function createFixtures({ index, lengthM, curvature }: Stretch, halfWidthM: number): Plane[] {
  // The lining follows the chord of a bend, which lies this far to the right of the stretch's middle.
  const chordX = (curvature * lengthM ** 2) / 8;
  const walls = SIDES.map(getSideSign).map((sign, sideIndex) =>
    placeArtwork(WALL_ARTWORKS[(index + sideIndex) % WALL_ARTWORKS.length], {
      origin: [chordX + sign * halfWidthM, 0, (sign * lengthM) / 2],
      xAxis: [0, 0, (-sign * lengthM) / WALL.lengthM],
      maxDepthM: MAX_DEPTH_M,
    }),
  );
  return [
    ...walls,
    placeArtwork(getRibArtwork(halfWidthM), { origin: [chordX, 0, lengthM / 2], maxDepthM: MAX_DEPTH_M }),
  ];
}
