import { ApiError } from '../../http/api-error.js';

/** Lower-case words with their diacritics, each between spaces, so that only whole words match. */
function toSpacedWords(text: string): string {
  const words =
    text
      .normalize('NFC')
      .toLowerCase()
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return ` ${words.join(' ')} `;
}

/** Refuses the request when a value of `textByField` holds one of the operator's `blockedWords`. */
export function assertTextAllowed(
  blockedWords: string[],
  textByField: Record<string, string | null | undefined>,
): void {
  const phrases = blockedWords.map(toSpacedWords).filter((phrase) => phrase.trim() !== '');
  const fields = Object.keys(textByField).filter((field) => {
    const words = toSpacedWords(textByField[field] ?? '');
    return phrases.some((phrase) => words.includes(phrase));
  });
  if (fields.length > 0) {
    throw new ApiError('text_not_allowed', `fields=${fields.join(',')} contain a blocked word`, {
      fields,
    });
  }
}
