import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Stays true under a system prompt, which iOS reports as `inactive`. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
}
