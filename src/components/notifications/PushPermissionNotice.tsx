import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnablePush, usePushPermission } from '../../hooks/notifications/usePushPermission';
import { Notice } from '../common/Notice';

/** Appears while the phone would not display a notification. */
export function PushPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const enablePush = useEnablePush();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      icon="bell-off-outline"
      title={t(`notifications.permission.${permission}Title`)}
      message={t(permission === 'denied' ? 'common.openSettings' : 'notifications.tapToTurnOn')}
      onPress={() => void enablePush()}
    />
  );
}
