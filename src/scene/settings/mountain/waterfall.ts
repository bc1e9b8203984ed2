import { interpolate } from '../../interpolation';
import { createFacet, type Facet } from '../../props/mesh';
import type { Vector } from '../../props/vector';

/** The share of the cliff's width that the water covers at each contour, from the foot up. */
const WIDTH_RATIOS = [0.8, 0.62, 0.5, 0.3];
/** Offsets from the middle, in widths of the water. */
const STREAMS = [
  { from: -0.5, to: 0.5, color: '#8fd8e8' },
  { from: -0.36, to: -0.1, color: '#f2fdff' },
  { from: 0.12, to: 0.3, color: '#d2f4fa' },
];

/** Returns water that falls between two lines that run up a cliff side by side. */
export function createWaterfallFacets([left, right]: Vector[][]): Facet[] {
  const getEdge = (offset: number) =>
    WIDTH_RATIOS.map((widthRatio, index): Vector => {
      const getCoordinate = (axis: number) =>
        interpolate(left[index][axis], right[index][axis], 0.5 + offset * widthRatio);
      return [getCoordinate(0), getCoordinate(1), getCoordinate(2)];
    });
  return STREAMS.flatMap(({ from, to, color }) => {
    const [leftEdge, rightEdge] = [getEdge(from), getEdge(to)];
    return leftEdge
      .slice(1)
      .map((leftTop, index) =>
        createFacet([leftEdge[index], rightEdge[index], rightEdge[index + 1], leftTop], color, { shade: 0 }),
      );
  });
}
