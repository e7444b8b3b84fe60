import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, GuestState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { DraftList } from '../../components/drafts/DraftList';
import { MyPinRow } from '../../components/posting/MyPinRow';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useDraftCount } from '../../hooks/drafts/useDraftCount';
import { useOpenDropPin } from '../../hooks/map/useOpenDropPin';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listMyPins } from '../../services/api/generated';
import { listMyPinsQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';

function MyPinList(): ReactElement {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const openDropPin = useOpenDropPin();
  const hasDrafts = useDraftCount() > 0;
  const list = usePagedQuery({
    queryKey: listMyPinsQueryKey({ client }),
    fetchPage: (cursor) => listMyPins({ client, query: { cursor } }),
  });
  return (
    <PagedList
      list={list}
      header={hasDrafts ? <DraftList /> : undefined}
      renderItem={(pin) => <MyPinRow pin={pin} />}
      empty={
        <EmptyState
          icon="map-marker-plus"
          title={t('posting.myPinsEmptyTitle')}
          message={t('posting.myPinsEmptyMessage')}
          action={{ label: t('posting.dropTitle'), onPress: openDropPin }}
          isCompact={hasDrafts}
        />
      }
    />
  );
}

export function MyPinsScreen(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen title={t('posting.myPinsTitle')} hasOwnScroll={isSignedIn}>
      {isSignedIn ? (
        <MyPinList />
      ) : (
        <GuestState
          icon="map-marker-plus"
          title={t('posting.myPinsEmptyTitle')}
          message={t('posting.myPinsGuestMessage')}
        />
      )}
    </Screen>
  );
}
