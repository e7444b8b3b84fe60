import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createPlace, type CreatePlaceRequest, type Place } from '../../services/api/generated';
import { useFreshPosition } from '../location/usePosition';
import { useInvalidate } from '../useInvalidate';

type NewPlace = Omit<CreatePlaceRequest, 'id' | 'devicePosition'>;

/** The caller shows the error. */
export function useCreatePlace(): UseMutationResult<Place, Error, NewPlace> {
  const { client } = useRuntime();
  const getFreshPosition = useFreshPosition();
  const invalidate = useInvalidate();
  const [id] = useState(randomUUID);
  return useMutation({
    async mutationFn(place) {
      const body = { ...place, id, devicePosition: await getFreshPosition() };
      return (await createPlace({ client, body })).data;
    },
    onSuccess: () =>
      invalidate('listPlaces', 'searchMap', 'getNearestPlace', 'listDuplicatePlaces'),
    meta: { isErrorHandled: true },
  });
}
