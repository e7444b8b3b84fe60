import { z } from 'zod';
import { createTextSchema } from '../../http/schemas.js';
import { WORLD_RULES } from '../worlds/worlds.rules.js';

export const rewardInputSchema = z
  .object({
    shopName: createTextSchema(1, WORLD_RULES.maxShopNameLength),
    offer: createTextSchema(1, WORLD_RULES.maxOfferLength),
    quantity: z.int().min(1).max(WORLD_RULES.maxRewardQuantity),
    validUntil: z.iso
      .date()
      .refine((date) => date.startsWith('20'), 'year must be from 2000 to 2099'),
  })
  .meta({ id: 'RewardInput' });

export const rewardSchema = z
  .object({
    id: z.uuid(),
    shopName: z.string(),
    offer: z.string(),
    quantity: z.int(),
    remaining: z.int(),
    redeemedCount: z.int(),
    validUntil: z.iso.date(),
    isPaused: z.boolean(),
    hasShopLink: z.boolean(),
  })
  .meta({ id: 'Reward' });

export type RewardInput = z.output<typeof rewardInputSchema>;
