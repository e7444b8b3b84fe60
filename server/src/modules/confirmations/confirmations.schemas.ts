import { z } from 'zod';
import { devicePositionSchema } from '../../http/schemas.js';
import { floodDepthSchema } from '../pins/pins.schemas.js';

export const goneVoteCreationSchema = z.object({ devicePosition: devicePositionSchema });

export const confirmationCreationSchema = z.object({
  devicePosition: devicePositionSchema,
  floodDepth: floodDepthSchema.optional(),
});

export const floodDepthUpdateSchema = z.object({ floodDepth: floodDepthSchema });

export type FloodDepthUpdate = z.output<typeof floodDepthUpdateSchema>;
export type ConfirmationCreation = z.output<typeof confirmationCreationSchema>;
