import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Fade } from '../../components/Fade';
import { Icon } from '../../components/Icon';
import { MistakeImage } from '../../components/MistakeImage';
import type { MistakeRecord } from '../../storage/types';
import { colors, radius, shadows, sizes, spacing } from '../../theme';

/** The snapshot, labelled with the car's speed and with whether the mistake is understood. */
export function MistakeFigure({ mistake }: { mistake: MistakeRecord }) {
  const { t } = useTranslation();
  const { speedKmh, limitKmh, understood } = mistake;
  const isSpeeding = limitKmh !== null && speedKmh > limitKmh;

  return (
    <View>
      <MistakeImage mistake={mistake} style={styles.image} />
      <View style={[styles.label, styles.speedLabel]}>
        <AppText variant="footnote" numberOfLines={1}>
          <AppText variant="footnoteStrong" color={isSpeeding ? 'danger' : 'text'}>
            {speedKmh} km/h
          </AppText>
          {limitKmh !== null && ` · ${t('mistakes.limit', { limitKmh })}`}
        </AppText>
      </View>
      <Fade isVisible={understood} style={[styles.label, styles.understoodLabel]}>
        <Icon name="checkmark" size={sizes.smallIcon} color={colors.onAccent} />
        <AppText variant="footnoteStrong" color="onAccent" numberOfLines={1}>
          {t('mistakes.understood')}
        </AppText>
      </Fade>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 4 / 3, borderRadius: radius.mainCard },
  label: {
    ...shadows.thumb,
    position: 'absolute',
    left: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  speedLabel: { top: spacing.md, backgroundColor: colors.page },
  understoodLabel: { bottom: spacing.md, backgroundColor: colors.accent },
});
