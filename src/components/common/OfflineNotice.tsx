import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Notice } from './Notice';

/** Appears while offline, so that cached content is not taken as current. */
export function OfflineNotice({ message }: { message: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.offlineTitle')}
      message={message}
    />
  );
}
