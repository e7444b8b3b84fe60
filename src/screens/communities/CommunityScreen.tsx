import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Skeleton, SkeletonBlock } from '../../components/common/Skeleton';
import { CommunityCover } from '../../components/communities/CommunityCover';
import { CommunityHeading } from '../../components/communities/CommunityHeading';
import { CommunityMenu } from '../../components/communities/CommunityMenu';
import { PinFeed } from '../../components/pins/PinFeed';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useMembership } from '../../hooks/communities/useMembership';
import { useOpenDropPin } from '../../hooks/map/useOpenDropPin';
import { useInvalidate } from '../../hooks/useInvalidate';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/routes';
import { listCommunityPins } from '../../services/api/generated';
import {
  getCommunityOptions,
  listCommunityPinsQueryKey,
} from '../../services/api/generated/@tanstack/react-query.gen';

const COVER_HEIGHT = 150;

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={96} />
    <SkeletonBlock height={32} width="70%" />
    <SkeletonBlock height={20} width="50%" />
    <SkeletonBlock height={240} />
  </Skeleton>
);

export function CommunityScreen({ route }: ScreenProps<'Community'>): ReactElement {
  const { t } = useTranslation();
  const { communityId } = route.params;
  const { client } = useRuntime();
  const path = { id: communityId };
  const query = useQuery(getCommunityOptions({ client, path }));
  const pins = usePagedQuery({
    queryKey: listCommunityPinsQueryKey({ client, path }),
    fetchPage: (cursor) => listCommunityPins({ client, path, query: { cursor } }),
  });
  const { join, isSaving } = useMembership(communityId);
  const openDropPin = useOpenDropPin({ communityId });
  const coverHeight = COVER_HEIGHT + useSafeAreaInsets().top;
  const invalidate = useInvalidate();
  useFocusEffect(useCallback(() => invalidate('listCommunityPins'), [invalidate]));
  const community = query.data;

  return (
    <Screen
      header={community ? 'floating' : 'back'}
      title={community?.name}
      hero={community && <CommunityCover community={community} height={coverHeight} />}
      trailing={community && <CommunityMenu community={community} />}
      onRefresh={() => Promise.all([query.refetch(), pins.query.refetch()])}
      footer={
        community?.status === 'visible' && (
          <Button
            icon={community.isMember ? 'plus' : 'account-plus'}
            label={t(community.isMember ? 'communities.dropPin' : 'communities.joinCommunity')}
            isLoading={isSaving}
            onPress={community.isMember ? openDropPin : join}
          />
        )
      }
    >
      <QueryView query={query} skeleton={SKELETON}>
        {(loadedCommunity) => (
          <>
            <CommunityHeading community={loadedCommunity} />
            <OfflineNotice message={t('common.outdated')} />
            <PinFeed
              title={t('communities.feed')}
              pins={pins}
              empty={
                <EmptyState
                  isCompact
                  icon="map-marker-plus"
                  title={t('communities.emptyFeedTitle')}
                  message={t('communities.emptyFeedMessage')}
                />
              }
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
