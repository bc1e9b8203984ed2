import { createRandom, shuffleItems } from '../../content/random';
import type { Roadside } from '../world/types';

/** The two sides differ, so that they rarely change together. */
const DISTRICT_LENGTHS_M = { left: 72, right: 58 };
// Gives each arm of a junction districts of its own.
const STRIP_OFFSET_M = 1000;

export interface District<Kind> {
  kind: Kind;
  /** True for the first roadside of the district. */
  isStart: boolean;
}

/** Divides each side of the route into districts that run through `kinds`, in a new order every time. */
export function getDistrict<Kind>(roadside: Roadside, kinds: readonly Kind[]): District<Kind> {
  const { section, stretch, side, lengthM } = roadside;
  const offsetM = stretch ? stretch.startM + section.strips.indexOf(stretch.strip) * STRIP_OFFSET_M : 0;
  // The road behind the start has negative distances.
  const endM = Math.abs(section.startM + offsetM + lengthM);
  const index = Math.floor(endM / DISTRICT_LENGTHS_M[side]);
  const random = createRandom(2 * Math.floor(index / kinds.length) + (side === 'left' ? 1 : 0));
  return {
    kind: shuffleItems(random, kinds)[index % kinds.length],
    isStart: endM % DISTRICT_LENGTHS_M[side] < lengthM,
  };
}
