import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import { AppText, MAX_COMPACT_FONT_SCALE } from './AppText';
import { Fade } from './Fade';
import { IconButton } from './IconButton';

export interface PageHeaderProps {
  /** Fades in, with a divider, once `isTitleVisible`. */
  title: string;
  isTitleVisible: boolean;
  /** Shows a back chevron on the left. */
  onBack?: () => void;
  /** Shows a cross on the right. */
  onClose?: () => void;
}

export function PageHeader({ title, isTitleVisible, onBack, onClose }: PageHeaderProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <Fade isVisible={isTitleVisible} style={styles.titleBar}>
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          isCentered
        >
          {title}
        </AppText>
      </Fade>
      <View>{onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}</View>
      {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  titleBar: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: sizes.touchTarget + spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
