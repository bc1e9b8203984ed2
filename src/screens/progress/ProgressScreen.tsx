import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PageTitle } from '../../components/PageTitle';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { StatPanel } from '../../components/StatPanel';
import { useDailyAccuracy } from '../../hooks/queries/useDailyAccuracy';
import { useLearnedCounts } from '../../hooks/queries/useLearnedCounts';
import { useLevelSummary } from '../../hooks/queries/useLevelSummary';
import { getAccuracyPercent } from '../../learning/accuracy';
import { AccuracyChart } from './AccuracyChart';
import { GroupBars } from './GroupBars';
import { SettingsList } from './SettingsList';

export function ProgressScreen() {
  const { t } = useTranslation();
  const { learnedCount, signCount } = useLearnedCounts();
  const { clearedCount, levelCount } = useLevelSummary();
  const days = useDailyAccuracy();
  const accuracyPercent = getAccuracyPercent(...days);

  return (
    <ScrollPage title={t('common.tab.progress')}>
      <PageTitle title={t('common.tab.progress')} />
      <StatPanel
        statistics={[
          { value: `${learnedCount}/${signCount}`, label: t('progress.signsLearned') },
          { value: `${clearedCount}/${levelCount}`, label: t('progress.levelsCleared') },
          { value: accuracyPercent === null ? '–' : `${accuracyPercent}%`, label: t('progress.accuracy') },
        ]}
      />
      <Section title={t('progress.groupsTitle')}>
        <GroupBars />
      </Section>
      <Section title={t('progress.chartTitle')}>
        {accuracyPercent === null ? (
          <EmptyState
            illustration="chart"
            title={t('progress.emptyChartTitle')}
            message={t('progress.emptyChartMessage')}
          />
        ) : (
          <AccuracyChart days={days} />
        )}
      </Section>
      <Section title={t('progress.settings')}>
        <SettingsList />
      </Section>
    </ScrollPage>
  );
}
