import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createFollow, deleteFollow, listFollows, type Place } from '../../services/api/generated';
import { getPlaceName } from '../../services/places/placeName';
import { truncateCharacters } from '../../utils/text';
import { useOfferPush } from '../notifications/usePushPermission';
import { useConfig } from '../useConfig';
import { useLocale } from '../useFormatter';
import { useSignInGate } from '../useSignInGate';
import { useFollows } from './useFollows';

interface PlaceFollow {
  /** Changes at the tap, and changes back if the request fails. */
  isFollowed: boolean;
  toggleFollow: () => void;
}

/** Following a place is a Follow of the smallest radius around it. */
export function usePlaceFollow(place: Place): PlaceFollow {
  const { client } = useRuntime();
  const { minRadiusM, maxLabelLength } = useConfig().follow;
  const name = getPlaceName(place, useLocale());
  const follows = useFollows();
  const requireSignIn = useSignInGate();
  const offerPush = useOfferPush();

  // Reads the server's list first, so that a retry, or a guest who signs in, makes no duplicate.
  async function saveFollow(shouldFollow: boolean): Promise<void> {
    const { id: placeId, lat, lng } = place;
    const { items } = (await listFollows({ client })).data;
    const storedFollow = items.find((follow) => follow.placeId === placeId);
    if (storedFollow && !shouldFollow)
      await deleteFollow({ client, path: { id: storedFollow.id } });
    if (!storedFollow && shouldFollow) {
      const label = truncateCharacters(name, maxLabelLength);
      const body = { placeId, lat, lng, label, radiusM: minRadiusM, categories: [] };
      await createFollow({ client, body: { id: randomUUID(), ...body } });
    }
  }

  const mutation = useMutation({
    mutationFn: saveFollow,
    scope: { id: `follow-place-${place.id}` },
    async onSuccess(_result, shouldFollow) {
      if (shouldFollow) void offerPush(name);
      await follows.refetch();
    },
  });

  const isStored = follows.data?.some(({ placeId }) => placeId === place.id) ?? false;
  const isFollowed = mutation.isPending ? mutation.variables : isStored;
  return { isFollowed, toggleFollow: () => requireSignIn(() => mutation.mutate(!isFollowed)) };
}
