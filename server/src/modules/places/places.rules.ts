import { subHours } from 'date-fns';

/** In order of prominence, which ranks the markers of places with equal activity. */
export const PLACE_TYPES = ['temple', 'market', 'park', 'other', 'cafe'] as const;
export const PLACE_SOURCES = ['import', 'user'] as const;

export type PlaceType = (typeof PLACE_TYPES)[number];

export const PLACE_RULES = {
  pinRadiusM: 150,
  maxMemoryLength: 500,
  minNameLength: 2,
  maxNameLength: 120,
  addRadiusM: 2000,
  /** Two places of the same name within this distance are one place. */
  duplicateRadiusM: 50,
  maxMarkerCount: 80,
  maxPlacesPerDay: 20,
  maxMemoriesPerHour: 20,
  surpriseRadiusM: 3000,
  maxSurpriseExcludeCount: 100,
  maxSearchQueryLength: 100,
};

const ACTIVITY_WINDOW_HOURS = 7 * 24;

export function calculateActivityStart(now: Date): Date {
  return subHours(now, ACTIVITY_WINDOW_HOURS);
}
