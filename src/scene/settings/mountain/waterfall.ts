import { ORIGIN } from '../../../road/geometry';
import { MOUNTAIN_SPRITES } from '../../assets.generated';
import { interpolate } from '../../interpolation';
import { createFacet } from '../../props/mesh';
import { createModelProp } from '../../props/model';
import type { Prop } from '../../props/prop';
import { createBillboard } from '../../props/spriteProps';
import type { Vector } from '../../props/vector';
import { RIM_M } from './relief';

/** The share of the cliff's width that the water covers at each contour, from the foot up. */
const WIDTH_RATIOS = [0.8, 0.62, 0.5, 0.3];
/** Offsets from the middle, in widths of the water. */
const STREAMS = [
  { from: -0.5, to: 0.5, color: '#8fd8e8' },
  { from: -0.36, to: -0.1, color: '#f2fdff' },
  { from: 0.12, to: 0.3, color: '#d2f4fa' },
];
const SPRAY = { offsets: [-0.45, -0.15, 0.15, 0.45], scale: 0.13, elevationM: 0.3 };

/** Returns water that falls between two lines that run up a cliff side by side, and its spray. */
export function createWaterfall([left, right]: Vector[][]): Prop[] {
  const getEdge = (offset: number) =>
    WIDTH_RATIOS.map((widthRatio, index): Vector => {
      const getCoordinate = (axis: number) =>
        interpolate(left[index][axis], right[index][axis], 0.5 + offset * widthRatio);
      return [getCoordinate(0), getCoordinate(1), getCoordinate(2)];
    });
  const facets = STREAMS.flatMap(({ from, to, color }) => {
    const [leftEdge, rightEdge] = [getEdge(from), getEdge(to)];
    return leftEdge
      .slice(1)
      .map((leftTop, index) =>
        createFacet([leftEdge[index], rightEdge[index], rightEdge[index + 1], leftTop], color, { shade: 0 }),
      );
  });
  const spray = SPRAY.offsets.map((offset) => {
    const [[x, , z]] = getEdge(offset);
    return createBillboard(MOUNTAIN_SPRITES.mist, { x, z, yawRad: 0 }, SPRAY);
  });
  return [createModelProp({ widthM: 2 * RIM_M.hill, lengthM: 0, facets }, ORIGIN), ...spray];
}
