import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FactList } from './FactList';

export function VoiceHelpSheet({ isVisible, onDismiss }: { isVisible: boolean; onDismiss: () => void }) {
  const { t } = useTranslation();
  const steps = Platform.OS === 'ios' ? t('launch.voiceStepsIos') : t('launch.voiceStepsAndroid');

  return (
    <BottomSheet
      isVisible={isVisible}
      illustration="loudspeaker"
      title={t('launch.voiceMissingTitle')}
      message={t('launch.voiceMissingMessage')}
      onDismiss={onDismiss}
    >
      <FactList
        facts={[{ icon: 'download-outline', title: t('launch.voiceStepsTitle'), description: steps }]}
      />
      <Button label={t('launch.acknowledge')} onPress={onDismiss} />
    </BottomSheet>
  );
}
