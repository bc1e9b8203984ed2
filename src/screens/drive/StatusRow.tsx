import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { useUpdateSettings } from '../../hooks/mutations/useUpdateSettings';
import { useSettings } from '../../hooks/queries/useSettings';
import { useVoiceId } from '../../hooks/queries/useVoiceId';
import { radius, shadows, sizes, spacing } from '../../theme';
import { PointPips } from './PointPips';
import { RunProgress } from './RunProgress';
import { useHudColors, useSession } from './sessionContext';
import { TouchButton } from './TouchButton';

const ICON_SIZE = 20;

export function StatusRow() {
  const { t } = useTranslation();
  const session = useSession();
  const { surface } = useHudColors();

  return (
    <View style={styles.row}>
      <RoundButton icon="pause" label={t('drive.pause')} onPress={session.pause} />
      <View style={[styles.pill, { backgroundColor: surface }]}>
        <PointPips />
        <RunProgress />
      </View>
      <VoiceButton />
    </View>
  );
}

function VoiceButton() {
  const { t } = useTranslation();
  const session = useSession();
  const voiceId = useVoiceId();
  const { voiceOn, voiceRate } = useSettings();
  const updateSettings = useUpdateSettings();
  // Muting must take effect at once, and also when the setting cannot be saved.
  const [isVoiceOn, setIsVoiceOn] = useState(voiceOn);
  const isAudible = isVoiceOn && voiceId !== null;

  useEffect(() => {
    session.setVoice(isVoiceOn && voiceId ? { voiceId, rate: voiceRate } : null);
  }, [session, isVoiceOn, voiceId, voiceRate]);

  function toggleVoice() {
    setIsVoiceOn(!isVoiceOn);
    updateSettings.mutate({ voiceOn: !isVoiceOn });
  }

  return (
    <RoundButton
      icon={isAudible ? 'volume-high' : 'volume-mute'}
      label={isAudible ? t('drive.mute') : t('drive.unmute')}
      isDisabled={voiceId === null}
      onPress={toggleVoice}
    />
  );
}

interface RoundButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function RoundButton({ icon, ...buttonProps }: RoundButtonProps) {
  const { surface, text, textSecondary } = useHudColors();

  return (
    <TouchButton {...buttonProps} style={[styles.roundButton, { backgroundColor: surface }]}>
      <Icon name={icon} size={ICON_SIZE} color={buttonProps.isDisabled ? textSecondary : text} />
    </TouchButton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  pill: {
    ...shadows.floating,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
  },
  roundButton: {
    ...shadows.floating,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
