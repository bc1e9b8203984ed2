import { MAX_LICENCE_POINTS } from '../content/types';
import type { RunOutcome, Simulation } from './types';
import { getFront } from './vehicle';

const TWO_STAR_MIN_POINTS = 8;

export function findOutcome({ points, road, car, timeLimitSec, elapsedSec }: Simulation): RunOutcome | null {
  if (points === 0) return 'pointsLost';
  if (road.finishM !== null && getFront(car) >= road.finishM) return 'finished';
  return timeLimitSec !== null && elapsedSec >= timeLimitSec ? 'timeout' : null;
}

export function getStars({
  outcome,
  points,
  answers,
}: Pick<Simulation, 'outcome' | 'points' | 'answers'>): number {
  if (outcome !== 'finished') return 0;
  if (points === MAX_LICENCE_POINTS && answers.every((answer) => answer.isCorrect)) return 3;
  return points >= TWO_STAR_MIN_POINTS ? 2 : 1;
}
