import { createHash, randomBytes, randomInt } from 'node:crypto';

// Without 0, O, 1 and I, which are misread for each other.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const CODE_LENGTH = 8;

/** A code that a person types: sign-in codes and reward codes. */
export function generateCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

/** Removes the spaces and hyphens that people type between groups, and ignores letter case. */
export function normalizeCode(typedCode: string): string {
  return typedCode.replace(/[\s-]/g, '').toUpperCase();
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
