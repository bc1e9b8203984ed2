import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { ListPage } from '../../components/ListPage';
import { PageTitle } from '../../components/PageTitle';
import { ScrollPage } from '../../components/ScrollPage';
import { useClearMistakes } from '../../hooks/mutations/useClearMistakes';
import { useMistakes } from '../../hooks/queries/useMistakes';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { renderMistakeRow } from './MistakeRow';

const FILTERS = ['all', 'unresolved'] as const;

export function MistakesScreen() {
  const { t } = useTranslation();
  const mistakeCount = useMistakes().length;
  const clearMistakes = useClearMistakes();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClear() {
    setIsConfirming(false);
    clearMistakes.mutate();
  }

  return (
    <>
      {mistakeCount === 0 ? <NoMistakesPage /> : <MistakeListPage onClear={() => setIsConfirming(true)} />}
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('mistakes.clearTitle')}
        message={t('mistakes.clearMessage')}
        confirmLabel={t('mistakes.clearConfirm')}
        onConfirm={confirmClear}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function NoMistakesPage() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <ScrollPage title={t('common.tab.mistakes')}>
      <PageTitle title={t('common.tab.mistakes')} />
      <EmptyState
        illustration="car"
        title={t('mistakes.emptyTitle')}
        message={t('mistakes.emptyMessage')}
        action={{
          label: t('mistakes.emptyAction'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Play' }),
        }}
      />
    </ScrollPage>
  );
}

function MistakeListPage({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const mistakes = useMistakes();
  const unresolvedMistakes = mistakes.filter(({ understood }) => !understood);
  const count = unresolvedMistakes.length;

  const header = (
    <>
      <PageTitle
        title={t('common.tab.mistakes')}
        subtitle={count > 0 ? t('mistakes.unresolvedCount', { count }) : t('mistakes.noneUnresolved')}
        action={<Chip label={t('mistakes.clearAll')} onPress={onClear} />}
      />
      <ChipGroup
        label={t('mistakes.filterControl')}
        values={FILTERS}
        selectedValue={filter}
        getLabel={(value) => t(`mistakes.filter.${value}`)}
        onSelect={setFilter}
      />
    </>
  );

  return (
    <ListPage
      title={t('common.tab.mistakes')}
      header={header}
      items={filter === 'all' ? mistakes : unresolvedMistakes}
      renderItem={renderMistakeRow}
      emptyState={
        <EmptyState
          illustration="greenLight"
          title={t('mistakes.allUnderstoodTitle')}
          message={t('mistakes.allUnderstoodMessage')}
        />
      }
    />
  );
}
