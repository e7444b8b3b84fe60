import { z } from 'zod';
import { devicePositionSchema, idSchema } from '../../http/schemas.js';
import { answerHashSchema, optionIndexSchema } from '../checkpoints/checkpoints.schemas.js';
import { REWARD_OUTCOMES } from '../rewards/rewards.rules.js';
import { walletItemSchema } from '../wallet/wallet.schemas.js';

const answerSchema = z
  .union([
    z.object({ optionIndex: optionIndexSchema }),
    z.object({ answerHash: answerHashSchema }),
    z.object({ photoId: idSchema }),
  ])
  .meta({ id: 'Answer' });

export const unlockInputSchema = z.object({
  devicePosition: devicePositionSchema,
  answer: answerSchema,
});

export const unlockResultSchema = z
  .object({
    checkpointId: z.uuid(),
    xpEarned: z.int(),
    rewardOutcome: z.enum(REWARD_OUTCOMES).meta({ id: 'RewardOutcome' }),
    reward: z.union([walletItemSchema, z.null()]),
    badge: z.union([walletItemSchema, z.null()]),
    isWorldCompleted: z.boolean().meta({ description: 'Whether this unlock completed the World.' }),
  })
  .meta({ id: 'UnlockResult' });

export type UnlockInput = z.output<typeof unlockInputSchema>;
export type UnlockResult = z.output<typeof unlockResultSchema>;
