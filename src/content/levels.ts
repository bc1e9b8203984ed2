import level01 from '../../content/levels/01.json';
import level02 from '../../content/levels/02.json';
import type { Level } from './levelTypes';

export const LEVELS = [level01, level02] as Level[];

export function getLevel(levelId: number): Level {
  const level = LEVELS.find(({ id }) => id === levelId);
  if (!level) throw new RangeError(`levelId must be within 1..${LEVELS.length}, received ${levelId}`);
  return level;
}
