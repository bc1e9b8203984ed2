import { useTranslation } from 'react-i18next';

import type { LaunchFailure } from '../../hooks/DataProvider';
import { FailurePage } from './FailurePage';

export function OpenFailureScreen({ isNewerVersion, retry }: LaunchFailure) {
  const { t } = useTranslation();

  return (
    <FailurePage
      illustration="barrier"
      title={t('launch.openFailedTitle')}
      message={isNewerVersion ? t('launch.newerVersionMessage') : t('launch.openFailedMessage')}
      action={{ label: t('launch.retry'), onPress: retry }}
    />
  );
}
