import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand';
import { createI18n } from '../i18n/createI18n';
import { createApiClient } from '../services/api/createApiClient';
import { getFailureCode } from '../services/api/errors';
import type { Client } from '../services/api/generated/client';
import { createQueryClient } from '../services/api/queryClient';
import { ServerClock } from '../services/api/ServerClock';
import type { AppServices } from '../services/AppServices';
import { connectivityStore } from '../stores/connectivityStore';
import { preferencesStore } from '../stores/preferencesStore';
import { createSessionStore, type SessionState } from '../stores/sessionStore';
import { StoreRegistry } from '../stores/StoreRegistry';
import { showToast } from '../utils/toast';

/** The long-lived objects of one running app, built from its `AppServices`. */
export interface Runtime {
  services: AppServices;
  client: Client;
  clock: ServerClock;
  i18n: I18n;
  queryClient: QueryClient;
  sessionStore: StoreApi<SessionState>;
  stores: StoreRegistry;
}

export function createRuntime(services: AppServices): Runtime {
  const stores = new StoreRegistry(services.storage);
  const sessionStore = createSessionStore(services);
  const connectivity = stores.get(connectivityStore);
  const preferences = stores.get(preferencesStore);
  const clock = new ServerClock();
  const i18n = createI18n(preferences.getState().locale);

  const client = createApiClient({
    ...services,
    clock,
    getToken: () => sessionStore.getState().session?.token,
    onTokenRefused: () => sessionStore.getState().endSession({ isExpired: true }),
    onReachabilityChange: (isReachable) => connectivity.setState({ isReachable }),
  });
  const queryClient = createQueryClient({
    isConnected: () => connectivity.getState().isConnected,
    onMutationError: (error) => showToast('error', i18n.t(`errors.${getFailureCode(error)}`)),
  });

  preferences.subscribe(({ locale }, previous) => {
    if (locale !== previous.locale) void i18n.changeLanguage(locale);
  });

  return { services, client, clock, i18n, queryClient, sessionStore, stores };
}
