import { encode } from 'ngeohash';
import type { ReactElement } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useMapNavigation } from '../../hooks/map/useMapNavigation';
import { useAppStore } from '../../hooks/useAppStore';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { Bounds } from '../../models/geo';
import { listPins } from '../../services/api/generated';
import { listPinsQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { mapStore } from '../../stores/mapStore';
import { PagedGroup } from '../common/PagedGroup';
import { PinRow } from '../pins/PinRow';
import { NoPinsState } from './NoPinsState';

/** The pins that the map shows in `bounds`. It is a screen reader's way into the map. */
export function PinAreaList({
  bounds: { west, south, east, north },
}: {
  bounds: Bounds;
}): ReactElement {
  const { client } = useRuntime();
  const { openPinSheet } = useMapNavigation();
  const categories = useAppStore(mapStore, (state) => state.categories);
  const timestamp = useAppStore(mapStore, (state) => state.timestamp);
  const query = {
    southWestGeohash: encode(south, west),
    northEastGeohash: encode(north, east),
    categories,
    timestamp: timestamp === null ? undefined : new Date(timestamp).toISOString(),
  };
  const list = usePagedQuery({
    queryKey: listPinsQueryKey({ client, query }),
    fetchPage: (cursor) => listPins({ client, query: { ...query, cursor } }),
    keepsPreviousData: true,
  });
  return (
    <PagedGroup
      list={list}
      renderItem={(pin) => <PinRow pin={pin} onPress={() => openPinSheet(pin)} />}
      empty={<NoPinsState />}
    />
  );
}
