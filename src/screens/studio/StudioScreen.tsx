import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { StudioCard, StudioCardSkeleton } from '../../components/studio/StudioCard';
import { StudioGuestView } from '../../components/studio/StudioGuestView';
import { StudioIntroduction } from '../../components/studio/StudioIntroduction';
import { useStudio } from '../../hooks/studio/useStudio';
import { useIsSignedIn } from '../../hooks/useCurrentUser';

function CreatorStudio(): ReactElement {
  const { t } = useTranslation();
  const { query, items, openWorld, startWorld } = useStudio();
  // The error state's retry button is then the primary action.
  const hasOnlyError = query.isError && query.data === undefined && items.length === 0;
  return (
    <Screen
      title={t('studio.title')}
      onRefresh={query.refetch}
      footer={
        <Button
          variant={hasOnlyError ? 'secondary' : 'primary'}
          icon="plus"
          label={t('studio.newWorld')}
          onPress={startWorld}
        />
      }
    >
      {query.data !== undefined && <OfflineNotice message={t('studio.offlineMessage')} />}
      {items.map((item) => (
        <StudioCard key={item.id} item={item} onPress={() => openWorld(item.id)} />
      ))}
      <QueryView
        query={query}
        isCompact={items.length > 0}
        skeleton={
          <Skeleton>
            <StudioCardSkeleton />
            <StudioCardSkeleton />
          </Skeleton>
        }
      >
        {() => items.length === 0 && <StudioIntroduction />}
      </QueryView>
    </Screen>
  );
}

export function StudioScreen(): ReactElement {
  return useIsSignedIn() ? <CreatorStudio /> : <StudioGuestView />;
}
