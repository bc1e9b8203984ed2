import compact from 'lodash/compact';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { MistakeImage } from '../../components/MistakeImage';
import { PressableScale } from '../../components/PressableScale';
import { StatusBadge } from '../../components/StatusBadge';
import { getFineRule } from '../../content/fineRules';
import { useDeleteMistake } from '../../hooks/mutations/useDeleteMistake';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { getLocalizedText } from '../../i18n/localizedContent';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { MistakeRecord } from '../../storage/types';
import { colors } from '../../theme';
import { useMistakeCaption } from './useMistakeCaption';

const DELETE_BUTTON_WIDTH = 84;

export function renderMistakeRow({ item }: { item: MistakeRecord }) {
  return <MistakeRow mistake={item} />;
}

const MistakeRow = memo(function MistakeRow({ mistake }: { mistake: MistakeRecord }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const deleteMistake = useDeleteMistake();
  const [isOpen, setIsOpen] = useState(false);
  const title = getLocalizedText(getFineRule(mistake.fineRuleId), 'title', useLanguage());
  const caption = useMistakeCaption(mistake);

  const renderDeleteButton = () => (
    <PressableScale
      aria-label={t('mistakes.delete')}
      aria-hidden={!isOpen}
      onPress={() => deleteMistake.mutate(mistake.id)}
      style={styles.deleteButton}
    >
      <Icon name="trash-outline" color={colors.textInverse} />
    </PressableScale>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      <ListRow
        aria-label={compact([title, caption, mistake.understood && t('mistakes.understood')]).join(', ')}
        accessibilityActions={[{ name: 'delete', label: t('mistakes.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') deleteMistake.mutate(mistake.id);
        }}
        disabled={isOpen}
        title={title}
        details={[caption]}
        leading={<MistakeImage mistake={mistake} />}
        trailing={mistake.understood && <StatusBadge label={t('mistakes.understood')} />}
        onPress={() => navigation.navigate('MistakeDetail', { mistakeId: mistake.id })}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  deleteButton: {
    width: DELETE_BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
});
