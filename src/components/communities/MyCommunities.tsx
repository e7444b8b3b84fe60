import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import type { Community } from '../../services/api/generated';
import { listCommunitiesOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { Card, Column } from '../common/Layout';
import { SectionTitle } from '../common/ListGroup';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { CommunityCover } from './CommunityCover';

const COVER_HEIGHT = 76;

function CommunityCard({ community }: { community: Community }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, pinCount } = community;
  return (
    <Touchable onPress={() => navigation.navigate('Community', { communityId: id })}>
      <Card isFlush style={styles.card}>
        <CommunityCover community={community} height={COVER_HEIGHT} />
        <Column justify="space-between" gap="xs" style={styles.text}>
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color={pinCount > 0 ? 'accent' : 'textSecondary'}>
            {pinCount > 0 ? t('communities.pinCount', { count: pinCount }) : t('communities.quiet')}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

/** The communities that the user has joined. Nothing is shown until there is one. */
export function MyCommunities(): ReactElement | null {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { data } = useQuery({
    ...listCommunitiesOptions({ client, query: { scope: 'mine' } }),
    enabled: useIsSignedIn(),
  });
  if (!data?.items.length) return null;
  return (
    <Column gap="sm">
      <SectionTitle>{t('communities.mine')}</SectionTitle>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={data.items}
        renderItem={({ item }) => <CommunityCard community={item} />}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  cards: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  card: { flexGrow: 1, width: 156 },
  text: { flexGrow: 1, padding: SPACING.md },
});
