import { pickItem, pickNumber, type Random } from '../../../content/random';
import { getAxisOffset } from '../../../road/crossSection';
import { ORIGIN } from '../../../road/geometry';
import { STRUCTURES_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import type { Point } from '../../graphics/shapes';
import type { Sprite } from '../../graphics/sprite';
import { createGroupProp } from '../../props/group';
import type { Facet } from '../../props/mesh';
import { createModelProp } from '../../props/model';
import type { Prop } from '../../props/prop';
import type { Vector } from '../../props/vector';
import { RIM_M } from '../../settings/mountain/relief';
import { createTerrainFacets, getRockColors } from '../../settings/mountain/terrainFacets';
import { createSlopeTree } from '../../settings/mountain/trees';
import { getEvenPositions } from '../../world/course';
import type { Stretch } from '../../world/types';
import { getCenteredBox, paintMirrored } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { paintSignboard } from '../parts/signboard';
import { createFlatProp } from '../parts/span';
import { fillStripes, HAZARD_STRIPES } from '../parts/stripes';
import { BORE, getBoreHalfWidth, getBoreOutline } from './bore';

const HEADWALL = { jambM: 1.7, trimM: 0.5, heightM: 11.2, color: '#efe3cf', trimColor: '#c9b8a6' };
/** From the foot to the ridge. The second is the top of the headwall. */
const HILL_CONTOURS = [
  { y: 0, z: 0 },
  { y: HEADWALL.heightM - 0.4, z: 0 },
  { y: 18, z: 8 },
  { y: 26, z: 16 },
  { y: 33, z: 28 },
];
/** From the headwall outwards. */
const FLANK_LINES = [
  { reachRatio: 0, heightRatio: 1, recessM: 0 },
  { reachRatio: 0.28, heightRatio: 0.78, recessM: 8 },
  { reachRatio: 0.58, heightRatio: 0.46, recessM: 11 },
  { reachRatio: 0.9, heightRatio: 0, recessM: 14 },
];
const SUMMIT_LINE = { heightRatio: 1.12, recessM: 0 };
const SUMMIT_LINE_SPACING_M = 8;
const TREE_PROBABILITY = 0.75;
// Any nearer, the opening fills the view, and the hill behind it would be drawn over the lining.
const MIN_DEPTH_M = 3.2;
const JITTER_M = 2;
// The lining's first stretch is longer than this, so the portal is drawn over it.
const SORT_BIAS_M = 10;

function paintHeadwall(painter: Painter, halfWidthM: number, caption: Sprite): void {
  const { jambM, trimM, heightM, color, trimColor } = HEADWALL;
  const widthM = 2 * (halfWidthM + jambM);
  const arch: Point[] = [...getBoreOutline(halfWidthM).slice(2), [0, BORE.crownM]];
  const outerArch = arch.map(([x, y]): Point => [
    x * (1 + trimM / halfWidthM),
    y > BORE.wallM ? y + trimM : y,
  ]);
  painter.paintReflective(() => {
    painter.fillRect(getCenteredBox(widthM, BORE.crownM, heightM - BORE.crownM), color);
    paintMirrored(painter, () => {
      painter.fillArea([[halfWidthM + 0.1, BORE.crownM + 0.1], ...arch], color);
      painter.fillRect({ x: halfWidthM, y: 0, width: jambM, height: heightM }, color);
      arch
        .slice(1)
        .forEach((point, index) =>
          painter.fillQuad([arch[index], outerArch[index], outerArch[index + 1], point], trimColor),
        );
      fillStripes(painter, { x: halfWidthM, y: 0, width: trimM, height: BORE.wallM }, HAZARD_STRIPES);
    });
    painter.fillRect(getCenteredBox(widthM + 0.7, heightM - 0.1, 0.5), trimColor);
  });
  paintSignboard(painter, { caption, color: LANDMARK_COLORS.blue, capHeightM: 0.88, y: BORE.crownM + 1.7 });
}

function getHillLine(random: Random, x: number, { heightRatio, recessM }: typeof SUMMIT_LINE): Vector[] {
  const getJitter = () => pickNumber(random, -JITTER_M, JITTER_M);
  return HILL_CONTOURS.map(({ y, z }): Vector => {
    if (y === 0) return [x, 0, 0];
    if (z + recessM === 0) return [x, y, 0];
    return [x + getJitter(), (y + getJitter()) * heightRatio, z + recessM + getJitter()];
  });
}

/** Returns lines that run uphill, from the left foot of the hill to its right foot. */
function getHillLines(random: Random, halfWidthM: number): Vector[][] {
  const getFlank = (sign: number) =>
    FLANK_LINES.map((line) =>
      getHillLine(random, sign * (halfWidthM + 1 + line.reachRatio * RIM_M.hill), line),
    );
  const summit = getEvenPositions({ lengthM: 2 * halfWidthM }, SUMMIT_LINE_SPACING_M).map((offsetM) =>
    getHillLine(random, (offsetM - halfWidthM) * 0.8, SUMMIT_LINE).slice(1),
  );
  return [...getFlank(-1).reverse(), ...summit, ...getFlank(1)];
}

function createHillFacets({ random, section, isNight }: Stretch, lines: Vector[][]): Facet[] {
  const style = { rockColors: getRockColors(section.startM), random, isNight };
  return lines.slice(1).flatMap((right, index) => {
    // The summit's lines have no foot, which leaves the opening for the headwall.
    const pointCount = Math.min(lines[index].length, right.length);
    return createTerrainFacets([lines[index].slice(-pointCount), right.slice(-pointCount)], style);
  });
}

/** Returns trees from the farthest to the nearest. */
function createHillTrees({ random, section }: Stretch, lines: Vector[][]): Prop[] {
  return lines
    .flat()
    .filter(([, , z]) => z > 0 && random() < TREE_PROBABILITY)
    .sort((first, second) => second[2] - first[2])
    .map((position) => createSlopeTree(random, position, section.startM));
}

/** Adds the entrance and its hill at the start of `stretch`. */
export function addPortal(stretch: Stretch): void {
  const { profile } = stretch.section;
  const halfWidthM = getBoreHalfWidth(profile);
  const widthM = 2 * (halfWidthM + RIM_M.hill);
  const lines = getHillLines(stretch.random, halfWidthM);
  const caption = pickItem(stretch.random, STRUCTURES_SPRITES.tunnelNames);
  const hill = { widthM, lengthM: 0, sortBiasM: SORT_BIAS_M, facets: createHillFacets(stretch, lines) };
  const portal = createGroupProp(createModelProp(hill, stretch.getPose(0, getAxisOffset(profile))), [
    ...createHillTrees(stretch, lines),
    createFlatProp(ORIGIN, { widthM }, (painter) => paintHeadwall(painter, halfWidthM, caption)),
  ]);
  stretch.addProp({
    ...portal,
    draw(frame, projection) {
      if (projection.depthM > MIN_DEPTH_M) portal.draw(frame, projection);
    },
  });
}
