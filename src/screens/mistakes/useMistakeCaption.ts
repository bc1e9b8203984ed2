import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { formatDate } from '../../i18n/formatters';
import type { MistakeRecord } from '../../storage/types';

/** Where and when the mistake happened: `Level 3 · Today, 20:14`. */
export function useMistakeCaption({ mode, levelId, createdAt }: MistakeRecord): string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const runName = levelId === null ? t(`common.mode.${mode}`) : t('common.levelNumber', { levelId });
  return `${runName} · ${formatDate(createdAt, clock.getNowMs(), t)}`;
}
