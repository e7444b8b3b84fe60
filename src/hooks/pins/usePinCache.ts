import { useRuntime } from '../../contexts/RuntimeContext';
import type { Pin } from '../../services/api/generated';
import { getPinQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { useInvalidate } from '../useInvalidate';

interface PinCache {
  /** Shows the server's copy of a changed pin, and refetches the lists that hold it. */
  storePin: (pin: Pin) => void;
  /** Refetches every query that shows pins, and the user's XP. */
  invalidatePins: () => void;
}

export function usePinCache(): PinCache {
  const { client, queryClient } = useRuntime();
  const invalidate = useInvalidate();

  function invalidatePins(): void {
    invalidate(
      'getMe',
      'getPin',
      'getTile',
      'listCommunityPins',
      'listDuplicatePins',
      'listFollowPins',
      'listHazards',
      'listMyPins',
      'listPins',
      'listPlacePins',
      'listPulse',
      'searchMap',
    );
  }

  function storePin(pin: Pin): void {
    queryClient.setQueryData(getPinQueryKey({ client, path: { id: pin.id } }), pin);
    invalidatePins();
  }

  return { storePin, invalidatePins };
}
