import { z } from 'zod';
import { pageQuerySchema } from '../../http/schemas.js';
import { WALLET_ITEM_KINDS, WALLET_ITEM_STATES } from './wallet.rules.js';

const walletItemKindSchema = z.enum(WALLET_ITEM_KINDS).meta({ id: 'WalletItemKind' });

export const walletQuerySchema = pageQuerySchema.extend({ kind: walletItemKindSchema.optional() });

export const walletItemSchema = z
  .object({
    id: z.uuid(),
    kind: walletItemKindSchema,
    refId: z.uuid().meta({ description: "The id of a badge's World, or of the reward." }),
    state: z.enum(WALLET_ITEM_STATES).meta({ id: 'WalletItemState' }),
    worldId: z.uuid().nullable().meta({ description: 'Null after the World is deleted.' }),
    worldTitle: z.string(),
    earnedAt: z.date(),
    code: z.string().nullable(),
    shopName: z.string().nullable(),
    offer: z.string().nullable(),
    offeredByName: z.string().nullable().meta({ description: 'Null for a former explorer.' }),
    validUntil: z.iso.date().nullable(),
    expiresAt: z.date().nullable(),
    redeemedAt: z.date().nullable(),
  })
  .meta({ id: 'WalletItem', description: 'From `code` on, the fields are null for a badge.' });

export type WalletQuery = z.output<typeof walletQuerySchema>;
export type WalletItem = z.output<typeof walletItemSchema>;
