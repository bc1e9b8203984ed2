import memoize from 'lodash/memoize';

import { getAxisOffset } from '../../../road/crossSection';
import { getRelativePose } from '../../camera';
import { type Color, mixColors } from '../../graphics/color';
import type { Painter } from '../../graphics/painter';
import type { Artwork } from '../../graphics/resources';
import { getOvalPoints, type Point } from '../../graphics/shapes';
import { interpolate } from '../../interpolation';
import { createFacet, type Facet } from '../../props/mesh';
import { createModelProp } from '../../props/model';
import { placeArtwork, type Plane } from '../../props/plane';
import type { Vector } from '../../props/vector';
import { getEvenPositions, getSegmentCount } from '../../world/course';
import type { Stretch } from '../../world/types';
import { fillPolyline } from '../parts/lines';
import { paintMirrored } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { BORE, getBoreHalfWidth, getBoreOutline } from './bore';

/** From the plinth to the crown. */
const LINING_COLORS = ['#5c5560', '#d2ae80', '#8f7660', '#655552', '#51464b'];
const COLORS = {
  rib: '#463c46',
  lamp: '#fff0bd',
  lampGlow: '#ffe9b080',
  reflector: '#ffb02e',
  fan: '#a39aa0',
};
const LAMP = { spacingM: 8, lengthM: 2.6, fromRatio: 0.3, toRatio: 0.5 };
const WALL = { lengthM: 18, maxDepthM: 80 };
const FAN_INTERVAL = 3;
const MAX_RING_COUNT = 2;

function createEmissiveArtwork(paint: (painter: Painter) => void): Artwork {
  return { shade: 0, paint: (painter) => painter.paintEmissive(() => paint(painter)) };
}

function createWallArtwork(paintFixture: (painter: Painter) => void): Artwork {
  return createEmissiveArtwork((painter) => {
    for (const x of getEvenPositions(WALL, WALL.lengthM / 2))
      painter.fillGlow({ x, y: 3.6, radius: 4.4, radiusY: 2.4 }, COLORS.lampGlow);
    painter.fillRect({ x: 0, y: 1.5, width: WALL.lengthM, height: 0.22 }, LANDMARK_COLORS.teal);
    for (const x of getEvenPositions(WALL, 4.5))
      painter.fillRect({ x, y: 0.5, width: 0.6, height: 0.2 }, COLORS.reflector);
    painter.paintTransformed({ x: WALL.lengthM / 2 }, () => paintFixture(painter));
  });
}

function paintEscapeDoor(painter: Painter): void {
  painter.fillRect({ x: -1.5, y: 0, width: 3, height: 2.9 }, '#35c98a');
  painter.fillRect({ x: -1, y: 0, width: 2, height: 2.5 }, '#1b6f58');
  painter.fillRect({ x: -0.8, y: 3.1, width: 1.6, height: 0.45 }, '#c6ffe0');
}

function paintFireCabinet(painter: Painter): void {
  painter.fillRect({ x: -0.9, y: 1.2, width: 1.8, height: 1.2 }, LANDMARK_COLORS.red);
  painter.fillRect({ x: -0.6, y: 1.9, width: 1.2, height: 0.25 }, LANDMARK_COLORS.white);
}

const WALL_ARTWORKS = [createWallArtwork(paintEscapeDoor), createWallArtwork(paintFireCabinet)];

const getRibArtwork = memoize((halfWidthM: number) =>
  createEmissiveArtwork((painter) =>
    paintMirrored(painter, () =>
      fillPolyline(painter, [...getBoreOutline(halfWidthM), [0, BORE.crownM]], 0.16, COLORS.rib),
    ),
  ),
);

const JET_FANS = createEmissiveArtwork((painter) => {
  for (const x of [-0.85, 0.85]) {
    const y = BORE.crownM - 0.62;
    painter.fillArea(getOvalPoints({ x, y, radius: 0.62 }, 16), COLORS.fan);
    painter.fillArea(getOvalPoints({ x, y, radius: 0.48 }, 16), LANDMARK_COLORS.black);
    painter.fillArea(getOvalPoints({ x, y, radius: 0.18 }, 8), COLORS.fan);
  }
});

/** Returns a function that puts a point of the outline at `alongM`, relative to the middle of `stretch`. */
function createExtruder(stretch: Stretch, alongM: number): (point: Point) => Vector {
  const axisM = getAxisOffset(stretch.section.profile);
  const { x, z, yawRad } = getRelativePose(
    stretch.getPose(stretch.lengthM / 2, axisM),
    stretch.getPose(alongM, axisM),
  );
  return ([offsetM, y]) => [x + offsetM * Math.cos(yawRad), y, z - offsetM * Math.sin(yawRad)];
}

interface Panel {
  /** On the right half of the outline, `from` is the lower edge. */
  from: Point;
  to: Point;
  color: Color;
}

function mirrorPanel({ from, to, color }: Panel): Panel {
  return { from: [-to[0], to[1]], to: [-from[0], from[1]], color };
}

function extrudePanels(stretch: Stretch, panels: Panel[], middleM: number, lengthM: number): Facet[] {
  const getNear = createExtruder(stretch, middleM - lengthM / 2);
  const getFar = createExtruder(stretch, middleM + lengthM / 2);
  return panels.map(({ from, to, color }) =>
    createFacet([getFar(from), getNear(from), getNear(to), getFar(to)], color, { isEmissive: true }),
  );
}

function createFacets(stretch: Stretch, halfWidthM: number): Facet[] {
  const outline = getBoreOutline(halfWidthM);
  const [, , wallTop, haunchTop, crownEdge] = outline;
  const panels = outline.map((from, index): Panel => ({
    from,
    to: outline[index + 1] ?? [-crownEdge[0], crownEdge[1]],
    color: mixColors(LINING_COLORS[index], COLORS.rib, stretch.index % 2 === 0 ? 0 : 0.1),
  }));
  const lining = [...panels, ...panels.slice(0, -1).map(mirrorPanel)];
  const getHaunchPoint = (ratio: number): Point => [
    interpolate(wallTop[0], haunchTop[0], ratio),
    interpolate(wallTop[1], haunchTop[1], ratio),
  ];
  const lamp = { from: getHaunchPoint(LAMP.fromRatio), to: getHaunchPoint(LAMP.toRatio), color: COLORS.lamp };
  const ringM = stretch.lengthM / Math.min(MAX_RING_COUNT, getSegmentCount(stretch, stretch.lengthM));
  return [
    ...getEvenPositions(stretch, ringM)
      .reverse()
      .flatMap((alongM) => extrudePanels(stretch, lining, alongM, ringM)),
    ...getEvenPositions(stretch, LAMP.spacingM).flatMap((alongM) =>
      extrudePanels(stretch, [lamp, mirrorPanel(lamp)], alongM, LAMP.lengthM),
    ),
  ];
}

function createFixtures({ index, lengthM }: Stretch, halfWidthM: number): Plane[] {
  const planes = [-1, 1].map((sign) =>
    placeArtwork(WALL_ARTWORKS[(index + Math.max(0, sign)) % WALL_ARTWORKS.length], {
      origin: [sign * halfWidthM, 0, (sign * lengthM) / 2],
      xAxis: [0, 0, (-sign * lengthM) / WALL.lengthM],
      maxDepthM: WALL.maxDepthM,
    }),
  );
  planes.push(
    placeArtwork(getRibArtwork(halfWidthM), { origin: [0, 0, lengthM / 2], maxDepthM: WALL.maxDepthM }),
  );
  if (index % FAN_INTERVAL === 1) planes.push(placeArtwork(JET_FANS, { origin: [0, 0, 0] }));
  return planes;
}

export function addLining(stretch: Stretch): void {
  const {
    lengthM,
    section: { profile },
  } = stretch;
  const halfWidthM = getBoreHalfWidth(profile);
  const model = {
    widthM: 2 * halfWidthM,
    lengthM,
    sortBiasM: lengthM,
    facets: createFacets(stretch, halfWidthM),
    planes: createFixtures(stretch, halfWidthM),
  };
  stretch.addProp(createModelProp(model, stretch.getPose(lengthM / 2, getAxisOffset(profile))));
}
