import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { StatPanel } from '../../components/StatPanel';
import { MAX_LICENCE_POINTS } from '../../content/types';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { formatDistance, formatDuration } from '../../i18n/formatters';
import { spacing } from '../../theme';
import { useHud, useSession } from './sessionContext';

export function PauseMenu({ onRestart, onQuit }: { onRestart: () => void; onQuit: () => void }) {
  const { t } = useTranslation();
  const session = useSession();

  return (
    <BottomSheet isVisible={useHud('isPaused')} title={t('drive.pauseMenu.title')} onDismiss={session.resume}>
      <RunStatistics />
      <Button
        label={t('drive.pauseMenu.resume')}
        onPress={session.resume}
        style={{ marginTop: spacing.sm }}
      />
      <Button variant="secondary" label={t('drive.pauseMenu.restart')} onPress={onRestart} />
      <Button variant="destructive" label={t('drive.pauseMenu.quit')} onPress={onQuit} />
    </BottomSheet>
  );
}

function RunStatistics() {
  const { t } = useTranslation();
  const language = useLanguage();
  const points = useHud('points');
  const distanceM = useHud('distanceM');
  const remainingSec = useHud('remainingSec');
  const { finishM } = useSession().simulation.road;

  return (
    <StatPanel
      statistics={compact([
        { value: `${points}/${MAX_LICENCE_POINTS}`, label: t('result.statistic.points') },
        remainingSec !== null && {
          value: formatDuration(remainingSec),
          label: t('drive.pauseMenu.timeLeft'),
        },
        finishM === null
          ? { value: formatDistance(distanceM, language), label: t('result.statistic.distance') }
          : { value: formatDistance(finishM - distanceM, language), label: t('drive.pauseMenu.toFinish') },
      ])}
    />
  );
}
