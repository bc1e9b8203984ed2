import type { Frame } from '../../src/scene/frame';
import { drawItemsBeyond, drawItemsWithin, sortFarToNear } from '../../src/scene/props/drawList';

const LIMIT_M = 100;

/** Returns the indices in `distancesM` of the items that are drawn, in order. */
function listDrawnIndices(drawItems: typeof drawItemsWithin, distancesM: number[]): number[] {
  const indices: number[] = [];
  const drawList = distancesM.map((depthM, index) => ({
    rightM: 0,
    depthM,
    yawRad: 0,
    sortDistanceM: depthM,
    draw: () => indices.push(index),
  }));
  drawItems({} as Frame, sortFarToNear(drawList), LIMIT_M);
  return indices;
}

test('draws the items within a distance from far to near', () => {
  expect(listDrawnIndices(drawItemsWithin, [20, 101, -3, 100])).toEqual([3, 0, 2]);
});

test('draws the items beyond a distance from far to near', () => {
  expect(listDrawnIndices(drawItemsBeyond, [101, 100, 1150])).toEqual([2, 0]);
});

test('items at the same distance keep their order', () => {
  expect(listDrawnIndices(drawItemsWithin, [20, 20, 20])).toEqual([0, 1, 2]);
});
