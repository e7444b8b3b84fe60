import { createStore, type StoreApi } from 'zustand';
import type { User } from '../services/api/generated';
import type { AppServices } from '../services/AppServices';

export interface Session {
  token: string;
  user: User;
}

export interface SessionState {
  session: Session | null;
  /** True from the server's refusal of the token until the next sign-in. */
  isExpired: boolean;
  startSession: (session: Session) => void;
  updateUser: (user: User) => void;
  endSession: (options: { isExpired: boolean }) => void;
}

const TOKEN_KEY = 'session.token';
const USER_KEY = 'session.user';

/** The token is in secure storage; the last copy of the user is in ordinary storage. */
export function createSessionStore({
  storage,
  secureStorage,
}: Pick<AppServices, 'storage' | 'secureStorage'>): StoreApi<SessionState> {
  // The iOS keychain outlives an uninstall, so a token alone is not a session.
  const storedUser = storage.getItem(USER_KEY);
  const storedToken = storedUser && secureStorage.getItem(TOKEN_KEY);

  return createStore<SessionState>((set, get) => ({
    session: storedToken ? { token: storedToken, user: JSON.parse(storedUser) as User } : null,
    isExpired: false,
    startSession(session) {
      secureStorage.setItem(TOKEN_KEY, session.token);
      storage.setItem(USER_KEY, JSON.stringify(session.user));
      set({ session, isExpired: false });
    },
    updateUser(user) {
      const { session } = get();
      if (session?.user.id !== user.id) return;
      storage.setItem(USER_KEY, JSON.stringify(user));
      set({ session: { ...session, user } });
    },
    endSession({ isExpired }) {
      storage.removeItem(USER_KEY);
      secureStorage.removeItem(TOKEN_KEY);
      set({ session: null, isExpired });
    },
  }));
}
