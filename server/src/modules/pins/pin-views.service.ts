import type { Context } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { assertFound } from '../../http/api-error.js';
import { buildPage, type Page, type PageRequest } from '../../utils/pagination.js';
import {
  findPinView,
  selectLivePinViews,
  type PinFilter,
  type PinView,
} from './pin-views.repository.js';
import { toPin } from './pins.mappers.js';
import type { Pin } from './pins.schemas.js';

function canViewPin(pin: PinView, viewer: UserRow | null): boolean {
  if (pin.status === 'hidden') return viewer?.id === pin.authorId || viewer?.role === 'moderator';
  return pin.status !== 'deleted';
}

export async function getPin(
  context: Context,
  viewer: UserRow | null,
  pinId: string,
): Promise<Pin> {
  const storedPin = await findPinView(context.database, pinId, viewer?.id);
  const pin = storedPin && canViewPin(storedPin, viewer) ? storedPin : undefined;
  assertFound(pin, `pinId=${pinId}`);
  return toPin(context, pin, viewer?.id);
}

/** Lists live pins, newest first, without those of authors whom `viewer` has blocked. */
export async function listLivePins(
  context: Context,
  viewer: UserRow | null,
  query: PinFilter & PageRequest,
): Promise<Page<Pin>> {
  const viewerId = viewer?.id;
  const rows = await selectLivePinViews(context.database, {
    ...query,
    viewerId,
    now: context.clock.now(),
  });
  return buildPage(
    rows.map((row) => toPin(context, row, viewerId)),
    query.limit,
  );
}
