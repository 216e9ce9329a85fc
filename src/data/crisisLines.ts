import crisisLinesByCountry from './crisisLinesByCountry.json';

/** Lists support lines in more countries than the bundled data does. */
export const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';

export interface TextLine {
  number: string;
  /** The first message must consist of this word. */
  keyword?: string;
}

/** An absent field is unknown. */
export interface SupportLine {
  name: string;
  phone: string;
  textLine?: TextLine;
  hours?: string;
  url?: string;
  note?: string;
}

export interface EmergencyNumber {
  number: string;
  /** Set where a country has several numbers, such as `police`. */
  service?: string;
}

export interface CountryLines {
  crisisLines: SupportLine[];
  abuseLines: SupportLine[];
  emergencyNumbers: EmergencyNumber[];
}

/**
 * By ISO 3166-1 alpha-2 code. Each number agreed in at least two of Find A Helpline, Wikipedia,
 * government travel advice and libphonenumber in 2026. None was verified by a call.
 */
export const LINES_BY_COUNTRY: Record<string, CountryLines> = crisisLinesByCountry;

const NO_LINES: CountryLines = { crisisLines: [], abuseLines: [], emergencyNumbers: [] };

export function getCountryLines(countryCode: string | null): CountryLines {
  return LINES_BY_COUNTRY[countryCode ?? ''] ?? NO_LINES;
}
