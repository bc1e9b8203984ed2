import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { SignRow } from '../../components/SignRow';
import { StatusBadge } from '../../components/StatusBadge';
import type { Sign } from '../../content/types';
import { useRootNavigation } from '../../navigation/useRootNavigation';

export const HandbookRow = memo(function HandbookRow({
  sign,
  isLearned,
}: {
  sign: Sign;
  isLearned: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const learnedLabel = t('handbook.filter.learned');

  function openSign() {
    Keyboard.dismiss();
    navigation.navigate('SignDetail', { signId: sign.id });
  }

  return (
    <SignRow
      sign={sign}
      trailing={isLearned && <StatusBadge label={learnedLabel} />}
      statusLabel={isLearned ? learnedLabel : undefined}
      onPress={openSign}
    />
  );
});
