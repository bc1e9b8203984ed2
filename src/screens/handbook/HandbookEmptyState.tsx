import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import type { LearnedFilter } from './learnedFilter';

export function HandbookEmptyState({ isSearching, filter }: { isSearching: boolean; filter: LearnedFilter }) {
  const { t } = useTranslation();

  if (isSearching) {
    const message = filter === 'all' ? t('handbook.noResultMessage') : t('handbook.noFilteredResultMessage');
    return <EmptyState illustration="search" title={t('handbook.noResultTitle')} message={message} />;
  }
  if (filter === 'learned') {
    return (
      <EmptyState
        illustration="signposts"
        title={t('handbook.noneLearnedTitle')}
        message={t('handbook.noneLearnedMessage')}
      />
    );
  }
  return (
    <EmptyState
      illustration="trophy"
      title={t('handbook.allLearnedTitle')}
      message={t('handbook.allLearnedMessage')}
    />
  );
}
