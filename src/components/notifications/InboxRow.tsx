import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { InboxNotification } from '../../services/api/generated';
import { joinDetails } from '../../utils/text';
import { IconDisc } from '../common/IconDisc';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PinMarker } from '../pins/PinMarker';

interface InboxRowProps {
  notification: InboxNotification;
  onPress: () => void;
}

export function InboxRow({ notification, onPress }: InboxRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatShortAge, formatAge } = useFormatter();
  const now = useNow();
  const { kind, title, body, pinCategory, pinExpiresAt, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const hasEnded = kind === 'area' && Date.parse(pinExpiresAt) <= now;
  const heading = joinDetails(title, hasEnded && t('notifications.inbox.ended'));
  const unreadLabel = isUnread && t('notifications.inbox.unread');
  return (
    <Touchable
      aria-label={joinDetails(unreadLabel, heading, body, formatAge(createdAt, now))}
      onPress={onPress}
      style={styles.row}
    >
      {kind === 'comment' ? (
        <IconDisc icon="comment-text" hue="blue" size={SIZES.pin} />
      ) : (
        <PinMarker category={pinCategory} isGreyed={hasEnded} />
      )}
      <Column isFlexible>
        <Row align="flex-start" gap="md">
          <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.heading}>
            {heading}
          </Text>
          <Row gap="xs">
            <Text variant="caption" color={isUnread ? 'accent' : 'textSecondary'}>
              {formatShortAge(createdAt, now)}
            </Text>
            {isUnread && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
          </Row>
        </Row>
        <Text variant={isUnread ? 'headline' : 'body'} numberOfLines={2}>
          {body}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  heading: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: RADII.round },
});
