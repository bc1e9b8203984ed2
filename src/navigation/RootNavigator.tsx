import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { AboutScreen } from '../screens/about/AboutScreen';
import { DriveScreen } from '../screens/drive/DriveScreen';
import { EndlessSetupScreen } from '../screens/endless/EndlessSetupScreen';
import { LevelsScreen } from '../screens/levels/LevelsScreen';
import { LicencesScreen } from '../screens/licences/LicencesScreen';
import { MistakeDetailScreen } from '../screens/mistakeDetail/MistakeDetailScreen';
import { RunMistakesScreen } from '../screens/mistakes/RunMistakesScreen';
import { PracticeSetupScreen } from '../screens/practice/PracticeSetupScreen';
import { ResultScreen } from '../screens/result/ResultScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { SignDetailScreen } from '../screens/signDetail/SignDetailScreen';
import { colors } from '../theme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

export function RootNavigator({ onReady }: { onReady: () => void }) {
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <NavigationContainer theme={THEME} onReady={onReady}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Levels" component={LevelsScreen} />
        <Stack.Screen name="PracticeSetup" component={PracticeSetupScreen} />
        <Stack.Screen name="EndlessSetup" component={EndlessSetupScreen} />
        <Stack.Screen
          name="Drive"
          component={DriveScreen}
          options={{ gestureEnabled: false, animation: 'fade' }}
        />
        <Stack.Screen name="Result" component={ResultScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="RunMistakes" component={RunMistakesScreen} />
        <Stack.Screen name="MistakeDetail" component={MistakeDetailScreen} />
        <Stack.Screen name="SignDetail" component={SignDetailScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
