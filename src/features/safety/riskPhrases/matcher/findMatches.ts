import { MAX_GAP_WORD_COUNT } from './notation';
import { getTransitions, type TrieNode } from './phraseTrie';
import { SENTENCE_END_TOKEN } from './tokenizeText';

export interface PhraseMatch<Label> {
  label: Label;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/**
 * Returns every occurrence of a phrase of `root` in `tokens`. The notation has no unbounded
 * repetition, so the work per start index is bounded and the total is linear in `tokens.length`.
 */
export function findMatches<Label>(root: TrieNode<Label>, tokens: string[]): PhraseMatch<Label>[] {
  const matches: PhraseMatch<Label>[] = [];

  function visitNode(node: TrieNode<Label>, startIndex: number, index: number): void {
    for (const label of node.labels) matches.push({ label, startIndex, endIndex: index });
    const token = tokens[index];
    if (token === undefined) return;

    const { edgesByFirstToken, optionalChildren, gapChild } = getTransitions(node);
    edgesByFirstToken.get(token)?.forEach(({ sequence, child }) => {
      if (sequence.every((expectedToken, offset) => tokens[index + offset] === expectedToken)) {
        visitNode(child, startIndex, index + sequence.length);
      }
    });
    for (const child of optionalChildren) visitNode(child, startIndex, index);
    if (!gapChild) return;
    for (let gapEndIndex = index; gapEndIndex <= index + MAX_GAP_WORD_COUNT; gapEndIndex += 1) {
      if (tokens[gapEndIndex] === SENTENCE_END_TOKEN) return;
      visitNode(gapChild, startIndex, gapEndIndex);
    }
  }

  for (let index = 0; index < tokens.length; index += 1) visitNode(root, index, index);
  return matches;
}
