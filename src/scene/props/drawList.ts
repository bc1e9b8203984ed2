import type { Viewpoint } from '../camera';
import type { Frame } from '../frame';
import { NEAR_DEPTH_M } from '../viewport';
import { EDGE_MARGIN_RATIO, type Projection, type Prop } from './prop';

// Negative, so that ascending keys run from far to near.
const KEYS_PER_M = -500;
const INDEX_BIT_COUNT = 11;
const INDEX_MASK = 2 ** INDEX_BIT_COUNT - 1;

export interface DrawItem extends Projection {
  sortDistanceM: number;
  draw: Prop['draw'];
}

/** Calls `visitProp` for each of the visible `props`. Their poses and `viewpoint` share one frame of reference. */
export function visitVisibleProps(
  props: Prop[],
  viewpoint: Viewpoint,
  frame: Frame,
  visitProp: (prop: Prop, item: DrawItem) => void,
): void {
  const { x, z, yawRad, sin, cos } = viewpoint;
  const { hasDecorations } = frame;
  const { slope } = frame.view;
  for (let index = 0, count = props.length; index < count; index++) {
    const prop = props[index];
    const { pose, radiusM } = prop;
    const offsetX = pose.x - x;
    const offsetZ = pose.z - z;
    const depthM = offsetX * sin + offsetZ * cos;
    if (depthM > prop.maxDepthM || depthM + radiusM < NEAR_DEPTH_M) continue;
    const rightM = offsetX * cos - offsetZ * sin;
    if ((rightM < 0 ? -rightM : rightM) > depthM * slope + radiusM * EDGE_MARGIN_RATIO) continue;
    if (!hasDecorations && prop.isDecoration) continue;
    visitProp(prop, { rightM, depthM, yawRad: pose.yawRad - yawRad, sortDistanceM: depthM, draw: prop.draw });
  }
}

export function collectProps(drawList: DrawItem[], props: Prop[], viewpoint: Viewpoint, frame: Frame): void {
  visitVisibleProps(props, viewpoint, frame, (prop, item) => {
    item.sortDistanceM = prop.getSortDistance(item);
    drawList.push(item);
  });
}

interface SortedDrawList {
  items: DrawItem[];
  sortedKeys: Int32Array;
}

// Allocating a typed array costs more than sorting it.
const keyBuffer = new Int32Array(INDEX_MASK + 1);

/** The result is valid until the next call. */
export function sortFarToNear(items: DrawItem[]): SortedDrawList {
  if (items.length > keyBuffer.length) {
    throw new RangeError(`items.length must be at most ${keyBuffer.length}, received ${items.length}`);
  }
  // A key holds a sort distance and an index in `items`, because a comparator is slow without a JIT.
  for (let index = 0, count = items.length; index < count; index++) {
    keyBuffer[index] = ((KEYS_PER_M * items[index].sortDistanceM) << INDEX_BIT_COUNT) | index;
  }
  return { items, sortedKeys: keyBuffer.subarray(0, items.length).sort() };
}

function countItemsBeyond({ items, sortedKeys }: SortedDrawList, distanceM: number): number {
  const minKey = (KEYS_PER_M * distanceM) << INDEX_BIT_COUNT;
  let count = 0;
  while (count < items.length && sortedKeys[count] < minKey) count++;
  return count;
}

function drawRange(
  frame: Frame,
  { items, sortedKeys }: SortedDrawList,
  startIndex: number,
  endIndex: number,
): void {
  for (let index = startIndex; index < endIndex; index++) {
    const item = items[sortedKeys[index] & INDEX_MASK];
    item.draw(frame, item);
  }
}

export function drawItemsBeyond(frame: Frame, list: SortedDrawList, distanceM: number): void {
  drawRange(frame, list, 0, countItemsBeyond(list, distanceM));
}

export function drawItemsWithin(frame: Frame, list: SortedDrawList, distanceM: number): void {
  drawRange(frame, list, countItemsBeyond(list, distanceM), list.items.length);
}
