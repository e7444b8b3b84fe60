import { useQueries } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useMapNavigation } from '../../hooks/map/useMapNavigation';
import { getPinOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { ListGroup } from '../common/ListGroup';
import { QueryView } from '../common/QueryView';
import { ListSkeleton } from '../common/Skeleton';
import { PinRow } from '../pins/PinRow';
import { MapSheet, MESSAGE_SHEET_HEIGHT } from './MapSheet';

const HEADER_HEIGHT = 72;
/** Between the heights of a row with a one-line and a two-line title. */
const ROW_HEIGHT = 72;
const MAX_VISIBLE_ROW_COUNT = 5;

/** The pins under one marker. They are fetched by id, because in Time Machine they have expired. */
export function PinGroupSheet({
  pinIds,
  onClose,
}: {
  pinIds: string[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { openPinSheet } = useMapNavigation();
  const queries = useQueries({
    queries: pinIds.map((id) => getPinOptions({ client, path: { id } })),
  });
  const pins = queries.flatMap((query) => query.data ?? []);
  const [firstPin] = pins;
  const groupQuery = {
    data: firstPin && pins,
    error: firstPin ? null : queries[0]?.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
  const rowCount = Math.min(pinIds.length, MAX_VISIBLE_ROW_COUNT);
  return (
    <MapSheet
      title={t('map.pinsHere', { count: pinIds.length })}
      height={groupQuery.error ? MESSAGE_SHEET_HEIGHT : HEADER_HEIGHT + rowCount * ROW_HEIGHT}
      camera={firstPin && { center: { lat: firstPin.lat, lng: firstPin.lng } }}
      onClose={onClose}
    >
      <QueryView query={groupQuery} skeleton={<ListSkeleton rowCount={rowCount} />} isCompact>
        {() => (
          <ListGroup>
            {pins.map((pin) => (
              <PinRow key={pin.id} pin={pin} onPress={() => openPinSheet(pin)} />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </MapSheet>
  );
}
