import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { ListPage } from '../../components/ListPage';
import { PageTitle } from '../../components/PageTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { searchSigns } from '../../content/searchSigns';
import { getSignsInGroup, SIGNS } from '../../content/signs';
import { SIGN_GROUPS, type Sign, type SignGroup } from '../../content/types';
import { useLearnedCounts } from '../../hooks/queries/useLearnedCounts';
import { useSignProgress } from '../../hooks/queries/useSignProgress';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme';
import { HandbookEmptyState } from './HandbookEmptyState';
import { HandbookRow } from './HandbookRow';
import { LEARNED_FILTERS, matchesLearnedFilter, type LearnedFilter } from './learnedFilter';
import { SearchField } from './SearchField';

export function HandbookScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const progressById = useSignProgress();
  const { learnedCount, signCount } = useLearnedCounts();
  const [group, setGroup] = useState<SignGroup>('prohibitory');
  const [filter, setFilter] = useState<LearnedFilter>('all');
  const [query, setQuery] = useState<string | null>(null);
  // A search covers every group. Its header drops the title and the groups, so that results fit above the keyboard.
  const isSearching = query !== null;

  const signs = useMemo(() => {
    const candidates = query === null ? getSignsInGroup(group) : searchSigns(SIGNS, query);
    return candidates.filter(({ id }) => matchesLearnedFilter(progressById[id], filter));
  }, [query, group, filter, progressById]);

  const renderSign = useCallback(
    ({ item }: { item: Sign }) => <HandbookRow sign={item} isLearned={progressById[item.id].learned} />,
    [progressById],
  );

  function cancelSearch() {
    Keyboard.dismiss();
    setQuery(null);
  }

  const header = (
    <>
      {!isSearching && (
        <PageTitle
          title={t('common.tab.handbook')}
          subtitle={t('handbook.summary', { learnedCount, signCount })}
          action={
            <Chip icon="flash" label={t('review.title')} onPress={() => navigation.navigate('Review')} />
          }
        />
      )}
      <View style={styles.controls}>
        <SearchField query={query} onChange={setQuery} onCancel={cancelSearch} />
        {!isSearching && (
          <SegmentedControl
            label={t('handbook.groupControl')}
            values={SIGN_GROUPS}
            selectedValue={group}
            getLabel={(value) => t(`handbook.group.${value}`)}
            onSelect={setGroup}
          />
        )}
        <ChipGroup
          label={t('handbook.filterControl')}
          values={LEARNED_FILTERS}
          selectedValue={filter}
          getLabel={(value) => t(`handbook.filter.${value}`)}
          onSelect={setFilter}
        />
      </View>
    </>
  );

  return (
    <ListPage
      title={t('common.tab.handbook')}
      isTitlePinned={isSearching}
      header={header}
      items={signs}
      renderItem={renderSign}
      emptyState={<HandbookEmptyState isSearching={isSearching} filter={filter} />}
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
});
