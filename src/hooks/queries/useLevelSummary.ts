import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { useLevelProgress } from './useLevelProgress';

export function useLevelSummary() {
  const levels = useLevelProgress();
  // An uncleared level has no star, so this is the first uncleared level, and later the first weakest one.
  const [nextLevel] = sortBy(levels, 'bestStars');
  return {
    levelCount: levels.length,
    clearedCount: levels.filter(({ cleared }) => cleared).length,
    starCount: sumBy(levels, 'bestStars'),
    nextLevelId: nextLevel.levelId,
  };
}
