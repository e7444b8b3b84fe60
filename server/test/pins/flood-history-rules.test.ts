import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { summarizeFloodHistory } from '../../src/modules/hazards/flood-history.rules.js';

/** One report a day, at each of `hours` in turn. */
function buildDailyReports(hours) {
  return hours.map((hour, dayIndex) => ({ date: `day-${dayIndex}`, hour, pinCount: 1 }));
}

describe('summarizeFloodHistory', () => {
  it('returns null for two flooded days', () => {
    expect(summarizeFloodHistory(buildDailyReports([17, 18]))).toBeNull();
  });

  it.each([
    ['covers the most days', [6, 17, 18, 18], { startHour: 17, endHour: 19 }],
    ['starts in the hour of the reports', [17, 17, 17], { startHour: 17, endHour: 19 }],
    ['spans midnight', [23, 0, 23], { startHour: 23, endHour: 1 }],
  ])('finds a window that %s', (_description, hours, expectedWindow) => {
    expect(summarizeFloodHistory(buildDailyReports(hours)).peakWindow).toEqual(expectedWindow);
  });

  it('prefers recurring reports to one day with many pins', () => {
    const reports = [...buildDailyReports([17, 17]), { date: 'day-9', hour: 6, pinCount: 40 }];

    expect(summarizeFloodHistory(reports).peakWindow.startHour).toBe(17);
  });

  it('does not depend on the order of the reports', () => {
    const property = fc.property(fc.array(fc.nat(23), { maxLength: 30 }), (hours) => {
      const reports = buildDailyReports(hours);
      expect(summarizeFloodHistory(reports.toReversed())).toEqual(summarizeFloodHistory(reports));
    });

    fc.assert(property, { seed: 20270108 });
  });
});
