import { useStore } from 'zustand';
import { useRuntime } from '../contexts/RuntimeContext';
import type { User } from '../services/api/generated';

/** The signed-in user, or null for a guest. Invalidate `getMe` after a write that earns XP. */
export function useCurrentUser(): User | null {
  return useStore(useRuntime().sessionStore, ({ session }) => session?.user ?? null);
}

export function useIsSignedIn(): boolean {
  return useStore(useRuntime().sessionStore, ({ session }) => session !== null);
}
