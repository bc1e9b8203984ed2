import type { ExitDirection } from '../../src/road/sectionTypes';
import { findNextJunction, type Perception } from './perception';
import { getPermittedExits, getRegulations } from './signMemory';
import type { JunctionView } from './types';

const EXIT_PREFERENCE: ExitDirection[] = ['straight', 'right', 'left', 'uturn'];

/** The next junction, and the exit that the driver takes there. */
export interface RoutePlan {
  junction: JunctionView | null;
  exit: ExitDirection;
}

/** Returns the directed exit where the signs permit it, or else the simplest one that they permit. */
function chooseExit({ world, timeline }: Perception, junction: JunctionView): ExitDirection {
  const { direction } = world;
  const permittedExits = getPermittedExits(timeline, world, junction);
  const isDirectedHere = direction?.places.some(({ atM }) => atM === junction.lineM);
  return (
    permittedExits.find((exit) => isDirectedHere && exit === direction?.maneuver) ??
    EXIT_PREFERENCE.find((exit) => permittedExits.includes(exit)) ??
    'straight'
  );
}

export function planRoute(perception: Perception): RoutePlan {
  const junction = findNextJunction(perception);
  return { junction, exit: junction ? chooseExit(perception, junction) : 'straight' };
}

/** Returns the middle of the next place at which the signs permit the directed stop or parking. */
export function chooseKerbStop({ car, world: { direction }, timeline }: Perception): number {
  if (direction?.maneuver !== 'stop' && direction?.maneuver !== 'park') return Infinity;
  for (const { atM, endM } of direction.places) {
    const middleM = (atM + endM) / 2;
    const { kerbBan } = getRegulations(timeline, middleM);
    const isPermitted = kerbBan === null || (kerbBan === 'parking' && direction.maneuver === 'stop');
    if (isPermitted && car.frontM < endM) return middleM;
  }
  return Infinity;
}
