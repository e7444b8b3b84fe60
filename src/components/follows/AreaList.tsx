import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollows } from '../../hooks/follows/useFollows';
import { useOpenNewArea } from '../../hooks/follows/useOpenNewArea';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import { useIsOffline } from '../../hooks/useIsOffline';
import { EmptyState, GuestState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { QueryView } from '../common/QueryView';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { AreaCard } from './AreaCard';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={380} />
    <SkeletonBlock height={160} />
  </Skeleton>
);

export function AreaList(): ReactElement {
  const { t } = useTranslation();
  const query = useFollows();
  const openNewArea = useOpenNewArea();
  const isOffline = useIsOffline();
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
            {isOffline && (
              <Notice
                tone="warning"
                icon="cloud-off-outline"
                title={t('common.offlineTitle')}
                message={t('follows.outdated')}
              />
            )}
            {follows.map((follow, index) => (
              <AreaCard key={follow.id} follow={follow} hasMap={index === 0} />
            ))}
          </>
        )
      }
    </QueryView>
  );
}
