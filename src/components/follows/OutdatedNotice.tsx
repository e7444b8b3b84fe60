import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Notice } from '../common/Notice';

/** Appears while offline, so that a cached "No hazards reported" is not taken as current. */
export function OutdatedNotice(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.offlineTitle')}
      message={t('follows.outdated')}
    />
  );
}
