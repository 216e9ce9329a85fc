import { IGNORED_WORDS, SPELLINGS } from '../spellings';

export const SENTENCE_END_TOKEN = '.';

const APOSTROPHE_PATTERN = /['`\u00b4\u02bc\u2018\u2019\u2032]/g;
const ELLIPSIS_PATTERN = /\.{2,}/g;
const TOKEN_PATTERN = /[a-z0-9\u00df-\u00f6\u00f8-\u00ff]+|[.!?]/g;

let replacementsByToken: Map<string, string[]> | undefined;

function buildReplacements(): Map<string, string[]> {
  const replacements = new Map([
    ['!', [SENTENCE_END_TOKEN]],
    ['?', [SENTENCE_END_TOKEN]],
  ]);
  for (const word of IGNORED_WORDS.split('|')) replacements.set(word.trim(), []);
  for (const [standardSpelling, variants] of Object.entries(SPELLINGS)) {
    const words = standardSpelling.split(' ');
    for (const variant of variants.split('|')) replacements.set(variant, words);
  }
  return replacements;
}

/**
 * Splits `text` into lower-case words in standard spelling. A sentence end is kept as a token, so
 * no phrase matches across it. An ellipsis, a line break and all other punctuation act as a space.
 */
export function tokenizeText(text: string): string[] {
  replacementsByToken ??= buildReplacements();
  const normalizedText = text
    .toLowerCase()
    .replace(APOSTROPHE_PATTERN, '')
    .replace(ELLIPSIS_PATTERN, ' ');

  const tokens: string[] = [];
  for (const token of normalizedText.match(TOKEN_PATTERN) ?? []) {
    const replacement = replacementsByToken.get(token);
    if (replacement) tokens.push(...replacement);
    else tokens.push(token);
  }
  return tokens;
}
