import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '../../components/AppText';
import { Fade } from '../../components/Fade';
import { Icon } from '../../components/Icon';
import { MistakeImage } from '../../components/MistakeImage';
import type { MistakeRecord } from '../../storage/types';
import { colors, radius, shadows, sizes, spacing } from '../../theme';

/** A taller picture would push the fine off the first screen. */
const ASPECT_RATIO = 1.2;
const LABEL_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

/** The snapshot. Its labels take the bottom corners, where they cover neither a sign nor the car. */
export function MistakeFigure({ mistake }: { mistake: MistakeRecord }) {
  const { t } = useTranslation();
  const { speedKmh, limitKmh, understood } = mistake;

  return (
    <View>
      <MistakeImage mistake={mistake} aspectRatio={ASPECT_RATIO} style={styles.image} />
      <View accessible style={[styles.label, styles.speedLabel]}>
        <AppText {...LABEL_TEXT_PROPS} variant="labelStrong" color={limitKmh === null ? 'text' : 'danger'}>
          {speedKmh} km/h
        </AppText>
        {limitKmh !== null && (
          <AppText {...LABEL_TEXT_PROPS} variant="caption">
            {t(speedKmh > limitKmh ? 'mistakes.maximumSpeed' : 'mistakes.minimumSpeed', { limitKmh })}
          </AppText>
        )}
      </View>
      <Fade isVisible={understood} style={[styles.label, styles.understoodLabel]}>
        <Icon name="checkmark-circle" size={sizes.smallIcon} color={colors.onAccent} />
        <AppText {...LABEL_TEXT_PROPS} variant="caption" color="onAccent">
          {t('mistakes.understood')}
        </AppText>
      </Fade>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: radius.mainCard },
  label: {
    ...shadows.thumb,
    position: 'absolute',
    bottom: spacing.md,
    minWidth: sizes.thumbnail,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  speedLabel: { left: spacing.md, backgroundColor: colors.page },
  understoodLabel: { right: spacing.md, backgroundColor: colors.accent },
});
