import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import { enqueueJob } from '../../jobs/job.js';
import { findUserByEmail } from '../users/users.repository.js';
import {
  findEmailByAppleSubject,
  selectAppleRefreshTokens,
  upsertAppleIdentity,
} from './apple.repository.js';
import { emailSchema, type AppleSignIn, type Session } from './auth.schemas.js';
import { assertSignUp, findOrSignUpUser, startSession } from './auth.service.js';
import { lockEmail } from './email-codes.repository.js';

export const REVOKE_APPLE_TOKEN_JOB = 'revoke_apple_token';

// Apple sends `email_verified` as a boolean or as a string.
const verifiedEmailSchema = z.object({
  email: emailSchema,
  email_verified: z.literal([true, 'true']),
});

async function verifyIdentity(
  { appleClient, clock }: Context,
  { identityToken, nonce }: AppleSignIn,
): Promise<{ subject: string; verifiedEmail: string | undefined }> {
  const claims = await appleClient.verifyIdentityToken(identityToken, clock.now());
  if (!claims.sub || claims.nonce !== nonce) {
    throw new ApiError('apple_token_invalid', 'identityToken has no sub or a different nonce');
  }
  return { subject: claims.sub, verifiedEmail: verifiedEmailSchema.safeParse(claims).data?.email };
}

export async function signInWithApple(context: Context, request: AppleSignIn): Promise<Session> {
  const { database, appleClient, clock } = context;
  const { signUp } = request;
  const { subject, verifiedEmail } = await verifyIdentity(context, request);
  const email = (await findEmailByAppleSubject(database, subject)) ?? verifiedEmail;

  // Checked before the exchange, so that the app can repeat the request with `signUp`.
  if (!email || !(await findUserByEmail(database, email))) assertSignUp(context, signUp);
  if (!email) throw new ApiError('apple_token_invalid', 'identityToken has no verified email');

  const grant = await appleClient.exchangeCode(request.authorizationCode, clock.now());
  if (grant && grant.subject !== subject) {
    throw new ApiError('apple_token_invalid', 'authorizationCode belongs to a different sub');
  }

  return database.transaction(async (transaction) => {
    await lockEmail(transaction, email);
    const user = await findOrSignUpUser(context, transaction, {
      email,
      signUp,
      defaultLocale: 'en',
    });
    await upsertAppleIdentity(transaction, {
      subject,
      userId: user.id,
      refreshToken: grant?.refreshToken ?? null,
      createdAt: clock.now(),
    });
    return startSession(context, transaction, user);
  });
}

/** Revocation runs as a job with retries, so that an outage at Apple does not block deletion. */
export async function enqueueAppleRevocation(transaction: Executor, userId: string): Promise<void> {
  for (const refreshToken of await selectAppleRefreshTokens(transaction, userId)) {
    await enqueueJob(transaction, REVOKE_APPLE_TOKEN_JOB, { refreshToken });
  }
}
