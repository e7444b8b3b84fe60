import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';

/** Private and hidden photos need the session token, which goes to our own API and nowhere else. */
export function usePhotoSource(uri: string): ImageSource {
  const { services, sessionStore } = useRuntime();
  const isApiUrl = uri.startsWith(`${services.apiUrl}/`);
  const token = useStore(sessionStore, ({ session }) => (isApiUrl ? session?.token : undefined));
  return useMemo(
    () => (token ? { uri, headers: { Authorization: `Bearer ${token}` } } : { uri }),
    [uri, token],
  );
}
