import { cleanText, collapseWhitespace } from '@/utils/text';
import { findMatchRanges } from '@/utils/textSearch';

import { splitSearchTerms } from './searchEntries';

// More than three lines hold, so that the text engine never lays out a whole entry.
const EXCERPT_LENGTH = 240;
// About one line, so that the match stays within three lines at large text sizes.
const LEADING_CONTEXT_LENGTH = 32;

export interface Excerpt {
  text: string;
  /** What to highlight in `text`. */
  phrases: string[];
}

/** The whole query where `text` contains it, otherwise its separate words. */
function selectPhrases(text: string, query: string): string[] {
  if (findMatchRanges(text, [query]).length > 0) return [query];
  // "I" and "a" would be highlighted inside most words.
  return splitSearchTerms(query).filter((term) => !/^[a-z]$/i.test(term));
}

function findExcerptStart(text: string, matchIndex: number): number {
  const contextIndex = matchIndex - LEADING_CONTEXT_LENGTH;
  if (contextIndex <= 0) return 0;
  // It starts at a word, except in a script without spaces.
  return contextIndex + text.slice(contextIndex, matchIndex).indexOf(' ') + 1;
}

/** The passage of `entryText` around the first match of `query`, or else its beginning. */
export function buildExcerpt(entryText: string, query: string): Excerpt {
  const text = collapseWhitespace(entryText);
  const phrases = selectPhrases(text, query);
  const [firstMatch] = findMatchRanges(text, phrases.slice(0, 1));
  const start = findExcerptStart(text, firstMatch?.start ?? 0);
  const passage = cleanText(text.slice(start, start + EXCERPT_LENGTH));
  return { text: start > 0 ? `…${passage}` : passage, phrases };
}
