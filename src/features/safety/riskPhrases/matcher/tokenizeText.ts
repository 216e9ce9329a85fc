import { IGNORED_WORDS, PUNCTUATED_SPELLINGS, SPELLINGS } from '../spellings';

export const SENTENCE_END_TOKEN = '.';

const NUMBER_TOKEN = '0';
const APOSTROPHE_VARIANT_PATTERN = /[`\u00b4\u02bc\u2018\u2019\u2032]/g;
const IN_WORD_PUNCTUATION_PATTERN = /['*]/g;
const ELLIPSIS_PATTERN = /\.{2,}/g;
const SENTENCE_END_PATTERN = /[!?]+/g;
const NUMBER_PATTERN = /\b\d+\b/g;
const TOKEN_PATTERN = /[a-z0-9\u00df-\u00f6\u00f8-\u00ff]+|\./g;

let replacementsByToken: Map<string, string[]> | undefined;

function buildReplacements(): Map<string, string[]> {
  const replacements = new Map<string, string[]>();
  for (const word of IGNORED_WORDS.split('|')) replacements.set(word.trim(), []);
  for (const [standardSpelling, variants] of Object.entries(SPELLINGS)) {
    const words = standardSpelling.split(' ');
    for (const variant of variants.split('|')) replacements.set(variant, words);
  }
  return replacements;
}

function normalizeText(text: string): string {
  let normalizedText = text.toLowerCase().replace(APOSTROPHE_VARIANT_PATTERN, "'");
  for (const [variant, standardSpelling] of Object.entries(PUNCTUATED_SPELLINGS)) {
    normalizedText = normalizedText.replaceAll(variant, standardSpelling);
  }
  return normalizedText
    .replace(IN_WORD_PUNCTUATION_PATTERN, '')
    .replace(ELLIPSIS_PATTERN, ' ')
    .replace(SENTENCE_END_PATTERN, SENTENCE_END_TOKEN)
    .replace(NUMBER_PATTERN, NUMBER_TOKEN);
}

/** Replaces each variant in `tokens` with its standard spelling and removes ignored words. */
export function standardizeTokens(tokens: string[]): string[] {
  replacementsByToken ??= buildReplacements();
  const standardTokens: string[] = [];
  for (const token of tokens) {
    const replacement = replacementsByToken.get(token);
    if (replacement === undefined) standardTokens.push(token);
    else for (const word of replacement) standardTokens.push(word);
  }
  return standardTokens;
}

/**
 * Splits `text` into lower-case words in standard spelling. A sentence end is kept as a token, so
 * no phrase matches across it. An ellipsis, a line break and all other punctuation act as a space.
 */
export function tokenizeText(text: string): string[] {
  return standardizeTokens(normalizeText(text).match(TOKEN_PATTERN) ?? []);
}
