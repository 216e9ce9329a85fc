import { normalizeForSearch } from '@/utils/text';

import countryNames from './countryNames.json';

/** English names from the Unicode CLDR by ISO 3166-1 alpha-2 code, in alphabetical order. */
const NAMES_BY_CODE: Record<string, string> = countryNames;

const ALIASES_BY_CODE: Record<string, string[]> = {
  AE: ['UAE'],
  CD: ['DRC', 'Democratic Republic of the Congo'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['Holland'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America', 'America'],
};

export function isCountryCode(code: string | null): code is string {
  return code !== null && code in NAMES_BY_CODE;
}

export function getCountryName(countryCode: string): string {
  return NAMES_BY_CODE[countryCode] ?? countryCode;
}

/** The codes of the countries whose name or alias contains `query`, prefix matches first. */
export function searchCountries(query: string): string[] {
  const normalizedQuery = normalizeForSearch(query);
  const findCodes = (isMatch: (name: string) => boolean): string[] =>
    Object.keys(NAMES_BY_CODE).filter((code) =>
      [getCountryName(code), ...(ALIASES_BY_CODE[code] ?? [])]
        .map(normalizeForSearch)
        .some(isMatch),
    );
  return [
    ...new Set([
      ...findCodes((name) => name.startsWith(normalizedQuery)),
      ...findCodes((name) => name.includes(normalizedQuery)),
    ]),
  ];
}
