import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import type { Locale } from '../../utils/locales.js';
import { assertTextAllowed } from '../moderation/word-filter.rules.js';
import { createSession } from '../sessions/sessions.service.js';
import { toUser } from '../users/users.mappers.js';
import { findUserByEmail, insertUser } from '../users/users.repository.js';
import type { EmailSignIn, Session, SignUp } from './auth.schemas.js';
import { redeemEmailCode } from './email-codes.service.js';

/** Signing in never creates an account by itself: an unknown user must send a valid `signUp`. */
export function assertSignUp(
  { settings }: Context,
  signUp: SignUp | undefined,
): asserts signUp is SignUp {
  if (!signUp) throw new ApiError('account_not_found', 'No account exists and signUp is absent');
  assertTextAllowed(settings.BLOCKED_WORDS, { 'signUp.displayName': signUp.displayName });
}

/** `email` must be verified, and `transaction` must hold its `lockEmail`. */
export async function findOrSignUpUser(
  context: Context,
  transaction: Executor,
  { email, signUp, defaultLocale }: { email: string; signUp?: SignUp; defaultLocale: Locale },
): Promise<UserRow> {
  const user = await findUserByEmail(transaction, email);
  if (user) return user;
  assertSignUp(context, signUp);
  return insertUser(transaction, {
    email,
    displayName: signUp.displayName,
    locale: signUp.locale ?? defaultLocale,
    createdAt: context.clock.now(),
  });
}

export async function startSession(
  { clock, settings }: Context,
  transaction: Executor,
  user: UserRow,
): Promise<Session> {
  const token = await createSession(transaction, user.id, clock.now());
  return { token, user: toUser(settings, user) };
}

export function signInWithEmail(
  context: Context,
  { email, code, signUp }: EmailSignIn,
): Promise<Session> {
  const credential = { email, code, purpose: 'sign_in' } as const;
  return redeemEmailCode(context, credential, async (transaction, { locale }) => {
    const user = await findOrSignUpUser(context, transaction, {
      email,
      signUp,
      defaultLocale: locale,
    });
    return startSession(context, transaction, user);
  });
}
