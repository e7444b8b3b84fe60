import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useNearbyCenter } from '../../hooks/location/usePosition';
import { useMapNavigation } from '../../hooks/map/useMapNavigation';
import { useOpenAddPlace } from '../../hooks/places/useOpenAddPlace';
import { searchMapOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { EmptyState } from '../common/EmptyState';
import { ListGroup } from '../common/ListGroup';
import { QueryView } from '../common/QueryView';
import { PinRow } from '../pins/PinRow';
import { AddPlaceRow } from './AddPlaceRow';
import { PlaceResults } from './PlaceResults';

export function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const center = useNearbyCenter();
  const { openPinSheet } = useMapNavigation();
  const openAddPlace = useOpenAddPlace(query);
  const results = useQuery({
    ...searchMapOptions({ client, query: { ...center, query } }),
    placeholderData: keepPreviousData,
  });
  return (
    <QueryView query={results} isCompact>
      {({ places, pins }) =>
        places.length + pins.length === 0 ? (
          <EmptyState
            isCompact
            icon="map-search"
            title={t('search.emptyTitle', { query })}
            message={t('search.emptyMessage')}
            action={{ label: t('search.addPlace'), onPress: openAddPlace }}
          />
        ) : (
          <>
            {places.length > 0 && (
              <PlaceResults key={query} places={places} isCollapsible={pins.length > 0} />
            )}
            {pins.length > 0 && (
              <ListGroup title={t('search.pins')}>
                {pins.map((pin) => (
                  <PinRow key={pin.id} pin={pin} onPress={() => openPinSheet(pin)} />
                ))}
              </ListGroup>
            )}
            <AddPlaceRow name={query} />
          </>
        )
      }
    </QueryView>
  );
}
