import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { registerPushToken } from '../../services/api/generated';
import type { PushTarget } from '../../services/push/PushService';
import { showNotificationOnce } from '../../services/push/showNotificationOnce';
import { notificationEventStore } from '../../stores/notificationEventStore';
import { pushStore } from '../../stores/pushStore';
import { useCurrentUser, useIsSignedIn } from '../useCurrentUser';
import { useInvalidate } from '../useInvalidate';
import { useMarkRead } from './useInbox';
import { usePushPermission } from './usePushPermission';

/** Keeps this phone registered while a user is signed in and has allowed notifications. */
function usePushRegistration(): void {
  const { client, services, stores } = useRuntime();
  const userId = useCurrentUser()?.id;
  const isAllowed = usePushPermission() === 'granted';
  const { mutate: register } = useMutation({
    async mutationFn() {
      const store = stores.get(pushStore);
      const token = store.getState().token ?? randomUUID();
      store.setState({ token });
      await services.push.register(token);
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      await registerPushToken({ client, body: { token, platform } });
    },
    // The user did not start this request, and the next launch repeats it.
    meta: { isErrorHandled: true },
  });

  useEffect(() => {
    if (!userId) void services.push.unregister();
    else if (isAllowed) register();
  }, [userId, isAllowed, services, register]);
}

function useNotificationEvents(): void {
  const { services, stores } = useRuntime();
  const invalidate = useInvalidate();
  useEffect(
    () =>
      stores.get(notificationEventStore).subscribe(({ event }) => {
        if (!event) return;
        invalidate('listNotifications', 'listFollows', 'getFollow', 'listFollowPins');
        void showNotificationOnce(services, event);
      }),
    [services, stores, invalidate],
  );
}

function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { push } = useRuntime().services;
  const isSignedIn = useIsSignedIn();
  const { markOneRead } = useMarkRead();
  const openPin = useEffectEvent(({ notificationId, pinId }: PushTarget) => {
    navigation.dispatch(StackActions.push('Pin', { pinId }));
    if (isSignedIn) markOneRead(notificationId);
  });
  useEffect(() => push.onOpen(openPin), [push]);
}

export function usePushNotifications(): void {
  usePushRegistration();
  useNotificationEvents();
  useNotificationTaps();
}
