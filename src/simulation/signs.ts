import type { SignMount } from '../road/sectionTypes';
import { toMps } from '../road/units';
import { findSectionAhead } from './lookahead';
import type { Car, Simulation } from './types';
import { getFront, hasJustCrossed } from './vehicle';

const RECENT_SIGN_COUNT = 10;
const APPROACH_SEC = 4;

function isOnCarRoute(mount: SignMount, car: Car): boolean {
  return mount.exit === undefined || mount.exit === car.exit.direction;
}

/** Returns the signs that the car reaches within 4 s at the limit, nearest first. */
export function getApproachingSigns(car: Car): SignMount[] {
  const frontM = getFront(car);
  const rangeM = toMps(car.placement.section.profile.limit.maxKmh) * APPROACH_SEC;
  const mounts: SignMount[] = [];
  findSectionAhead(car, rangeM, ({ signs }) => {
    mounts.push(...signs);
    return false;
  });
  return mounts
    .filter((mount) => mount.atM >= frontM && mount.atM <= frontM + rangeM && isOnCarRoute(mount, car))
    .sort((first, second) => first.atM - second.atM);
}

function passSign(simulation: Simulation, signId: string): void {
  const { situation, pendingQuizSignIds, recentSignIds } = simulation;
  simulation.events.push({ type: 'signPassed', signId });
  simulation.recentSignIds = [...recentSignIds, signId].slice(-RECENT_SIGN_COUNT);
  if (situation.askedSignIds.includes(signId) && !pendingQuizSignIds.includes(signId))
    pendingQuizSignIds.push(signId);
}

export function passSigns(simulation: Simulation): void {
  const { car, situation } = simulation;
  for (const section of situation.sections) {
    if (section.startM > getFront(car)) return;
    for (const mount of section.signs) {
      if (!hasJustCrossed(car, mount.atM) || !isOnCarRoute(mount, car)) continue;
      for (const face of mount.faces) passSign(simulation, face.signId);
    }
  }
}
