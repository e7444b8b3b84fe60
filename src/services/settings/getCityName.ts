import type { City, Locale } from '../api/generated';

export function getCityName(city: City, locale: Locale): string {
  return locale === 'vi' ? city.nameVi : city.name;
}
