import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { FONT_ASSETS } from './constants/fonts';
import { createRuntime } from './contexts/createRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/AppServices';

export function App({ services }: { services: AppServices }): ReactElement | null {
  const [runtime] = useState(() => createRuntime(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders runtime={runtime}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
