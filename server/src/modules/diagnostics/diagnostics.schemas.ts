import { z } from 'zod';

const MAX_FRAME_COUNT = 30;

// Identifiers and numbers only. An error message could quote a position or a user's text.
const identifierSchema = z.string().regex(/^[A-Za-z_$<][\w$.<>]{0,79}$/);
const versionSchema = z.string().regex(/^[\w.+-]{1,32}$/);
const offsetSchema = z.int32().nonnegative();

const frameSchema = z.object({
  functionName: identifierSchema.optional(),
  line: offsetSchema,
  column: offsetSchema,
});

export const diagnosticSchema = z
  .object({
    errorName: identifierSchema,
    screenName: identifierSchema.optional(),
    frames: z.array(frameSchema).max(MAX_FRAME_COUNT).optional(),
    appVersion: versionSchema,
    platform: identifierSchema,
    osVersion: versionSchema.optional(),
  })
  .meta({ id: 'Diagnostic' });

export type Diagnostic = z.output<typeof diagnosticSchema>;
