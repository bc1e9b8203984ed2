import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignImage } from '../../components/SignImage';
import { colors, radius, shadows, spacing } from '../../theme';
import { CONTROL_SIZE } from './ControlButtons';
import { HudText } from './HudText';
import { useHud, useHudColors } from './sessionContext';

const MAXIMUM_SIGN_SIZE = 46;
const MINIMUM_SIGN_SIZE = 36;

export function Speedometer() {
  return (
    <View style={styles.row}>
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
        variant="largeTitle"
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
    <View style={styles.limits}>
      <SignImage
        signId="p127"
        variant={String(maxKmh)}
        height={MAXIMUM_SIGN_SIZE}
        label={t('drive.maxSpeed', { speedKmh: maxKmh })}
      />
      {minKmh !== null && (
        <SignImage
          signId="r306"
          variant={String(minKmh)}
          height={MINIMUM_SIGN_SIZE}
          label={t('drive.minSpeed', { speedKmh: minKmh })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  dial: {
    ...shadows.floating,
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  unit: { marginTop: -6, marginBottom: spacing.xs },
  limits: { position: 'absolute', top: -spacing.sm, left: CONTROL_SIZE - spacing.xs, alignItems: 'flex-end' },
});
