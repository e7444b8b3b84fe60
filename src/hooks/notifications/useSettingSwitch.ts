import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';
import {
  updateNotificationSettings,
  type NotificationSettings,
} from '../../services/api/generated';
import { getNotificationSettingsQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';

/** The props of a notification setting's switch. It moves at once, and back if the save fails. */
export function useSettingSwitch(
  settings: NotificationSettings,
  name: keyof NotificationSettings,
): { isOn: boolean; onChange: (isOn: boolean) => void } {
  const { client, queryClient } = useRuntime();
  const mutation = useMutation({
    mutationFn: (isOn: boolean) => updateNotificationSettings({ client, body: { [name]: isOn } }),
    scope: { id: 'notification-settings' },
    onSuccess: ({ data }) =>
      queryClient.setQueryData(getNotificationSettingsQueryKey({ client }), data),
  });
  return {
    isOn: mutation.isPending ? mutation.variables : settings[name],
    onChange: mutation.mutate,
  };
}
