import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Point } from '../../models/geo';
import type { NearbyPlace } from '../../services/api/generated';
import { listDuplicatePlacesOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { countCharacters } from '../../utils/text';
import { useConfig } from '../useConfig';
import { useDebouncedValue } from '../useDebouncedValue';

const DEBOUNCE_MS = 300;

/** The places that one named `name` at `point` would likely duplicate. */
export function useDuplicatePlaces(
  name: string,
  { lat, lng }: Point,
): { duplicates: NearbyPlace[]; isChecking: boolean } {
  const { client } = useRuntime();
  const { minNameLength, maxNameLength } = useConfig().place;
  const debouncedName = useDebouncedValue(name, DEBOUNCE_MS);
  const nameLength = countCharacters(debouncedName);
  const isNameValid = nameLength >= minNameLength && nameLength <= maxNameLength;
  const { data, isFetching } = useQuery({
    ...listDuplicatePlacesOptions({ client, query: { name: debouncedName, lat, lng } }),
    enabled: isNameValid,
    placeholderData: keepPreviousData,
  });
  return {
    duplicates: isNameValid && data ? data.items : [],
    isChecking: name !== debouncedName || isFetching,
  };
}
