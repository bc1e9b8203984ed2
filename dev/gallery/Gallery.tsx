import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DataProvider } from '../../src/hooks/DataProvider';
import { LanguageProvider } from '../../src/i18n/LanguageProvider';
import type { RootStackParamList } from '../../src/navigation/routes';
import { DriveScreen } from '../../src/screens/drive/DriveScreen';
import { OpenFailureScreen } from '../../src/screens/launch/OpenFailureScreen';
import { MistakeDetailScreen } from '../../src/screens/mistakeDetail/MistakeDetailScreen';
import { RunMistakesScreen } from '../../src/screens/mistakes/RunMistakesScreen';
import { ResultScreen } from '../../src/screens/result/ResultScreen';
import { SignDetailScreen } from '../../src/screens/signDetail/SignDetailScreen';
import type { Services } from '../../src/services/types';
import { FONT_ASSETS } from '../../src/theme/fontAssets';
import { GalleryScreen } from './GalleryScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The app's Drive screen and what it leads to, with a scenario picker in place of the tabs. */
export function Gallery({ services }: { services: Services }) {
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded) return null;

  return (
    <GestureHandlerRootView>
      <LanguageProvider language={services.getDeviceLanguage()}>
        <DataProvider services={services} renderFailure={(failure) => <OpenFailureScreen {...failure} />}>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tabs" component={GalleryScreen} />
              <Stack.Screen name="Drive" component={DriveScreen} />
              <Stack.Screen name="Result" component={ResultScreen} />
              <Stack.Screen name="RunMistakes" component={RunMistakesScreen} />
              <Stack.Screen name="MistakeDetail" component={MistakeDetailScreen} />
              <Stack.Screen name="SignDetail" component={SignDetailScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </DataProvider>
      </LanguageProvider>
    </GestureHandlerRootView>
  );
}
