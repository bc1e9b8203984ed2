import type { DrawItem } from './prop';

const KEYS_PER_M = 500;
const INDEX_BIT_COUNT = 11;
const INDEX_MASK = 2 ** INDEX_BIT_COUNT - 1;

/** Sorts integer keys that hold a distance and an index, because calling a comparator is slow without a JIT. */
export function sortFarToNear(drawList: DrawItem[]): DrawItem[] {
  const keys = new Int32Array(drawList.length);
  for (let index = 0; index < drawList.length; index++) {
    keys[index] = ((-KEYS_PER_M * drawList[index].sortDistanceM) << INDEX_BIT_COUNT) | index;
  }
  keys.sort();
  const sortedList: DrawItem[] = [];
  for (let index = 0; index < drawList.length; index++)
    sortedList[index] = drawList[keys[index] & INDEX_MASK];
  return sortedList;
}
