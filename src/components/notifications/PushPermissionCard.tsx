import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useEnablePush, usePushPermission } from '../../hooks/notifications/usePushPermission';
import { EmptyState } from '../common/EmptyState';
import { Card } from '../common/Layout';

const PERMISSION_STYLES = {
  granted: { icon: 'bell-ring', hue: 'green' },
  undetermined: { icon: 'bell', hue: 'blue' },
  denied: { icon: 'bell-off', hue: 'amber' },
} as const;

/** The state of the system's permission, with the way to change it. */
export function PushPermissionCard(): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  const permission = usePushPermission();
  const enablePush = useEnablePush();
  if (!permission) return null;
  return (
    <Card isFlush>
      <EmptyState
        isCompact
        {...PERMISSION_STYLES[permission]}
        title={t(`notifications.permission.${permission}Title`)}
        message={t(`notifications.permission.${permission}Message`)}
        action={
          permission === 'undetermined'
            ? { label: t('notifications.turnOn'), onPress: () => void enablePush() }
            : { label: t('common.openSettings'), onPress: () => void system.openSettings() }
        }
      />
    </Card>
  );
}
