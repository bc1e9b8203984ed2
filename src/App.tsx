import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DataProvider, type LaunchFailure } from './hooks/DataProvider';
import { useLanguage } from './hooks/queries/useLanguage';
import { useServices } from './hooks/useServices';
import { LanguageProvider } from './i18n/LanguageProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './screens/launch/ErrorBoundary';
import { OpenFailureScreen } from './screens/launch/OpenFailureScreen';
import { SaveFailureToast } from './screens/launch/SaveFailureToast';
import type { Services } from './services/types';
import { FONT_ASSETS } from './theme/fontAssets';

// The splash screen stays until fonts and saved data are ready.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error, the app still works in the system font.
  if (!areFontsLoaded && !fontError) return null;

  const renderFailure = (failure: LaunchFailure) => (
    <LanguageProvider language={services.getDeviceLanguage()}>
      <OpenFailureScreen {...failure} />
    </LanguageProvider>
  );

  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <DataProvider services={services} renderFailure={renderFailure}>
        <LoadedApp />
      </DataProvider>
    </GestureHandlerRootView>
  );
}

function LoadedApp() {
  const language = useLanguage();
  const { logger } = useServices();

  return (
    <LanguageProvider language={language}>
      <ErrorBoundary logger={logger}>
        <RootNavigator onReady={SplashScreen.hide} />
        <SaveFailureToast />
      </ErrorBoundary>
    </LanguageProvider>
  );
}
