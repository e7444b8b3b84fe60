import { z } from 'zod';
import { formatTileKey } from '../tiles/tile-grid.rules.js';
import { TILE_RULES } from '../tiles/tiles.rules.js';
import { tileAddressSchema } from '../tiles/tiles.schemas.js';

const tileKeySchema = z
  .string()
  .regex(/^\d+\/\d+\/\d+$/, 'expected z/x/y')
  .transform((tileKey): unknown => {
    const [zoom, x, y] = tileKey.split('/');
    return { z: zoom, x, y };
  })
  .pipe(tileAddressSchema)
  .transform(formatTileKey);

export const eventQuerySchema = z.object({
  tiles: z
    .string()
    .default('')
    .transform((text) => (text === '' ? [] : text.split(',')))
    .pipe(z.array(tileKeySchema).max(TILE_RULES.maxSubscribedTiles))
    .meta({ description: 'Comma-separated `z/x/y` addresses.' }),
});

export const serverEventSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('ready') }).meta({
      id: 'ReadyEvent',
      description: 'The first event. Earlier changes are not replayed: revalidate the tiles.',
    }),
    z.object({ type: z.literal('tile'), tile: z.string() }).meta({
      id: 'TileEvent',
      description: 'The tile `z/x/y` changed, and a refetch returns its new body.',
    }),
    z.object({ type: z.literal('reset') }).meta({
      id: 'ResetEvent',
      description: 'Events may have been lost: refetch the tiles and the notifications.',
    }),
    z
      .object({
        type: z.literal('notification'),
        notificationId: z.uuid(),
        pinId: z.uuid(),
        title: z.string(),
        body: z.string(),
      })
      .meta({ id: 'NotificationEvent', description: 'A notification for the signed-in user.' }),
  ])
  .meta({ id: 'ServerEvent' });

export type ServerEvent = z.output<typeof serverEventSchema>;
