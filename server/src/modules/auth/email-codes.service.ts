import { addMinutes, subHours } from 'date-fns';
import { createUnavailableError } from '../../adapters/unavailable-error.js';
import type { Context } from '../../context.js';
import type { Executor } from '../../db/database.js';
import type { EmailCodeRow } from '../../db/schema/auth.js';
import { ApiError } from '../../http/api-error.js';
import { assertBelowHourlyLimit } from '../../utils/hourly-limit.js';
import type { Locale } from '../../utils/locales.js';
import { generateCode, hashSecret } from '../../utils/secrets.js';
import { AUTH_RULES, type CodePurpose } from './auth.rules.js';
import { buildCodeMail } from './code-mail.js';
import {
  deleteCodesUntil,
  deleteEmailCode,
  findUsableCode,
  incrementWrongAttempts,
  insertEmailCode,
  lockEmail,
  markCodesUsed,
  selectMailTimes,
} from './email-codes.repository.js';

function hashCode(email: string, code: string): string {
  return hashSecret(`${email} ${code}`);
}

/** Mails a new code. Earlier codes stay valid, because mails can arrive out of order. */
export async function sendEmailCode(
  { database, clock, mailer, settings }: Context,
  { email, locale, purpose }: { email: string; locale: Locale; purpose: CodePurpose },
): Promise<void> {
  const now = clock.now();
  const code = generateCode();
  const emailCode = await database.transaction(async (transaction) => {
    await lockEmail(transaction, email);
    const mailTimes = await selectMailTimes(transaction, email);
    assertBelowHourlyLimit(mailTimes, AUTH_RULES.maxMailsPerHour, now);
    return insertEmailCode(transaction, {
      emailHash: hashSecret(email),
      codeHash: hashCode(email, code),
      purpose,
      locale,
      createdAt: now,
      expiresAt: addMinutes(now, AUTH_RULES.codeLifetimeMinutes),
    });
  });
  try {
    await mailer.send(buildCodeMail(settings, { email, locale, purpose, code }));
  } catch (error) {
    // Retries during an outage must not use up the address's hourly limit.
    await deleteEmailCode(database, emailCode.id);
    throw createUnavailableError('smtp', error);
  }
}

/**
 * Spends the address's codes and runs `action` in the same transaction, so that a code works
 * once, and stays valid when `action` throws.
 */
export async function redeemEmailCode<Result>(
  { database, clock }: Context,
  { email, code, purpose }: { email: string; code: string; purpose: CodePurpose },
  action: (transaction: Executor, emailCode: EmailCodeRow) => Promise<Result>,
): Promise<Result> {
  const scope = { email, purpose, now: clock.now() };
  const redemption = await database.transaction(async (transaction) => {
    await lockEmail(transaction, email);
    const emailCode = await findUsableCode(transaction, scope, hashCode(email, code));
    if (!emailCode) {
      // Throwing here would roll the count back.
      await incrementWrongAttempts(transaction, scope);
      return undefined;
    }
    await markCodesUsed(transaction, scope);
    return { result: await action(transaction, emailCode) };
  });
  if (!redemption) {
    throw new ApiError('code_invalid', 'code is wrong, expired or used', { fields: ['code'] });
  }
  return redemption.result;
}

export function purgeEmailCodes({ database, clock }: Context): Promise<void> {
  return deleteCodesUntil(database, subHours(clock.now(), 1));
}
