import type { User } from '../api/generated';
import type { AppServices } from '../AppServices';

export interface Session {
  token: string;
  user: User;
}

/** The token is in secure storage; the last copy of the user is in ordinary storage. */
export type SessionStorages = Pick<AppServices, 'storage' | 'secureStorage'>;

const TOKEN_KEY = 'session.token';
const USER_KEY = 'session.user';

export function readStoredSession({ storage, secureStorage }: SessionStorages): Session | null {
  // The iOS keychain outlives an uninstall, so a token alone is not a session.
  const user = storage.getItem(USER_KEY);
  const token = user && secureStorage.getItem(TOKEN_KEY);
  return token ? { token, user: JSON.parse(user) as User } : null;
}

export function writeStoredUser({ storage }: SessionStorages, user: User): void {
  storage.setItem(USER_KEY, JSON.stringify(user));
}

export function writeStoredSession(storages: SessionStorages, { token, user }: Session): void {
  storages.secureStorage.setItem(TOKEN_KEY, token);
  writeStoredUser(storages, user);
}

export function deleteStoredSession({ storage, secureStorage }: SessionStorages): void {
  storage.removeItem(USER_KEY);
  secureStorage.removeItem(TOKEN_KEY);
}
