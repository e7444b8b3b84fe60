import { z } from 'zod';
import { PHOTO_SIZES } from './photos.rules.js';

export const binarySchema = z.string().meta({ format: 'binary' });

export const photoQuerySchema = z.object({ size: z.enum(PHOTO_SIZES).default('full') });

export const photoSchema = z.object({ id: z.uuid(), url: z.string() }).meta({ id: 'Photo' });
