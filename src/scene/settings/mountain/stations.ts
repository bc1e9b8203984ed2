import times from 'lodash/times';

import type { Roadside } from '../../world/types';
import { getRouteDistance } from '../repetition';
import type { Relief } from './relief';

const MAX_SPACING_M = 12;

/** The relief at one position of a roadside. */
export interface Station extends Relief {
  alongM: number;
  atM: number;
}

/** Returns stations from the start to the end of `roadside`. Its neighbours share the first and the last. */
export function getStations(
  { section, stretch, lengthM }: Roadside,
  getRelief: (atM: number) => Relief,
): Station[] {
  const segmentCount = Math.ceil(lengthM / MAX_SPACING_M);
  return times(segmentCount + 1, (index) => {
    const alongM = (index * lengthM) / segmentCount;
    const atM = stretch ? getRouteDistance(stretch, alongM) : section.startM;
    return { ...getRelief(atM), alongM, atM };
  });
}
