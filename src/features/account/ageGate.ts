const MINIMUM_AGE_YEARS = 18;
const MAXIMUM_AGE_YEARS = 120;

/** Zero in Arabic-Indic, Persian, Devanagari and Bengali digits, which localized number pads type. */
const ZERO_CHARACTER_CODES = [0x0660, 0x06f0, 0x0966, 0x09e6];

function convertToAsciiDigit(character: string): string {
  const offsets = ZERO_CHARACTER_CODES.map((zeroCode) => character.charCodeAt(0) - zeroCode);
  return offsets.find((offset) => offset >= 0 && offset <= 9)?.toString() ?? character;
}

/** The year in `text`, or `null` when nobody alive in `currentYear` could have been born in it. */
export function parseBirthYear(text: string, currentYear: number): number | null {
  const digits = text.normalize('NFKC').replace(/\s/g, '').replace(/\D/g, convertToAsciiDigit);
  if (!/^\d{4}$/.test(digits)) return null;
  const age = currentYear - Number(digits);
  return age >= 0 && age <= MAXIMUM_AGE_YEARS ? Number(digits) : null;
}

export function isAdult(birthYear: number, currentYear: number): boolean {
  return currentYear - birthYear >= MINIMUM_AGE_YEARS;
}
