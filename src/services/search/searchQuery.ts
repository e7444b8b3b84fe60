/** Truncates by code points, as the server counts, so that long text is searched and not refused. */
export function toSearchQuery(text: string, maxLength: number): string {
  return Array.from(text.trim().normalize('NFC')).slice(0, maxLength).join('');
}
