import { createRandom, createSeed, shuffleItems } from '../../content/random';
import { SIDES } from '../world/stripGeometry';
import type { Roadside } from '../world/types';
import { getRouteDistance } from './repetition';

/** The two sides differ, so that they rarely change together. */
const DISTRICT_LENGTHS_M = { left: 72, right: 58 };
// Gives each arm of a junction districts of its own.
const STRIP_OFFSET_M = 1000;
const LANDMARK_VIEW_M = 38;

interface District<Kind> {
  kind: Kind;
  /** True for the first roadside of the district. */
  isStart: boolean;
  /** Counts the passes through all kinds. */
  cycleIndex: number;
}

/** Divides each side of the route into districts that run through `kinds`, in a new order every time. */
export function getDistrict<Kind>(roadside: Roadside, kinds: readonly Kind[]): District<Kind> {
  const { section, stretch, side, lengthM, runSeed } = roadside;
  const offsetM = stretch ? stretch.startM + section.strips.indexOf(stretch.strip) * STRIP_OFFSET_M : 0;
  // The road behind the start has negative distances.
  const endM = Math.abs(section.startM + offsetM + lengthM);
  const index = Math.floor(endM / DISTRICT_LENGTHS_M[side]);
  const cycleIndex = Math.floor(index / kinds.length);
  const random = createRandom(createSeed(createRandom(runSeed)) + 2 * cycleIndex + SIDES.indexOf(side));
  return {
    kind: shuffleItems(random, kinds)[index % kinds.length],
    isStart: endM % DISTRICT_LENGTHS_M[side] < lengthM,
    cycleIndex,
  };
}

/** Returns true where anything tall would hide a landmark from an approaching driver. */
export function isBeforeLandmark({ side, section, stretch, routeSpans }: Roadside): boolean {
  if (side === 'left' || !stretch || section.junction) return false;
  const atM = getRouteDistance(stretch);
  return routeSpans.some(
    ({ landmark, startM }) => landmark && atM <= startM && atM > startM - LANDMARK_VIEW_M,
  );
}
