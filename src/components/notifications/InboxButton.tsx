import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useUnreadCount } from '../../hooks/notifications/useInbox';
import { useSignInGate } from '../../hooks/useSignInGate';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

const MAX_BADGE_COUNT = 99;

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useSignInGate();
  const { solid } = useTheme().getHue('red');
  const count = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={
          count > 0
            ? t('notifications.inbox.unreadLabel', { count })
            : t('notifications.inbox.title')
        }
        onPress={() => requireSignIn(() => navigation.navigate('Inbox'))}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: solid }]}>
          <Text variant="label" color="onColor" allowFontScaling={false}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: -2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.round,
    pointerEvents: 'none',
  },
});
