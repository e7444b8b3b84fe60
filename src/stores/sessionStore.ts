import { createStore, type StoreApi } from 'zustand';
import type { User } from '../services/api/generated';
import {
  deleteStoredSession,
  readStoredSession,
  writeStoredSession,
  writeStoredUser,
  type Session,
  type SessionStorages,
} from '../services/auth/storedSession';

export type { Session };

export interface SessionState {
  session: Session | null;
  /** True from the server's refusal of the token until the next sign-in. */
  isExpired: boolean;
  startSession: (session: Session) => void;
  updateUser: (user: User) => void;
  endSession: (options: { isExpired: boolean }) => void;
}

export function createSessionStore(storages: SessionStorages): StoreApi<SessionState> {
  return createStore<SessionState>((set, get) => ({
    session: readStoredSession(storages),
    isExpired: false,
    startSession(session) {
      writeStoredSession(storages, session);
      set({ session, isExpired: false });
    },
    updateUser(user) {
      const { session } = get();
      if (session?.user.id !== user.id) return;
      writeStoredUser(storages, user);
      set({ session: { ...session, user } });
    },
    endSession({ isExpired }) {
      deleteStoredSession(storages);
      set({ session: null, isExpired });
    },
  }));
}
