import type { Direction } from '../road/types';
import { toMps } from '../road/units';
import { judgeParking } from './rules/parking';
import { toStepCount } from './timing';
import type { Simulation } from './types';
import { getFront, getOccupiedLane, hasJustCrossed } from './vehicle';

const MISSED_DIRECTION_PENALTY_SEC = 15;
const STOP_TASK_SEC = 3;

const SLOW_HINT_LEAD_SEC = 2;

/** Returns the distance to the direction's next place; it is 0 inside one. */
export function getDirectionDistance({ car }: Simulation, direction: Direction): number {
  const place = direction.places.find(({ endM }) => endM >= getFront(car));
  return place ? Math.max(0, place.atM - getFront(car)) : 0;
}

function isStandingAtPlace({ car }: Simulation, { places }: Direction): boolean {
  const frontM = getFront(car);
  return (
    car.speedKmh === 0 &&
    getOccupiedLane(car) === car.placement.section.profile.lanes - 1 &&
    places.some(({ atM, endM }) => frontM > atM && frontM <= endM)
  );
}

export function canPark(simulation: Simulation): boolean {
  const { direction } = simulation;
  return direction?.maneuver === 'park' && isStandingAtPlace(simulation, direction);
}

function completeDirection(simulation: Simulation, direction: Direction): void {
  simulation.direction = null;
  simulation.events.push({ type: 'directionCompleted', direction });
}

function missDirection(simulation: Simulation, direction: Direction): void {
  const penaltySec = simulation.timeLimitSec === null ? 0 : MISSED_DIRECTION_PENALTY_SEC;
  simulation.direction = null;
  simulation.elapsedSec += penaltySec;
  simulation.events.push({ type: 'directionMissed', direction, penaltySec });
}

export function pressParkButton(simulation: Simulation): void {
  if (!simulation.direction || !canPark(simulation)) return;
  judgeParking(simulation);
  completeDirection(simulation, simulation.direction);
}

function hasOvertaken({ car, vehicles, situation }: Simulation): boolean {
  return (
    car.lane >= 0 &&
    vehicles.some(({ script, distanceM }) => distanceM < car.distanceM && script === situation.vehicles[0])
  );
}

function isCompleted(simulation: Simulation, direction: Direction, isPastLastPlace: boolean): boolean {
  const { car } = simulation;
  const { profile } = car.placement.section;
  switch (direction.maneuver) {
    case 'park':
      return false;
    case 'stop':
      return isStandingAtPlace(simulation, direction) && car.stoppedStepCount >= toStepCount(STOP_TASK_SEC);
    // Nobody is obliged to overtake, and the other two cannot be missed.
    case 'overtake':
      return isPastLastPlace || hasOvertaken(simulation);
    case 'merge':
      return (
        isPastLastPlace || (profile.setting === 'expressway' && getOccupiedLane(car) < profile.lanes - 1)
      );
    case 'permitted':
      return isPastLastPlace;
    default:
      return (
        car.exit.direction === direction.maneuver &&
        direction.places.some(({ atM }) => hasJustCrossed(car, atM))
      );
  }
}

export function updateDirection(simulation: Simulation): void {
  const { car, direction } = simulation;
  if (!direction) return;
  const isPastLastPlace = getFront(car) > direction.places[direction.places.length - 1].endM;
  if (isCompleted(simulation, direction, isPastLastPlace)) completeDirection(simulation, direction);
  else if (isPastLastPlace) missDirection(simulation, direction);
}

export function issueDirections(simulation: Simulation): void {
  const { car, situation, events } = simulation;
  for (const direction of situation.directions) {
    if (!hasJustCrossed(car, direction.atM)) continue;
    simulation.direction = direction;
    events.push({ type: 'directionIssued', direction });
  }
  // A warning demands slowing down but sets no speed, so the driver is coached and never fined.
  if (situation.spec.request.requiredAction !== 'slow') return;
  const hintM = Math.max(
    situation.startM,
    situation.anchorM - toMps(situation.spec.speedMax) * SLOW_HINT_LEAD_SEC,
  );
  if (hasJustCrossed(car, hintM)) events.push({ type: 'hintIssued', hint: 'slow' });
}
