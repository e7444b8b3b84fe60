import { orderBy, range, sumBy } from 'es-toolkit';

export const FLOOD_HISTORY_RULES = {
  periodDays: 30,
  minFloodedDayCount: 3,
  windowHours: 2,
  defaultRadiusM: 150,
  maxRadiusM: 5000,
};

const HOURS_PER_DAY = 24;

/** The flooding pins that were posted in one hour of one day, in the city's time zone. */
export interface FloodedHour {
  date: string;
  hour: number;
  pinCount: number;
}

interface FloodHistory {
  periodDays: number;
  floodedDayCount: number;
  peakWindow: { startHour: number; endHour: number };
}

function countDays(floodedHours: FloodedHour[]): number {
  return new Set(floodedHours.map(({ date }) => date)).size;
}

/**
 * The peak window is the one with reports on the most days, so that one storm with many pins does
 * not outweigh a daily tide. Ties go to the window with more pins, then to one that starts in an
 * hour with reports, then to the earliest. A window may span midnight.
 */
function findPeakStartHour(floodedHours: FloodedHour[]): number {
  const windows = range(HOURS_PER_DAY).map((startHour) => {
    const hours = floodedHours.filter(
      ({ hour }) =>
        (hour - startHour + HOURS_PER_DAY) % HOURS_PER_DAY < FLOOD_HISTORY_RULES.windowHours,
    );
    return {
      startHour,
      dayCount: countDays(hours),
      pinCount: sumBy(hours, ({ pinCount }) => pinCount),
      firstHourDayCount: countDays(hours.filter(({ hour }) => hour === startHour)),
    };
  });
  const [peakWindow] = orderBy(windows, ['dayCount', 'pinCount', 'firstHourDayCount'], ['desc']);
  return peakWindow?.startHour ?? 0;
}

/** Returns null below `minFloodedDayCount`, where the reports show no pattern. */
export function summarizeFloodHistory(floodedHours: FloodedHour[]): FloodHistory | null {
  const { periodDays, minFloodedDayCount, windowHours } = FLOOD_HISTORY_RULES;
  const floodedDayCount = countDays(floodedHours);
  if (floodedDayCount < minFloodedDayCount) return null;
  const startHour = findPeakStartHour(floodedHours);
  const endHour = (startHour + windowHours) % HOURS_PER_DAY;
  return { periodDays, floodedDayCount, peakWindow: { startHour, endHour } };
}
