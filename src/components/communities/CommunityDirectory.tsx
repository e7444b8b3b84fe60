import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useConfig } from '../../hooks/useConfig';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Community, CommunityKind } from '../../services/api/generated';
import { listCommunitiesOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { COMMUNITY_KINDS } from '../../services/communities/communityStyle';
import { truncateCharacters } from '../../utils/text';
import { Chip } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { Column, Row } from '../common/Layout';
import { ListGroup, SectionTitle } from '../common/ListGroup';
import { QueryView } from '../common/QueryView';
import { SearchInput } from '../search/SearchInput';
import { CommunityRow } from './CommunityRow';
import { MyCommunities } from './MyCommunities';

const SEARCH_DELAY_MS = 250;

function sortJoinedLast(communities: Community[]): Community[] {
  return [...communities].sort((first, second) => Number(first.isMember) - Number(second.isMember));
}

export function CommunityDirectory({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { maxNameLength } = useConfig().community;
  const [text, setText] = useState('');
  const [kind, setKind] = useState<CommunityKind>();
  const [isSearching, setIsSearching] = useState(false);
  const searchText = useDebouncedValue(truncateCharacters(text, maxNameLength), SEARCH_DELAY_MS);
  const query = useQuery({
    ...listCommunitiesOptions({ client, query: { kind, query: searchText || undefined } }),
    placeholderData: keepPreviousData,
  });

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
        <QueryView query={query} isCompact>
          {({ items }) =>
            items.length > 0 ? (
              <ListGroup>
                {sortJoinedLast(items).map((community) => (
                  <CommunityRow key={community.id} community={community} />
                ))}
              </ListGroup>
            ) : (
              <EmptyState
                isCompact
                icon="account-group"
                hue="pink"
                title={t(searchText ? 'communities.noMatch' : 'communities.emptyTitle')}
                message={t('communities.emptyMessage')}
                action={{ label: t('communities.add'), onPress: onCreate }}
              />
            )
          }
        </QueryView>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ kinds: { rowGap: 0 } });
