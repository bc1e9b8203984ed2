import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';

import { VoiceHelpSheet } from '../components/VoiceHelpSheet';
import { useVoiceNotice } from '../hooks/useVoiceNotice';
import { HandbookScreen } from '../screens/handbook/HandbookScreen';
import { MistakesScreen } from '../screens/mistakes/MistakesScreen';
import { PlayScreen } from '../screens/play/PlayScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tab.Screen name="Play" component={PlayScreen} />
        <Tab.Screen name="Handbook" component={HandbookScreen} />
        <Tab.Screen name="Mistakes" component={MistakesScreen} />
        <Tab.Screen name="Progress" component={ProgressScreen} />
      </Tab.Navigator>
      <VoiceNotice />
    </>
  );
}

function VoiceNotice() {
  const { isVisible, dismiss } = useVoiceNotice();
  // The voice check can end seconds after launch, and the notice must never cover a drive.
  const isFocused = useIsFocused();

  return <VoiceHelpSheet isVisible={isVisible && isFocused} onDismiss={dismiss} />;
}
