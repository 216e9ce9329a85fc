import { collapseWhitespace } from './text';

export interface TextRange {
  /** UTF-16 indexes, as `String.slice` takes them. */
  start: number;
  end: number;
}

// A regular expression engine refuses a pattern for a phrase of many thousand characters.
const MAX_PHRASE_LENGTH = 500;

// Latin, Hebrew and Arabic combining marks, the emoji variation selector, and quotation marks.
const IGNORED_CHARACTERS =
  '\\u0300-\\u036f\\u05b0-\\u05bd\\u05c1\\u05c2\\u064b-\\u065f\\ufe0f\'‘’ʼ`´"“”„';
const IGNORED_CHARACTER = new RegExp(`[${IGNORED_CHARACTERS}]`, 'g');
const IGNORED_RUN_SOURCE = `[${IGNORED_CHARACTERS}]*`;

// Latin through Arabic, then the Latin and Greek extensions through the negated operators.
const ACCENTED_CODE_POINT_RANGES = [
  [0x00c0, 0x06ff],
  [0x1e00, 0x22ff],
] as const;

// Unicode defines no decomposition for these.
const BASE_FORMS: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '–': '-',
  '—': '-',
};
const BASE_FORM_TOKEN = /ss|ae|oe|./gu;

let variantsByBaseForm: Map<string, string> | undefined;

function toBaseForm(text: string): string {
  // NFC restores Hangul syllables and voiced kana, which NFD also splits.
  const unmarked = text.toLowerCase().normalize('NFD').replace(IGNORED_CHARACTER, '').normalize();
  return Array.from(unmarked, (character) => BASE_FORMS[character] ?? character).join('');
}

function buildVariantTable(): Map<string, string> {
  const characters = Object.keys(BASE_FORMS);
  for (const [first, last] of ACCENTED_CODE_POINT_RANGES) {
    for (let codePoint = first; codePoint <= last; codePoint += 1) {
      characters.push(String.fromCodePoint(codePoint));
    }
  }
  // One call converts all of them, because each `normalize` is a platform call on Hermes.
  const baseForms = toBaseForm(characters.join('\n')).split('\n');
  const table = new Map<string, string>();
  characters.forEach((character, index) => {
    const baseForm = baseForms[index];
    if (baseForm) table.set(baseForm, (table.get(baseForm) ?? '') + character);
  });
  return table;
}

function buildTokenSource(token: string): string {
  if (token === ' ') return `\\s(?:${IGNORED_RUN_SOURCE}\\s)*`;
  variantsByBaseForm ??= buildVariantTable();
  const variants = variantsByBaseForm.get(token);
  const literal = token.replace(/[\\^$.*+?()[\]{}|-]/, '\\$&');
  if (!variants) return literal;
  if (token.length === 1) return `[${literal}${variants}]`;
  return `(?:${Array.from(token, buildTokenSource).join(IGNORED_RUN_SOURCE)}|[${variants}])`;
}

/**
 * A global pattern that finds `phrase` whatever its case, accents, spacing and quotation marks, or
 * `null` when `phrase` has nothing to find. It runs on the original text, so a search needs no
 * index and a match needs no offset mapping.
 */
export function compileSearchPattern(phrase: string): RegExp | null {
  const baseForm = collapseWhitespace(toBaseForm(phrase));
  const tokens = baseForm.match(BASE_FORM_TOKEN)?.slice(0, MAX_PHRASE_LENGTH);
  return tokens ? new RegExp(tokens.map(buildTokenSource).join(IGNORED_RUN_SOURCE), 'giu') : null;
}

/** The ranges of `text` that match any of `phrases`, in order, with overlaps merged. */
export function findMatchRanges(text: string, phrases: readonly string[]): TextRange[] {
  const matches = phrases
    .flatMap((phrase) => compileSearchPattern(phrase) ?? [])
    .flatMap((pattern) => [...text.matchAll(pattern)])
    .sort((left, right) => left.index - right.index);

  const ranges: TextRange[] = [];
  for (const match of matches) {
    let end = match.index + match[0].length;
    // A combining mark must be drawn with the character before it.
    while (/[\u0300-\u036f]|\ufe0f/.test(text.charAt(end))) end += 1;
    const previous = ranges.at(-1);
    if (previous && match.index <= previous.end) previous.end = Math.max(previous.end, end);
    else ranges.push({ start: match.index, end });
  }
  return ranges;
}
