import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '../../components/Divider';
import { FullBleed } from '../../components/FullBleed';
import { LinkRow } from '../../components/LinkRow';
import { ToggleRow } from '../../components/ToggleRow';
import { useUpdateSettings } from '../../hooks/mutations/useUpdateSettings';
import { useSettings } from '../../hooks/queries/useSettings';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { ChoiceSetting } from './ChoiceSetting';
import { ResetProgressButton } from './ResetProgressButton';
import { VoiceSettings } from './VoiceSettings';

const LANGUAGE_OPTIONS = ['device', 'vi', 'en'] as const;

export function SettingsList() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <View>
      <VoiceSettings />
      <Divider />
      <FullBleed>
        <ToggleRow
          icon="phone-portrait-outline"
          label={t('progress.haptics')}
          isOn={settings.hapticsOn}
          onChange={(hapticsOn) => updateSettings.mutate({ hapticsOn })}
        />
      </FullBleed>
      <Divider />
      <ChoiceSetting
        icon="globe-outline"
        label={t('progress.language')}
        values={LANGUAGE_OPTIONS}
        selectedValue={settings.language ?? 'device'}
        getLabel={(option) => t(`progress.languageOption.${option}`)}
        onSelect={(option) => updateSettings.mutate({ language: option === 'device' ? null : option })}
      />
      <Divider />
      <FullBleed>
        <LinkRow
          icon="information-circle-outline"
          label={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </FullBleed>
      <ResetProgressButton />
    </View>
  );
}
