import { z } from 'zod';
import { localeSchema } from '../../http/schemas.js';
import { normalizeCode } from '../../utils/secrets.js';
import { displayNameSchema, userSchema } from '../users/users.schemas.js';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const codeSchema = z.string().min(1).max(64).overwrite(normalizeCode);

const signUpSchema = z
  .object({ displayName: displayNameSchema, locale: localeSchema.optional() })
  .meta({ id: 'SignUp', description: 'Creates the account if none exists, accepting the terms.' });

export const codeRequestSchema = z.object({
  email: emailSchema,
  locale: localeSchema.default('en'),
});

export const emailSignInSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  signUp: signUpSchema.optional(),
});

export const appleSignInSchema = z.object({
  identityToken: z.string().min(1).max(4096),
  nonce: z.string().min(1).max(256).meta({ description: 'The value that was passed to Apple.' }),
  authorizationCode: z.string().min(1).max(512),
  signUp: signUpSchema.optional(),
});

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type SignUp = z.output<typeof signUpSchema>;
export type EmailSignIn = z.output<typeof emailSignInSchema>;
export type AppleSignIn = z.output<typeof appleSignInSchema>;
export type Session = z.output<typeof sessionSchema>;
