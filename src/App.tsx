import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { InterfaceLanguageProvider } from './components/InterfaceLanguageProvider';
import { NoticeSnackbar } from './components/NoticeSnackbar';
import { RenderErrorBoundary } from './components/RenderErrorBoundary';
import { SaveFailureBoundary } from './components/SaveFailureBoundary';
import { DoubleTapGuard } from './components/ui/DoubleTapGuard';
import { ThemeProvider } from './components/ui/ThemeProvider';
import { FONT_ASSETS } from './constants/fonts';
import { useLanguage } from './hooks/useLanguage';
import { RuntimeContext, useAppStore, useRuntime } from './hooks/useRuntime';
import { useDeviceRefresh } from './hooks/useDeviceRefresh';
import { AppNavigator } from './navigation/AppNavigator';
import { OnboardingScreen } from './screens/plan/OnboardingScreen';
import { LaunchScreen } from './screens/startup/LaunchScreen';
import { StartupErrorScreen } from './screens/startup/StartupErrorScreen';
import type { Services } from './services/services';
import { createStartupStore } from './stores/startupStore';

void SplashScreen.preventAutoHideAsync();

function RunningApp() {
  const { errorLog } = useRuntime();
  const language = useLanguage();
  const onboarding = useAppStore('preference', (state) => state.preferences.onboarding);
  useDeviceRefresh();
  return (
    <SaveFailureBoundary>
      <RenderErrorBoundary errorLog={errorLog}>
        {onboarding === 'pending' ? <OnboardingScreen key={language} /> : <AppNavigator />}
      </RenderErrorBoundary>
      <NoticeSnackbar />
    </SaveFailureBoundary>
  );
}

export function App({ services }: { services: Services }) {
  const [startupStore] = useState(() => createStartupStore(services));
  const { startup, startCount, startApp, deleteUnreadableData } = useStore(startupStore);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = startup.status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    void startApp();
  }, [startApp]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  function renderContent() {
    if (isLoading) return <LaunchScreen />;
    if (startup.status === 'ready') return <RunningApp />;
    return (
      <StartupErrorScreen {...startup} onRetry={() => startApp()} onReset={deleteUnreadableData} />
    );
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RuntimeContext value={startup.status === 'ready' ? startup.runtime : null}>
          <DoubleTapGuard>
            <InterfaceLanguageProvider>
              <ThemeProvider key={startCount}>{renderContent()}</ThemeProvider>
            </InterfaceLanguageProvider>
          </DoubleTapGuard>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
