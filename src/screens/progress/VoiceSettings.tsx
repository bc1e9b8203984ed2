import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { FullBleed } from '../../components/FullBleed';
import { LinkRow } from '../../components/LinkRow';
import { ToggleRow } from '../../components/ToggleRow';
import { VoiceHelpSheet } from '../../components/VoiceHelpSheet';
import { useUpdateSettings } from '../../hooks/mutations/useUpdateSettings';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { useSettings } from '../../hooks/queries/useSettings';
import { useVoiceId } from '../../hooks/queries/useVoiceId';
import { useSpeakSample } from '../../hooks/useSpeakSample';
import { formatDecimal } from '../../i18n/formatters';
import { ChoiceSetting } from './ChoiceSetting';

const VOICE_RATES = [0.5, 0.75, 1, 1.25, 1.5];

export function VoiceSettings() {
  const { t } = useTranslation();
  const { voiceOn } = useSettings();
  const updateSettings = useUpdateSettings();
  const isVoiceMissing = useVoiceId() === null;

  return (
    <>
      <FullBleed>
        <ToggleRow
          icon="volume-high-outline"
          label={t('progress.voice')}
          isOn={voiceOn}
          onChange={(isOn) => updateSettings.mutate({ voiceOn: isOn })}
        />
      </FullBleed>
      <Divider />
      {isVoiceMissing ? <InstallVoiceRow /> : <VoiceRateSetting />}
    </>
  );
}

function VoiceRateSetting() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { voiceRate } = useSettings();
  const updateSettings = useUpdateSettings();
  const speakSample = useSpeakSample();

  function selectRate(rate: number) {
    updateSettings.mutate({ voiceRate: rate });
    speakSample(rate);
  }

  return (
    <ChoiceSetting
      icon="speedometer-outline"
      label={t('progress.voiceRate')}
      action={<Chip icon="play" label={t('progress.playSample')} onPress={() => speakSample(voiceRate)} />}
      values={VOICE_RATES}
      selectedValue={voiceRate}
      getLabel={(rate) => `${formatDecimal(rate, language)}×`}
      onSelect={selectRate}
    />
  );
}

function InstallVoiceRow() {
  const { t } = useTranslation();
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  return (
    <FullBleed>
      <LinkRow
        icon="download-outline"
        label={t('progress.installVoice')}
        onPress={() => setIsHelpVisible(true)}
      />
      <VoiceHelpSheet isVisible={isHelpVisible} onDismiss={() => setIsHelpVisible(false)} />
    </FullBleed>
  );
}
