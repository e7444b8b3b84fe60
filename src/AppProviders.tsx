import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from './components/common/DialogHost';
import { ThemeProvider } from './components/common/ThemeProvider';
import { ToastHost } from './components/common/ToastHost';
import type { Runtime } from './contexts/createRuntime';
import { RuntimeContext } from './contexts/RuntimeContext';
import { createPersistOptions } from './services/api/queryClient';

export function AppProviders({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactElement {
  const [persistOptions] = useState(() => createPersistOptions(runtime.services));
  return (
    <RuntimeContext value={runtime}>
      <PersistQueryClientProvider client={runtime.queryClient} persistOptions={persistOptions}>
        <I18nextProvider i18n={runtime.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeProvider>
                {children}
                <DialogHost />
                <ToastHost />
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </PersistQueryClientProvider>
    </RuntimeContext>
  );
}
