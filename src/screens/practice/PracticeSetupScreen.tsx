import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/ChipGroup';
import { PageTitle } from '../../components/PageTitle';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StartBar } from '../../components/StartBar';
import { usePracticeSignIds } from '../../hooks/queries/usePracticeSignIds';
import {
  MIN_PRACTICE_SIGN_COUNT,
  PRACTICE_FILTERS,
  type PracticeFilter,
} from '../../learning/practiceFilters';
import type { RootScreenProps } from '../../navigation/routes';
import { PoolPreview } from './PoolPreview';

const DURATIONS_MIN = [3, 5, 10];
const DEFAULT_DURATION_MIN = 5;

export function PracticeSetupScreen({ navigation }: RootScreenProps<'PracticeSetup'>) {
  const { t } = useTranslation();
  const canPractiseDueSigns = usePracticeSignIds('due').length >= MIN_PRACTICE_SIGN_COUNT;
  const [filter, setFilter] = useState<PracticeFilter>(canPractiseDueSigns ? 'due' : 'prohibitory');
  const [durationMin, setDurationMin] = useState(DEFAULT_DURATION_MIN);
  const signIds = usePracticeSignIds(filter);
  const hasEnoughSigns = signIds.length >= MIN_PRACTICE_SIGN_COUNT;

  const getFilterLabel = (value: PracticeFilter) => t(`play.practice.filter.${value}`);
  const getDurationLabel = (count: number) => t('common.minuteCount', { count });
  const summary = hasEnoughSigns
    ? {
        title: t('common.signCount', { count: signIds.length }),
        detail: `${getFilterLabel(filter)} · ${getDurationLabel(durationMin)}`,
      }
    : {
        title: t('play.practice.notEnoughSigns'),
        detail: t('play.practice.minimumSigns', { count: MIN_PRACTICE_SIGN_COUNT }),
      };

  return (
    <ScrollPage
      title={t('common.mode.practice')}
      onBack={navigation.goBack}
      footer={
        <StartBar
          {...summary}
          isBlocked={!hasEnoughSigns}
          onStart={() =>
            navigation.navigate('Drive', { request: { mode: 'practice', signIds, durationMin } })
          }
        />
      }
    >
      <PageTitle title={t('common.mode.practice')} />
      <PoolPreview signIds={signIds} />
      <Section title={t('play.practice.filterTitle')}>
        <ChipGroup
          label={t('play.practice.filterTitle')}
          values={PRACTICE_FILTERS}
          selectedValue={filter}
          getLabel={getFilterLabel}
          onSelect={setFilter}
        />
      </Section>
      <Section title={t('play.practice.durationTitle')}>
        <SegmentedControl
          label={t('play.practice.durationTitle')}
          values={DURATIONS_MIN}
          selectedValue={durationMin}
          getLabel={getDurationLabel}
          onSelect={setDurationMin}
        />
      </Section>
    </ScrollPage>
  );
}
