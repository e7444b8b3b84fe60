import { AxiosError } from 'axios';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { InMemoryStorage } from '../../../dev/fakes/InMemoryStorage';
import { createNativePush } from '../../../src/native/nativePush';
import { createSessionStore } from '../../../src/stores/sessionStore';
import { buildNotification, buildPage } from '../../support/socialFactory';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TAP = {
  notification: {
    request: { identifier: 'notification-1', content: { data: { pinId: 'pin-1' } } },
  },
};

beforeEach(() => jest.resetAllMocks());

/** Builds the adapter as the entry module does, with no React tree. */
function startHeadless({ isSignedIn = true } = {}) {
  const data = buildPage([buildNotification()]);
  const backend = {
    apiUrl: 'https://api.quanh.test',
    httpAdapter: jest.fn(async (config) => ({ status: 200, headers: {}, config, data })),
    storage: new InMemoryStorage(),
    secureStorage: new InMemoryStorage(),
  };
  const session = { token: 'token-1', user: { id: 'user-1' } };
  if (isSignedIn) createSessionStore(backend).getState().startSession(session);
  const push = createNativePush(backend);
  const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;
  return { push, taskName, runTask, httpAdapter: backend.httpAdapter };
}

it('shows an inbox item from the background task', async () => {
  await startHeadless().runTask();

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'notification-1',
    content: { title: 'Flooding · Home', data: { pinId: 'pin-1' } },
  });
});

it('polls with the stored session token', async () => {
  const { runTask, httpAdapter } = startHeadless();

  await runTask();

  expect(httpAdapter.mock.lastCall[0].headers.Authorization).toBe('Bearer token-1');
});

it('sends no request for a guest', async () => {
  const { runTask, httpAdapter } = startHeadless({ isSignedIn: false });

  await runTask();

  expect(httpAdapter).not.toHaveBeenCalled();
});

it('reports a failed task when the network is unavailable', async () => {
  const { runTask, httpAdapter } = startHeadless();
  httpAdapter.mockRejectedValue(new AxiosError('Network Error', AxiosError.ERR_NETWORK));

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

it('registers the task that it defined', async () => {
  const { push, taskName } = startHeadless();

  await push.register('device-1');

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it('removes displayed notifications on unregister', async () => {
  await startHeadless().push.unregister();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('reports a cold-start tap once when it also arrives as an event', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(TAP);
  const handler = jest.fn();
  startHeadless().push.onOpen(handler);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](TAP);

  expect(handler.mock.calls).toEqual([[{ notificationId: 'notification-1', pinId: 'pin-1' }]]);
});

it('clears a cold-start tap for later subscribers', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(TAP);

  startHeadless().push.onOpen(jest.fn());

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await startHeadless().push.getPermission()).toBe(expected);
});
