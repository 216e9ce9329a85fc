import { collapseWhitespace } from '@/utils/text';

const MAX_SUGGESTED_LABEL_LENGTH = 60;

/** The opening words of `entryText`, truncated at a word boundary where there is one. */
export function suggestLabel(entryText: string): string {
  const codePoints = Array.from(collapseWhitespace(entryText));
  const prefix = codePoints.slice(0, MAX_SUGGESTED_LABEL_LENGTH).join('');
  if (codePoints.length <= MAX_SUGGESTED_LABEL_LENGTH) return prefix;
  return `${prefix.replace(/[.,;:]? \S*$/, '')}…`;
}
