import sortBy from 'lodash/sortBy';

export function getMedian(values: number[]): number {
  return sortBy(values)[Math.floor(values.length / 2)];
}
