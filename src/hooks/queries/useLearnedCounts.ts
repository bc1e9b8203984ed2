import sumBy from 'lodash/sumBy';

import { getSignsInGroup } from '../../content/signs';
import { SIGN_GROUPS } from '../../content/types';
import { useSignProgress } from './useSignProgress';

export function useLearnedCounts() {
  const progressById = useSignProgress();
  const groups = SIGN_GROUPS.map((group) => {
    const signs = getSignsInGroup(group);
    return {
      group,
      signCount: signs.length,
      learnedCount: signs.filter(({ id }) => progressById[id].learned).length,
    };
  });
  return { groups, signCount: sumBy(groups, 'signCount'), learnedCount: sumBy(groups, 'learnedCount') };
}
