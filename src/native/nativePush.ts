import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { createApiClient } from '../services/api/createApiClient';
import { ServerClock } from '../services/api/ServerClock';
import type { AppServices } from '../services/AppServices';
import { readStoredSession } from '../services/auth/storedSession';
import { pollInbox } from '../services/push/pollInbox';
import type { PushPermission, PushService } from '../services/push/PushService';

type Backend = Pick<AppServices, 'apiUrl' | 'httpAdapter' | 'storage' | 'secureStorage'>;

const POLL_TASK_NAME = 'poll-inbox';
/** The shortest interval that Android allows. Both systems treat it as a minimum. */
const POLL_INTERVAL_MINUTES = 15;
const CHANNEL_ID = 'pins';

function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Does nothing on iOS. Android 13 shows no permission prompt until a channel exists. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Quanh',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const onOpen: PushService['onOpen'] = (handler) => {
  let handledId: string | undefined;
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this tap again.
    Notifications.clearLastNotificationResponse();
    const { identifier, content } = notification.request;
    const pinId = content.data?.pinId;
    // The tap that started the app can arrive both as the last response and as an event.
    if (identifier === handledId || typeof pinId !== 'string') return;
    handledId = identifier;
    handler({ notificationId: identifier, pinId });
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
};

const push: PushService = {
  // Without a vendor nothing is addressed to the token: the task reads the inbox with the session.
  async register() {
    await createChannel();
    await BackgroundTask.registerTaskAsync(POLL_TASK_NAME, {
      minimumInterval: POLL_INTERVAL_MINUTES,
    });
  },
  async unregister() {
    await BackgroundTask.unregisterTaskAsync(POLL_TASK_NAME);
    await Notifications.dismissAllNotificationsAsync();
  },
  onOpen,
  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },
  async showNotification({ notificationId, pinId, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: notificationId,
      content: { title, body, data: { pinId }, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },
};

/** Builds its own client, because no React tree or runtime exists in a headless start. */
async function runPollTask(backend: Backend): Promise<BackgroundTask.BackgroundTaskResult> {
  const session = readStoredSession(backend);
  if (!session) return BackgroundTask.BackgroundTaskResult.Success;
  const clock = new ServerClock();
  const client = createApiClient({
    ...backend,
    clock,
    getToken: () => session.token,
    // The app ends the session, with an explanation, when the user next opens it.
    onTokenRefused: () => void BackgroundTask.unregisterTaskAsync(POLL_TASK_NAME),
    onReachabilityChange: () => undefined,
  });
  try {
    await pollInbox({ storage: backend.storage, push }, client, clock.now());
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch {
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
}

/** Call it while the entry module loads: a headless start runs the task without mounting the app. */
export function createNativePush(backend: Backend): PushService {
  TaskManager.defineTask(POLL_TASK_NAME, () => runPollTask(backend));
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  return push;
}
