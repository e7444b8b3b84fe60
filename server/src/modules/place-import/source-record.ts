import type { Point } from '../../utils/geo.js';

/** One feature, element or row of an import file, before validation. */
export interface SourceRecord {
  /** Where the record is in the file, such as `line 12`. */
  location: string;
  point: Point | undefined;
  /** By key in the form of `normalizeKey`. */
  tags: Map<string, string>;
}

/** Lower case without diacritics or punctuation: `Vĩ độ` gives `vido`, `name:en` gives `nameen`. */
export function normalizeKey(key: string): string {
  return key
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('đ', 'd')
    .replace(/[^a-z0-9]/g, '');
}

/** Keeps the text and numeric values of `entries` that are not blank. */
export function buildTags(entries: [string, unknown][]): Map<string, string> {
  return new Map(
    entries
      .filter(([, value]) => typeof value === 'string' || typeof value === 'number')
      .map(
        ([key, value]) => [normalizeKey(key), String(value).replace(/\s+/g, ' ').trim()] as const,
      )
      .filter(([, value]) => value !== ''),
  );
}

export function findTag(tags: Map<string, string>, keys: string[]): string | undefined {
  return keys.map((key) => tags.get(key)).find((value) => value !== undefined);
}
