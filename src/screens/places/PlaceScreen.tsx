import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { Screen } from '../../components/common/Screen';
import { Skeleton, SkeletonBlock } from '../../components/common/Skeleton';
import { FloodHistoryCard } from '../../components/hazards/FloodHistoryCard';
import { PlaceActions } from '../../components/places/PlaceActions';
import { PlaceHeading } from '../../components/places/PlaceHeading';
import { PlaceHero } from '../../components/places/PlaceHero';
import { PlaceMemories } from '../../components/places/PlaceMemories';
import { PlacePins } from '../../components/places/PlacePins';
import { PlaceStats } from '../../components/places/PlaceStats';
import { ReportPlaceButton } from '../../components/places/ReportPlaceButton';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useMemories } from '../../hooks/places/useMemories';
import { usePlacePins } from '../../hooks/places/usePlacePins';
import { useLocale } from '../../hooks/useFormatter';
import { useSignInGate } from '../../hooks/useSignInGate';
import type { ScreenProps } from '../../navigation/routes';
import { isNotFound } from '../../services/api/errors';
import { getPlaceOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { getPlaceName } from '../../services/places/placeName';

function PlaceSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="70%" height={32} />
      <SkeletonBlock width="40%" height={22} />
      <SkeletonBlock height={58} />
      <SkeletonBlock height={64} />
      <SkeletonBlock height={140} />
    </Skeleton>
  );
}

export function PlaceScreen({ navigation, route }: ScreenProps<'Place'>): ReactElement {
  const { placeId } = route.params;
  const { t } = useTranslation();
  const { client } = useRuntime();
  const locale = useLocale();
  const requireSignIn = useSignInGate();
  const {
    data: place,
    error,
    refetch,
  } = useQuery(getPlaceOptions({ client, path: { id: placeId } }));
  const pins = usePlacePins(placeId);
  const memories = useMemories(placeId);

  const refreshPage = (): Promise<unknown> =>
    Promise.all([refetch(), pins.query.refetch(), memories.query.refetch()]);

  if (error && (!place || isNotFound(error))) {
    return (
      <Screen>
        <ErrorState error={error} onRetry={() => void refreshPage()} />
      </Screen>
    );
  }
  if (!place) {
    return (
      <Screen header="floating" hero={<PlaceHero place={undefined} />}>
        <PlaceSkeleton />
      </Screen>
    );
  }

  const isVisible = place.status === 'visible';
  const addMemory = (): void => requireSignIn(() => navigation.navigate('AddMemory', { place }));
  return (
    <Screen
      header="floating"
      title={getPlaceName(place, locale)}
      hero={<PlaceHero place={place} />}
      trailing={isVisible && !place.isMine && <ReportPlaceButton placeId={place.id} />}
      onRefresh={refreshPage}
    >
      <PlaceHeading place={place} />
      {!isVisible && (
        <Notice
          tone="danger"
          icon="eye-off-outline"
          title={t('places.hiddenTitle')}
          message={t('places.hiddenMessage')}
        />
      )}
      <OfflineNotice message={t('places.offlineMessage')} />
      {isVisible && <PlaceActions place={place} onAddMemory={addMemory} />}
      <PlaceStats place={place} />
      <FloodHistoryCard center={place} />
      <PlacePins pins={pins} />
      <PlaceMemories memories={memories} onAddMemory={isVisible ? addMemory : undefined} />
    </Screen>
  );
}
