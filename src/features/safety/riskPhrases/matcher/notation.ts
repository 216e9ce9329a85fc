import { WORD_LISTS } from '../wordLists';
import { tokenizeText } from './tokenizeText';

/** Phrases by sub-theme, in the notation that ../README.md describes. */
export type PhraseGroups = Readonly<Record<string, readonly string[]>>;

export const GAP_TERM = '...';
export const MAX_GAP_WORD_COUNT = 4;

const TERM_PATTERN = /\([^)]*\)|\[[^\]]*\]|\S+/g;

const alternativesByTerm = new Map<string, string[][]>();

/** Splits `phrase` into terms: a word, `(a|b)`, `[a|b]`, `{list}` or a gap. */
export function splitTerms(phrase: string): string[] {
  return phrase.match(TERM_PATTERN) ?? [];
}

export function isOptionalTerm(term: string): boolean {
  return term.startsWith('[');
}

/** Returns the token sequences that `term` accepts. */
export function getAlternatives(term: string): string[][] {
  const alternatives = alternativesByTerm.get(term) ?? parseTerm(term);
  alternativesByTerm.set(term, alternatives);
  return alternatives;
}

function parseTerm(term: string): string[][] {
  if (term.startsWith('(') || isOptionalTerm(term)) return parseChoices(term.slice(1, -1));
  if (!term.startsWith('{')) return [tokenizeText(term)];

  const wordList = WORD_LISTS[term.slice(1, -1)];
  if (wordList === undefined) throw new Error(`WORD_LISTS has no entry for term ${term}`);
  return parseChoices(wordList);
}

function parseChoices(choices: string): string[][] {
  return choices.split('|').flatMap((choice) => getAlternatives(choice.trim()));
}
