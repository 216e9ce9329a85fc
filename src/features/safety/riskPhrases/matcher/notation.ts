import { WORD_LISTS } from '../wordLists';
import { standardizeTokens } from './tokenizeText';

/** Phrases by sub-theme, in the notation that ../README.md describes. */
export type PhraseGroups = Readonly<Record<string, readonly string[]>>;

export const GAP_TERM = '...';

const TERM_PATTERN = /\([^)]*\)|\[[^\]]*\]|\S+/g;

const alternativesByTerm = new Map<string, string[][]>();

/** Splits `phrase` into terms: a word, `(a|b)`, `[a|b]`, `{list}` or a gap. */
export function splitTerms(phrase: string): string[] {
  return phrase.match(TERM_PATTERN) ?? [];
}

/** Returns the token sequences that `term` accepts; an optional term accepts the empty one. */
export function getAlternatives(term: string): string[][] {
  const alternatives = alternativesByTerm.get(term) ?? parseTerm(term);
  alternativesByTerm.set(term, alternatives);
  return alternatives;
}

function parseTerm(term: string): string[][] {
  switch (term[0]) {
    case '(':
      return parseChoices(term.slice(1, -1));
    case '[':
      return [[], ...parseChoices(term.slice(1, -1))];
    case '{':
      return parseChoices(getWordList(term));
    default:
      return [standardizeTokens(term.split(' '))];
  }
}

function getWordList(term: string): string {
  const wordList = WORD_LISTS[term.slice(1, -1)];
  if (wordList === undefined) throw new Error(`WORD_LISTS has no entry for term ${term}`);
  return wordList;
}

function parseChoices(choices: string): string[][] {
  return choices.split('|').flatMap((choice) => getAlternatives(choice.trim()));
}
