import { z } from 'zod';
import { devicePositionSchema } from '../../http/schemas.js';
import { floodDepthSchema } from '../pins/pins.schemas.js';

export const goneVoteCreationSchema = z.object({ devicePosition: devicePositionSchema });

export const confirmationCreationSchema = z.object({
  devicePosition: devicePositionSchema,
  floodDepth: floodDepthSchema.optional(),
});

export type ConfirmationCreation = z.output<typeof confirmationCreationSchema>;
