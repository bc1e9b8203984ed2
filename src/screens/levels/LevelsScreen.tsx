import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PageTitle } from '../../components/PageTitle';
import { Reveal } from '../../components/Reveal';
import { ScrollPage } from '../../components/ScrollPage';
import { useLevelProgress } from '../../hooks/queries/useLevelProgress';
import { useLevelSummary } from '../../hooks/queries/useLevelSummary';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { LevelTile } from './LevelTile';

const COLUMN_COUNT = 2;

export function LevelsScreen({ navigation }: RootScreenProps<'Levels'>) {
  const { t } = useTranslation();
  const rows = chunk(useLevelProgress(), COLUMN_COUNT);
  const { clearedCount, levelCount, starCount } = useLevelSummary();
  const clearedText = t('play.levels.summary', { clearedCount, levelCount });

  return (
    <ScrollPage title={t('common.mode.level')} onBack={navigation.goBack}>
      <PageTitle
        title={t('common.mode.level')}
        subtitle={`${clearedText} · ${t('common.starCount', { count: starCount })}`}
      />
      {rows.map((row, rowIndex) => (
        <Reveal key={row[0].levelId} index={rowIndex} style={styles.row}>
          {row.map((progress) => (
            <LevelTile
              key={progress.levelId}
              progress={progress}
              onPress={() =>
                navigation.navigate('Drive', { request: { mode: 'level', levelId: progress.levelId } })
              }
            />
          ))}
        </Reveal>
      ))}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.xs, marginBottom: spacing.lg },
});
