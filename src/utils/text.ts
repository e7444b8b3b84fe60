/** Counts as the server does: code points after trimming and NFC normalization. */
export function countCharacters(text: string): number {
  return Array.from(text.trim().normalize('NFC')).length;
}

/** Trims `text` and keeps its first `maxLength` characters, as `countCharacters` counts them. */
export function truncateCharacters(text: string, maxLength: number): string {
  return Array.from(text.trim().normalize('NFC')).slice(0, maxLength).join('');
}

/** Joins the parts of a secondary line, such as "Flooding · 180 m", skipping absent ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  // The no-break space keeps a wrapped line from starting with the dot.
  return parts.filter(Boolean).join('\u00a0· ');
}
