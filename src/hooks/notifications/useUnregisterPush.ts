import { useRuntime } from '../../contexts/RuntimeContext';
import { unregisterPushToken } from '../../services/api/generated';
import { pushStore } from '../../stores/pushStore';

/**
 * Returns a function that stops this phone's notifications. Await it before the session ends. It
 * never rejects, so that signing out also works offline.
 */
export function useUnregisterPush(): () => Promise<void> {
  const { client, services, stores } = useRuntime();
  return async () => {
    const { token } = stores.get(pushStore).getState();
    await Promise.allSettled([
      services.push.unregister(),
      token && unregisterPushToken({ client, body: { token } }),
    ]);
  };
}
