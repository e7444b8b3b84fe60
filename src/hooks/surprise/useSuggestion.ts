import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { GetSurpriseResponse } from '../../services/api/generated';
import { getSurpriseOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { buildNextExcludeIds } from '../../services/surprise/excludeIds';
import { surpriseStore } from '../../stores/surpriseStore';
import { useNearbyCenter, usePosition } from '../location/usePosition';
import { useStoreApi } from '../useAppStore';
import { useConfig } from '../useConfig';

interface SuggestionState {
  query: UseQueryResult<GetSurpriseResponse, unknown>;
  requestAnother: () => void;
}

/** Loads suggestions one at a time, and highlights the current one on the map. */
export function useSuggestion(): SuggestionState {
  const { client } = useRuntime();
  const store = useStoreApi(surpriseStore);
  const { maxSurpriseExcludeCount } = useConfig().place;
  const nearbyCenter = useNearbyCenter();
  // The rounded centre would misstate a short walk.
  const { lat, lng } = usePosition() ?? nearbyCenter;
  // The origin is fixed per request, so that the card does not change while the user walks.
  const [request, setRequest] = useState({ lat, lng, excludeIds: [] as string[] });
  const query = useQuery({
    ...getSurpriseOptions({ client, query: request }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  const suggestion = query.data?.suggestion;

  useEffect(() => {
    store.setState({ suggestedPlace: suggestion?.place ?? null });
    return () => store.setState({ suggestedPlace: null });
  }, [store, suggestion]);

  function requestAnother(): void {
    if (!suggestion) return;
    const excludeIds = buildNextExcludeIds(request.excludeIds, suggestion, maxSurpriseExcludeCount);
    setRequest({ lat, lng, excludeIds });
  }

  return { query, requestAnother };
}
