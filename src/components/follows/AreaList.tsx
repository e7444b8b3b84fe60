import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollows } from '../../hooks/follows/useFollows';
import { useOpenNewArea } from '../../hooks/follows/useOpenNewArea';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import { EmptyState, GuestState } from '../common/EmptyState';
import { Card } from '../common/Layout';
import { OfflineNotice } from '../common/OfflineNotice';
import { QueryView } from '../common/QueryView';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { AreaCard } from './AreaCard';

const SKELETON = (
  <Skeleton>
    <Card gap="md">
      <SkeletonBlock height={200} />
      <SkeletonBlock height={22} width="40%" />
      <SkeletonBlock height={12} width="65%" />
      <SkeletonBlock height={24} width="50%" />
    </Card>
  </Skeleton>
);

export function AreaList(): ReactElement {
  const { t } = useTranslation();
  const query = useFollows();
  const openNewArea = useOpenNewArea();
  const isSignedIn = useIsSignedIn();
  const invitation = {
    icon: 'home-heart',
    title: t('follows.emptyTitle'),
    message: t('follows.emptyMessage'),
  } as const;
  if (!isSignedIn) return <GuestState {...invitation} />;

  return (
    <QueryView query={query} skeleton={SKELETON}>
      {(follows) =>
        follows.length === 0 ? (
          <EmptyState {...invitation} action={{ label: t('follows.add'), onPress: openNewArea }} />
        ) : (
          <>
            <OfflineNotice message={t('common.outdated')} />
            {follows.map((follow, index) => (
              <AreaCard key={follow.id} follow={follow} hasMap={index === 0} />
            ))}
          </>
        )
      }
    </QueryView>
  );
}
