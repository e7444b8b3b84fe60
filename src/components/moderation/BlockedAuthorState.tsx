import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';

/** Replaces content that is opened directly, which the server does not filter by blocks. */
export function BlockedAuthorState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-cancel"
      hue="gray"
      title={t('reports.blocked.authorTitle')}
      message={t('reports.blocked.authorMessage')}
      action={{
        label: t('reports.blocked.title'),
        onPress: () => navigation.navigate('BlockedUsers'),
      }}
      isCompact
    />
  );
}
