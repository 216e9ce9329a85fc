import type { LocalRecord } from '@/features/sync/records';
import type { Emotion } from '@/services/api';
import { compileSearchPattern } from '@/utils/textSearch';

export interface JournalFilter {
  query: string;
  tag: Emotion | null;
}

// Each term costs a pass over an entry, and a pasted query can have thousands.
const MAX_TERM_COUNT = 12;
const TERM_SEPARATOR = /[\s,.;!?…]+/;

/** The distinct words of `query`, longest first. A query of only punctuation is one term. */
export function splitSearchTerms(query: string): string[] {
  const terms = [...new Set(query.split(TERM_SEPARATOR))].filter(Boolean);
  if (terms.length === 0) return [query];
  return terms.sort((left, right) => right.length - left.length).slice(0, MAX_TERM_COUNT);
}

/** The entries that have `tag` and contain every word of `query`, in their given order. */
export function searchEntries(
  entries: readonly LocalRecord<'entry'>[],
  { query, tag }: JournalFilter,
): LocalRecord<'entry'>[] {
  const patterns = splitSearchTerms(query).flatMap((term) => compileSearchPattern(term) ?? []);
  return entries.filter(
    ({ data }) =>
      (tag === null || data.tags.includes(tag)) &&
      patterns.every((pattern) => data.text.search(pattern) !== -1),
  );
}
