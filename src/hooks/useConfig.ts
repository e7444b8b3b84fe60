import { useQuery } from '@tanstack/react-query';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { useRuntime } from '../contexts/RuntimeContext';
import type { AppConfig, City } from '../services/api/generated';
import { getConfigOptions } from '../services/api/generated/@tanstack/react-query.gen';
import { DEFAULT_CONFIG } from '../services/api/generated/config.gen';
import { PERSISTED_QUERY } from '../services/api/queryClient';
import { preferencesStore } from '../stores/preferencesStore';
import { useAppStore } from './useAppStore';

/** The server's rules: the last copy received, or the one that the app was built with. */
export function useConfig(): AppConfig {
  const { client } = useRuntime();
  const { data } = useQuery({
    ...getConfigOptions({ client }),
    ...PERSISTED_QUERY,
    staleTime: hoursToMilliseconds(1),
    retryOnMount: false,
  });
  return data ?? DEFAULT_CONFIG;
}

/** The city that the user chose. Event times are entered and shown in its time zone. */
export function useCity(): City {
  const { cities } = useConfig();
  const cityId = useAppStore(preferencesStore, (preferences) => preferences.cityId);
  const city = cities.find(({ id }) => id === cityId) ?? cities[0];
  if (!city) throw new Error('config.cities is empty');
  return city;
}
