import type { AppServices } from '../services/AppServices';

export function createNativePush(
  _backend: Pick<AppServices, 'apiUrl' | 'httpAdapter' | 'storage' | 'secureStorage'>,
): object {
  return {};
}
