function normalizeWord(text: string): string {
  return text
    .trim()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase();
}

/** Ignores case and tone marks, since keyboards write the same word as "XOÁ", "XÓA" or "xoa". */
export function matchesConfirmation(typedText: string, expectedWord: string): boolean {
  return normalizeWord(typedText) === normalizeWord(expectedWord);
}
