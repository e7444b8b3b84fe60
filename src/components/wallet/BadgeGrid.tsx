import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import type { WalletItem } from '../../services/api/generated';
import { Card, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { BadgeArtwork } from './BadgeArtwork';

const BADGE_SIZE = 108;

export function BadgeGrid({ badges }: { badges: WalletItem[] }): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  return (
    <Row isWrapping align="stretch" justify="space-between" style={styles.grid}>
      {badges.map(({ id, refId, worldId, worldTitle, earnedAt }) => (
        <Touchable
          key={id}
          disabled={worldId === null}
          onPress={() => navigation.navigate('World', { worldId: refId })}
          style={styles.cell}
        >
          <Card align="center" gap="xs" style={styles.card}>
            <BadgeArtwork worldId={refId} size={BADGE_SIZE} />
            <Text variant="headline" isCentered numberOfLines={3}>
              {worldTitle}
            </Text>
            <Text variant="caption" color="textSecondary" isCentered>
              {formatDate(earnedAt)}
            </Text>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: SPACING.md },
  cell: { width: '48.3%' },
  card: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
