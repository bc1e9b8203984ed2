import sortBy from 'lodash/sortBy';

export function getPercentile(values: number[], percentile: number): number {
  return sortBy(values)[Math.floor(((values.length - 1) * percentile) / 100)];
}
