import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignImage } from '../../components/SignImage';
import { colors, radius, shadows, spacing } from '../../theme';
import { HudText } from './HudText';
import { useHud, useHudColors } from './sessionContext';

const DIAL_SIZE = 80;
const MAXIMUM_SIGN_SIZE = 44;
const MINIMUM_SIGN_SIZE = 32;
const MIN_THREE_DIGIT_KMH = 100;

export function Speedometer() {
  return (
    <View>
      <Speed />
      <Limits />
    </View>
  );
}

function Speed() {
  const { t } = useTranslation();
  const { speedKmh, isOverLimit } = useHud('speed');
  const { surface, text, textSecondary } = useHudColors();

  return (
    <View
      accessible
      aria-label={t('drive.speed', { speedKmh })}
      style={[styles.dial, { backgroundColor: isOverLimit ? colors.danger : surface }]}
    >
      <HudText
        variant={speedKmh < MIN_THREE_DIGIT_KMH ? 'largeTitle' : 'title'}
        color={isOverLimit ? colors.textInverse : text}
        maxFontSizeMultiplier={1}
        isTabular
      >
        {speedKmh}
      </HudText>
      <HudText variant="caption" color={isOverLimit ? colors.textInverse : textSecondary} style={styles.unit}>
        km/h
      </HudText>
    </View>
  );
}

function Limits() {
  const { t } = useTranslation();
  const { maxKmh, minKmh } = useHud('limit');

  return (
    <>
      <View style={[styles.badge, styles.maximumBadge]}>
        <SignImage
          signId="p127"
          variant={String(maxKmh)}
          height={MAXIMUM_SIGN_SIZE}
          label={t('drive.maxSpeed', { speedKmh: maxKmh })}
        />
      </View>
      {minKmh !== null && (
        <View style={[styles.badge, styles.minimumBadge]}>
          <SignImage
            signId="r306"
            variant={String(minKmh)}
            height={MINIMUM_SIGN_SIZE}
            label={t('drive.minSpeed', { speedKmh: minKmh })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dial: {
    ...shadows.floating,
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  unit: { marginTop: -6, marginBottom: spacing.xs },
  badge: {
    ...shadows.thumb,
    position: 'absolute',
    padding: spacing.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  // Both overlap the dial's edge and stay clear of three digits.
  maximumBadge: { left: 60, top: -18 },
  minimumBadge: { left: 71, top: 33 },
});
