import level01 from '../../content/levels/01.json';
import level02 from '../../content/levels/02.json';
import level03 from '../../content/levels/03.json';
import level04 from '../../content/levels/04.json';
import level05 from '../../content/levels/05.json';
import level06 from '../../content/levels/06.json';
import level07 from '../../content/levels/07.json';
import level08 from '../../content/levels/08.json';
import level09 from '../../content/levels/09.json';
import level10 from '../../content/levels/10.json';
import level11 from '../../content/levels/11.json';
import level12 from '../../content/levels/12.json';
import level13 from '../../content/levels/13.json';
import level14 from '../../content/levels/14.json';
import level15 from '../../content/levels/15.json';
import level16 from '../../content/levels/16.json';
import level17 from '../../content/levels/17.json';
import level18 from '../../content/levels/18.json';
import level19 from '../../content/levels/19.json';
import level20 from '../../content/levels/20.json';
import type { Level } from './levelTypes';

export const LEVELS = [
  level01,
  level02,
  level03,
  level04,
  level05,
  level06,
  level07,
  level08,
  level09,
  level10,
  level11,
  level12,
  level13,
  level14,
  level15,
  level16,
  level17,
  level18,
  level19,
  level20,
] as Level[];

export function getLevel(levelId: number): Level {
  const level = LEVELS.find(({ id }) => id === levelId);
  if (!level) throw new RangeError(`levelId must be within 1..${LEVELS.length}, received ${levelId}`);
  return level;
}
