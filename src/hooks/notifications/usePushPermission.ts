import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { PushPermission } from '../../services/push/PushService';
import { pushStore } from '../../stores/pushStore';
import { useDialog } from '../useDialog';

const PERMISSION_KEY = ['pushPermission'];

/** Undefined until the first check. Checked again on each return from the system's settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useRuntime().services;
  const queryFn = (): Promise<PushPermission> => push.getPermission();
  return useQuery({ queryKey: PERMISSION_KEY, queryFn, staleTime: 0 }).data;
}

/** Returns a function that shows the system's prompt, or its settings after a refusal. */
export function useEnablePush(): () => Promise<void> {
  const { services, queryClient } = useRuntime();
  return async () => {
    if ((await services.push.getPermission()) === 'denied') return services.system.openSettings();
    queryClient.setQueryData(PERMISSION_KEY, await services.push.requestPermission());
  };
}

/** Returns a function to call after a follow. The first time, it explains and asks for permission. */
export function useOfferPush(): (areaLabel: string) => Promise<void> {
  const { t } = useTranslation();
  const { services, stores } = useRuntime();
  const { askConfirmation } = useDialog();
  const enablePush = useEnablePush();
  return async (areaLabel) => {
    const store = stores.get(pushStore);
    if (store.getState().hasOfferedPermission) return;
    if ((await services.push.getPermission()) !== 'undetermined') return;
    store.setState({ hasOfferedPermission: true });
    const isAccepted = await askConfirmation({
      title: t('notifications.offer.title'),
      message: t('notifications.offer.message', { label: areaLabel }),
      confirmLabel: t('notifications.turnOn'),
      cancelLabel: t('notifications.offer.decline'),
    });
    if (isAccepted) await enablePush();
  };
}
