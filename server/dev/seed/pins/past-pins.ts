import { addMinutes } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import { partition, range } from 'es-toolkit';
import { calculateExpiresAt, FLOOD_DEPTHS } from '../../../src/modules/pins/pins.rules.js';
import { createSeedId } from '../seed-id.js';
import type { SeedUsers } from '../users.seed.js';
import { getLocation, LOCATIONS, PAST_PIN_TEMPLATES, type Location } from './sample-data.js';
import { calculateCityTime, pickItem, type PinFields } from './seed-pin.js';

const DAY_COUNT = 30;
const PINS_PER_DAY = 20;
// An hour's share of the pins is the number of times that it is listed.
const POSTING_HOURS = [
  6, 7, 7, 8, 8, 10, 11, 12, 14, 15, 16, 17, 17, 17, 18, 18, 18, 19, 19, 20, 21, 22,
];
const FLOOD_HOURS = [17, 18];
const CONFIRM_COUNTS = [0, 1, 1, 2, 3, 4, 6, 9];

/** Each spot floods once every `intervalDays`. */
const FLOOD_SPOTS = [
  { location: getLocation('le-loi'), intervalDays: 5 },
  { location: getLocation('calmette'), intervalDays: 4 },
  { location: getLocation('nguyen-huu-canh'), intervalDays: 3 },
  { location: getLocation('tran-khac-chan'), intervalDays: 6 },
  { location: getLocation('tran-hung-dao'), intervalDays: 7 },
];

const [FLOOD_TEMPLATES, OTHER_TEMPLATES] = partition(
  PAST_PIN_TEMPLATES,
  ({ category }) => category === 'flooding',
);

interface Slot {
  /** Unique to the calendar day, so that a later start adds only the days that are missing. */
  key: string;
  location: Location;
  templates: typeof PAST_PIN_TEMPLATES;
  hours: number[];
}

function listSlots(dayNumber: number): Slot[] {
  const floodSlots = FLOOD_SPOTS.filter(({ intervalDays }) => dayNumber % intervalDays === 0).map(
    ({ location }) => ({
      key: `${dayNumber}:${location.key}`,
      location,
      templates: FLOOD_TEMPLATES,
      hours: FLOOD_HOURS,
    }),
  );
  const otherSlots = range(PINS_PER_DAY).map((index) => ({
    key: `${dayNumber}:${index}`,
    location: pickItem(LOCATIONS, `${dayNumber}:${index}:location`),
    templates: OTHER_TEMPLATES,
    hours: POSTING_HOURS,
  }));
  return [...floodSlots, ...otherSlots];
}

function buildPastPin(
  { key, location, templates, hours }: Slot,
  dayStart: Date,
  users: SeedUsers,
): PinFields {
  const { category, title, body } = pickItem(templates, `${key}:template`);
  const minuteOfDay = pickItem(hours, `${key}:hour`) * 60 + pickItem(range(60), `${key}:minute`);
  return {
    id: createSeedId(`past-pin:${key}`),
    authorId: pickItem([users.commuter, ...users.neighbors], `${key}:author`).id,
    category,
    title: title.replace('{location}', location.name),
    body,
    lat: location.lat,
    lng: location.lng,
    floodDepth: category === 'flooding' ? pickItem(FLOOD_DEPTHS, `${key}:depth`) : null,
    confirmCount: pickItem(CONFIRM_COUNTS, `${key}:confirmations`),
    createdAt: addMinutes(dayStart, minuteOfDay),
    eventAt: null,
  };
}

/** Builds the pins of the last 30 days that have expired by `now`. */
export function buildPastPins(users: SeedUsers, now: Date): PinFields[] {
  return range(DAY_COUNT + 1)
    .flatMap((ageDays) => {
      const dayStart = calculateCityTime(now, -ageDays, 0);
      const dayNumber = Math.floor(dayStart.getTime() / millisecondsInDay);
      return listSlots(dayNumber).map((slot) => buildPastPin(slot, dayStart, users));
    })
    .filter((pin) => calculateExpiresAt(pin) <= now);
}
