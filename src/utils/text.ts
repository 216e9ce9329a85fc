const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
// With the `u` flag a well-formed pair is one code point, so the range matches only lone halves.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/gu;

/** Counts Unicode code points, as the server's length limits do. */
export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** Trims `text` and removes NUL and lone surrogates, which a paste can bring and the API rejects. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTER, '').trim();
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Folds case, accents, quote style and spacing, so that text compares as people expect. */
export function normalizeForSearch(text: string): string {
  return collapseWhitespace(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase();
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats a non-negative integer: "1,234". */
export function formatNumber(value: number): string {
  // Each `toLocaleString` call creates an Intl formatter, which a small integer does not need.
  return value < 1000 ? String(value) : value.toLocaleString('en-US');
}

/** Formats `count` with its noun: "1 day", "2 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** A react-hook-form validator: `true`, or the message to show beside the field. */
export function validateLength(text: string, maxLength: number): true | string {
  const excessCount = countCodePoints(cleanText(text)) - maxLength;
  return excessCount <= 0 || `That is ${formatCount(excessCount, 'character')} too long.`;
}
