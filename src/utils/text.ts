/** Counts as the server does: code points after trimming and NFC normalization. */
export function countCharacters(text: string): number {
  return Array.from(text.trim().normalize('NFC')).length;
}

/** Joins the parts of a secondary line, such as "Flooding · 180 m", skipping absent ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
