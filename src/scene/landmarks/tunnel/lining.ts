import { getAxisOffset } from '../../../road/crossSection';
import { getRelativePose } from '../../camera';
import { type Color, mixColors } from '../../graphics/color';
import type { Point } from '../../graphics/shapes';
import { interpolate } from '../../interpolation';
import { createFacet, type Facet } from '../../props/mesh';
import { createModelProp } from '../../props/model';
import type { Vector } from '../../props/vector';
import { getEvenPositions } from '../../world/course';
import type { Stretch } from '../../world/types';
import { BORE, getBoreHalfWidth, getBoreOutline } from './bore';
import { createFixtures, RIB_COLOR } from './fixtures';

/** From the plinth up. */
const SIDE_COLORS = ['#5c5560', '#d2ae80', '#8f7660', '#655552'];
const LINING_COLORS = [...SIDE_COLORS, '#51464b', ...[...SIDE_COLORS].reverse()];
const DIM_LINING_COLORS = LINING_COLORS.map((color) => mixColors(color, RIB_COLOR, 0.12));
const LAMP = { spacingM: 8, lengthM: 2.4, widthM: 0.42, color: '#fff0bd', minHalfWidthForTwoRowsM: 9 };
const CABLE_TRAY = { widthM: 0.7, color: '#463c46' };

function mirrorOutline(outline: Point[]): Point[] {
  return outline.map(([x, y]): Point => [-x, y]).reverse();
}

/** Returns the middle `widthM` of the line between two points. */
function getMiddlePart([from, to]: Point[], widthM: number): Point[] {
  const halfRatio = widthM / 2 / Math.hypot(to[0] - from[0], to[1] - from[1]);
  return [0.5 - halfRatio, 0.5 + halfRatio].map((ratio) => [
    interpolate(from[0], to[0], ratio),
    interpolate(from[1], to[1], ratio),
  ]);
}

interface Extrusion {
  /** Runs anticlockwise around the road, seen by the driver. */
  outline: Point[];
  /** One for each edge of `outline`. */
  colors: Color[];
  middleM: number;
  lengthM: number;
}

function extrudeOutline(stretch: Stretch, { outline, colors, middleM, lengthM }: Extrusion): Facet[] {
  const axisM = getAxisOffset(stretch.section.profile);
  const origin = stretch.getPose(stretch.lengthM / 2, axisM);
  const [near, far] = [middleM - lengthM / 2, middleM + lengthM / 2].map((alongM) => {
    const { x, z, yawRad } = getRelativePose(origin, stretch.getPose(alongM, axisM));
    return outline.map(([offsetM, y]): Vector => [
      x + offsetM * Math.cos(yawRad),
      y,
      z - offsetM * Math.sin(yawRad),
    ]);
  });
  return colors.map((color, index) =>
    createFacet([far[index], near[index], near[index + 1], far[index + 1]], color, { isEmissive: true }),
  );
}

function createFacets(stretch: Stretch, halfWidthM: number): Facet[] {
  const { index, lengthM } = stretch;
  const wholeStretch = { middleM: lengthM / 2, lengthM };
  const rightHalf = getBoreOutline(halfWidthM);
  const rightVault = rightHalf.filter(([, y]) => y > BORE.wallM);
  const rightCrown: Point[] = [rightVault[1], [0, BORE.crownM]];
  const lampBays = halfWidthM > LAMP.minHalfWidthForTwoRowsM ? [rightVault, rightCrown] : [rightVault];
  const extrusions: Extrusion[] = [
    {
      ...wholeStretch,
      outline: [...rightHalf, ...mirrorOutline(rightHalf)],
      colors: index % 2 === 0 ? LINING_COLORS : DIM_LINING_COLORS,
    },
  ];
  for (const bay of [...lampBays, ...lampBays.map(mirrorOutline)]) {
    extrusions.push({
      ...wholeStretch,
      outline: getMiddlePart(bay, CABLE_TRAY.widthM),
      colors: [CABLE_TRAY.color],
    });
    for (const middleM of getEvenPositions(stretch, LAMP.spacingM)) {
      extrusions.push({
        middleM,
        lengthM: LAMP.lengthM,
        outline: getMiddlePart(bay, LAMP.widthM),
        colors: [LAMP.color],
      });
    }
  }
  return extrusions.flatMap((extrusion) => extrudeOutline(stretch, extrusion));
}

export function addLining(stretch: Stretch): void {
  const { lengthM, section } = stretch;
  const halfWidthM = getBoreHalfWidth(section.profile);
  const model = {
    widthM: 2 * halfWidthM,
    lengthM,
    sortBiasM: lengthM,
    facets: createFacets(stretch, halfWidthM),
    planes: createFixtures(stretch, halfWidthM),
  };
  stretch.addProp(createModelProp(model, stretch.getPose(lengthM / 2, getAxisOffset(section.profile))));
}
