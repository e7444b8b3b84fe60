import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useNearbyCenter } from '../../hooks/location/usePosition';
import { useMapNavigation } from '../../hooks/map/useMapNavigation';
import { useConfig } from '../../hooks/useConfig';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { groupPulseItems } from '../../models/pulse';
import type { PulseItem } from '../../services/api/generated';
import { listPulseOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { ListGroup } from '../common/ListGroup';
import { QueryView } from '../common/QueryView';
import { ListSkeleton } from '../common/Skeleton';
import { MapSheet, MESSAGE_SHEET_HEIGHT } from '../map/MapSheet';
import { NoPinsState } from '../map/NoPinsState';
import { PinRow } from '../pins/PinRow';

/** Pulse reaches further than the tiles in view, whose events refresh it at once. */
const REFETCH_INTERVAL_MS = 20_000;

const SHEET_HEIGHT = 470;

function PulseList({ items }: { items: PulseItem[] }): ReactElement {
  const { t } = useTranslation();
  const { openPinSheet } = useMapNavigation();
  const now = useNow();
  if (items.length === 0) return <NoPinsState />;
  return (
    <>
      {groupPulseItems(items, now).map(({ period, rows }) => (
        <ListGroup key={period} title={t(`pulse.${period}`)}>
          {rows.map(({ id, kind, pin, createdAt, itemCount }) => (
            <PinRow
              key={id}
              pin={pin}
              timestamp={createdAt}
              detail={
                kind === 'confirmation' ? t('pulse.confirmation', { count: itemCount }) : undefined
              }
              onPress={() => openPinSheet(pin)}
            />
          ))}
        </ListGroup>
      ))}
    </>
  );
}

export function PulseSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { formatDistance } = useFormatter();
  const { pulseRadiusM } = useConfig().pin;
  const center = useNearbyCenter();
  const query = useQuery({
    ...listPulseOptions({ client, query: center }),
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });
  // `isError` is false during each periodic refetch, which would make the sheet's height alternate.
  const hasMessage = query.data ? query.data.items.length === 0 : query.errorUpdateCount > 0;
  return (
    <MapSheet
      title={t('map.tools.pulse')}
      subtitle={t('pulse.subtitle', { radius: formatDistance(pulseRadiusM) })}
      height={hasMessage ? MESSAGE_SHEET_HEIGHT : SHEET_HEIGHT}
      camera={{ center }}
      onClose={onClose}
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={6} />} isCompact>
        {({ items }) => <PulseList items={items} />}
      </QueryView>
    </MapSheet>
  );
}
