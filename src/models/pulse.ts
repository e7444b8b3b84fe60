import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { PulseItem } from '../services/api/generated';

const PERIODS = [
  { name: 'justNow', minAgeMs: -Infinity, maxAgeMs: minutesToMilliseconds(5) },
  { name: 'lastHour', minAgeMs: minutesToMilliseconds(5), maxAgeMs: hoursToMilliseconds(1) },
  { name: 'earlier', minAgeMs: hoursToMilliseconds(1), maxAgeMs: Infinity },
] as const;

interface PulseGroup {
  period: (typeof PERIODS)[number]['name'];
  /** The newest item of each pin and kind, with the number of items that it stands for. */
  rows: (PulseItem & { itemCount: number })[];
}

function mergeRepeatedItems(items: PulseItem[]): PulseGroup['rows'] {
  const rows = new Map<string, PulseGroup['rows'][number]>();
  for (const item of items) {
    const key = `${item.kind}/${item.pin.id}`;
    const row = rows.get(key) ?? { ...item, itemCount: 0 };
    rows.set(key, { ...row, itemCount: row.itemCount + 1 });
  }
  return [...rows.values()];
}

/** Splits `items`, newest first, by age. The confirmations of one pin share one row. */
export function groupPulseItems(items: PulseItem[], now: number): PulseGroup[] {
  const rows = mergeRepeatedItems(items);
  return PERIODS.map(({ name, minAgeMs, maxAgeMs }) => ({
    period: name,
    rows: rows.filter(({ createdAt }) => {
      const ageMs = now - Date.parse(createdAt);
      return ageMs >= minAgeMs && ageMs < maxAgeMs;
    }),
  })).filter((group) => group.rows.length > 0);
}
