import { getCountryName } from '@/data/countries';
import type { CountryCount, HeartMap, MapCountEvent } from '@/services/api';
import { formatCount } from '@/utils/text';

export function applyCountEvent(heartMap: HeartMap, event: MapCountEvent): HeartMap {
  const { country, count, total } = event;
  const otherCountries = heartMap.countries.filter((item) => item.country !== country);
  const countries = count > 0 ? [...otherCountries, { country, count }] : otherCountries;
  return { ...heartMap, countries, total };
}

/** Highest count first, then by name. */
export function sortCountries(countries: CountryCount[]): CountryCount[] {
  return [...countries].sort(
    (first, second) =>
      second.count - first.count ||
      (getCountryName(first.country) < getCountryName(second.country) ? -1 : 1),
  );
}

export function describeHearts({ countries, ownCountry }: HeartMap, country: string): string {
  const count = countries.find((item) => item.country === country)?.count ?? 0;
  if (country !== ownCountry) return formatCount(count, 'heart');
  return count > 1 ? `You and ${formatCount(count - 1, 'other')}` : 'Your heart';
}
