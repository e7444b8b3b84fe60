import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { User } from '../../services/api/generated';
import { Avatar } from '../common/Avatar';
import { Card, Column, Row } from '../common/Layout';
import { Skyline } from '../onboarding/Skyline';

const AVATAR_SIZE = 76;

interface ProfileCardProps {
  /** Null for a guest, who has no avatar. */
  user: User | null;
  action?: ReactNode;
  children: ReactNode;
}

/** The card that opens the Me tab: the skyline, the avatar over its edge, and `children`. */
export function ProfileCard({ user, action, children }: ProfileCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card isFlush style={styles.card}>
      <View style={styles.cover}>
        <Skyline />
      </View>
      <Column gap="md" style={styles.content}>
        {user && (
          <Row justify="space-between" align="flex-end" style={styles.avatarRow}>
            <View style={[styles.avatar, { backgroundColor: colors.surface }]}>
              <Avatar person={user} size={AVATAR_SIZE} />
            </View>
            {action}
          </Row>
        )}
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.panel },
  cover: { aspectRatio: 1.9 },
  content: { padding: SPACING.lg },
  avatarRow: { marginTop: -46, marginBottom: -SPACING.sm },
  avatar: { padding: SPACING.xs, marginLeft: -SPACING.xs, borderRadius: RADII.round },
});
