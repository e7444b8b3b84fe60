import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCommunityDirectory } from '../../hooks/communities/useCommunityDirectory';
import { useConfig } from '../../hooks/useConfig';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Community, CommunityKind } from '../../services/api/generated';
import { COMMUNITY_KINDS } from '../../services/communities/communityStyle';
import { truncateCharacters } from '../../utils/text';
import { Chip } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { Column, Row } from '../common/Layout';
import { SectionTitle } from '../common/ListGroup';
import { PagedGroup } from '../common/PagedGroup';
import { SearchInput } from '../search/SearchInput';
import { CommunityRow } from './CommunityRow';
import { MyCommunities } from './MyCommunities';

const SEARCH_DELAY_MS = 250;

export function CommunityDirectory({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation();
  const { maxNameLength } = useConfig().community;
  const [text, setText] = useState('');
  const [kind, setKind] = useState<CommunityKind>();
  const [isSearching, setIsSearching] = useState(false);
  const searchText = useDebouncedValue(truncateCharacters(text, maxNameLength), SEARCH_DELAY_MS);
  const { query, items } = useCommunityDirectory(kind, searchText);
  // Joined communities go last, except those joined here: a row must not move when it is tapped.
  const [newlyJoinedIds, setNewlyJoinedIds] = useState<string[]>([]);
  const getRank = ({ id, isMember }: Community): number =>
    isMember && !newlyJoinedIds.includes(id) ? 1 : 0;
  const communities = [...items].sort((first, second) => getRank(first) - getRank(second));

  return (
    <>
      {/* Hidden during a search, which lifts the field and its results above the keyboard. */}
      {!isSearching && text === '' && <MyCommunities />}
      <Column gap="sm">
        <SectionTitle>{t('communities.discover')}</SectionTitle>
        <SearchInput
          label={t('communities.search')}
          value={text}
          onChangeText={setText}
          onFocus={() => setIsSearching(true)}
          onBlur={() => setIsSearching(false)}
        />
        <Row isWrapping style={styles.kinds}>
          {[undefined, ...COMMUNITY_KINDS].map((option) => (
            <Chip
              key={option ?? 'all'}
              label={t(`communities.kinds.${option ?? 'all'}`)}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </Row>
        <PagedGroup
          list={{ query, items: communities }}
          renderItem={(community) => (
            <CommunityRow
              community={community}
              onJoin={() => setNewlyJoinedIds([...newlyJoinedIds, community.id])}
            />
          )}
          empty={
            <EmptyState
              isCompact
              icon="account-group"
              hue="pink"
              title={t(searchText ? 'communities.noMatch' : 'communities.emptyTitle')}
              message={t('communities.emptyMessage')}
              action={{ label: t('communities.add'), onPress: onCreate }}
            />
          }
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ kinds: { rowGap: 0 } });
