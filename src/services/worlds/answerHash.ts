import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Lower-case letters and digits without diacritics. Empty when `text` has neither. */
export function normalizeAnswer(text: string): string {
  return (
    text
      .normalize('NFD')
      .toLowerCase()
      // NFD does not decompose đ, and some keyboards type U+00D0 (eth) for its capital.
      .replace(/[đð]/g, 'd')
      // NFD made each diacritic a separate mark, so this drops those too.
      .replace(/[^\p{L}\p{N}]/gu, '')
  );
}

/** Stored hashes depend on `normalizeAnswer`: changing it breaks every published text puzzle. */
export function hashAnswer(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(normalizeAnswer(text))));
}
