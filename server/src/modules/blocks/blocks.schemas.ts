import { z } from 'zod';

export const blockSchema = z
  .object({
    userId: z.uuid().meta({ description: 'The blocked user.' }),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'Block' });

export type Block = z.output<typeof blockSchema>;
