import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES } from '../../constants/theme';
import { useMarkRead, useUnreadCount } from '../../hooks/notifications/useInbox';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

export function InboxSummary(): ReactElement {
  const { t } = useTranslation();
  const count = useUnreadCount();
  const { markAllRead } = useMarkRead();
  return (
    <Row justify="space-between" isWrapping style={styles.summary}>
      <Text role="heading" variant="title">
        {count > 0
          ? t('notifications.inbox.unreadCount', { count })
          : t('notifications.inbox.allRead')}
      </Text>
      {count > 0 && (
        <Chip icon="check-all" label={t('notifications.inbox.markAllRead')} onPress={markAllRead} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: SIZES.touchTarget, alignContent: 'center', rowGap: 0 },
});
