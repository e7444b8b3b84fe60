import { connectivityStore, selectIsOffline } from '../stores/connectivityStore';
import { useAppStore } from './useAppStore';

export function useIsOffline(): boolean {
  return useAppStore(connectivityStore, selectIsOffline);
}
