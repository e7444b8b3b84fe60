import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationAccess } from '../../hooks/location/usePosition';
import { useNearbyPlaces } from '../../hooks/search/useNearbyPlaces';
import { EmptyState } from '../common/EmptyState';
import { ListGroup } from '../common/ListGroup';
import { QueryView } from '../common/QueryView';
import { PlaceRow } from '../places/PlaceRow';
import { AddPlaceRow } from './AddPlaceRow';

/** What search shows before any text is typed. */
export function NearbyPlaces(): ReactElement {
  const { t } = useTranslation();
  const hasAccess = useLocationAccess() === 'granted';
  return (
    <QueryView query={useNearbyPlaces()} isCompact>
      {(places) => (
        <>
          {places.length === 0 ? (
            <EmptyState
              isCompact
              icon="magnify"
              title={t('search.startTitle')}
              message={t('search.startMessage')}
            />
          ) : (
            <ListGroup title={t(hasAccess ? 'search.nearYou' : 'search.aroundTown')}>
              {places.map((place) => (
                <PlaceRow key={place.id} place={place} />
              ))}
            </ListGroup>
          )}
          <AddPlaceRow name="" />
        </>
      )}
    </QueryView>
  );
}
