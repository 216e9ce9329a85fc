const MINIMUM_AGE_YEARS = 18;
const MAXIMUM_AGE_YEARS = 120;

/** The year in `text`, or `null` when nobody alive in `currentYear` could have been born in it. */
export function parseBirthYear(text: string, currentYear: number): number | null {
  const digits = text.normalize('NFKC').replace(/\s/g, '');
  if (!/^\d{4}$/.test(digits)) return null;
  const age = currentYear - Number(digits);
  return age >= 0 && age <= MAXIMUM_AGE_YEARS ? Number(digits) : null;
}

export function isAdult(birthYear: number, currentYear: number): boolean {
  return currentYear - birthYear >= MINIMUM_AGE_YEARS;
}
