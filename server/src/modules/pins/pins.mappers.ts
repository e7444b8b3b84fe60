import geohash from 'ngeohash';
import type { Context } from '../../context.js';
import { buildPhotoUrls } from '../photos/photos.mappers.js';
import { toAuthor } from '../users/users.mappers.js';
import type { PinView } from './pin-views.repository.js';
import { isProbablyCleared } from './pins.rules.js';
import type { Pin } from './pins.schemas.js';

export function toPin(
  { settings, clock }: Context,
  pin: PinView,
  viewerId: string | undefined,
): Pin {
  const isExpired = pin.expiresAt <= clock.now();
  const author = toAuthor(settings, pin.author);
  // An expired pin keeps the level alone, so that past pins do not trace a person's movements.
  const publicAuthor =
    author && isExpired
      ? { id: null, displayName: null, avatarUrl: null, level: author.level }
      : author;
  return {
    ...pin,
    ...buildPhotoUrls(settings, pin.photoId),
    author: publicAuthor,
    authorId: publicAuthor?.id ?? null,
    geohash: geohash.encode(pin.lat, pin.lng),
    status: pin.status === 'active' && isExpired ? 'expired' : pin.status,
    isProbablyCleared: isProbablyCleared(pin),
    shareUrl: `${settings.PUBLIC_URL}/p/${pin.id}`,
    isMine: pin.authorId === viewerId,
  };
}
