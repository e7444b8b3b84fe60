import { z } from 'zod';
import { pinSchema } from '../pins/pins.schemas.js';

export const pulseItemSchema = z
  .object({
    id: z.uuid().meta({ description: 'The id of the pin or of the confirmation.' }),
    kind: z.enum(['pin', 'confirmation']),
    pin: pinSchema,
    createdAt: z.date(),
  })
  .meta({ id: 'PulseItem' });

export type PulseItem = z.output<typeof pulseItemSchema>;
