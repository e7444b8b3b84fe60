import type { Locale, PlaceSummary } from '../api/generated';

export function getPlaceName(place: Pick<PlaceSummary, 'name' | 'nameVi'>, locale: Locale): string {
  return locale === 'vi' ? (place.nameVi ?? place.name) : place.name;
}

/** The name in the other language, or null when the place has only one. */
export function getAlternativeName(
  place: Pick<PlaceSummary, 'name' | 'nameVi'>,
  locale: Locale,
): string | null {
  const alternativeName = getPlaceName(place, locale === 'vi' ? 'en' : 'vi');
  return alternativeName === getPlaceName(place, locale) ? null : alternativeName;
}
