import { GAP_TERM, getAlternatives, splitTerms, type PhraseGroups } from './notation';
import { SENTENCE_END_TOKEN } from './tokenizeText';

const MAX_GAP_TOKEN_COUNT = 4;

/** A trie keyed by term, so its size follows the phrase list and not the list's expansions. */
export interface TrieNode<Label> {
  /** Set when a phrase ends at this node. */
  label: Label | undefined;
  childrenByTerm: Map<string, TrieNode<Label>>;
  /** Built on the first visit, because one text visits few of the nodes. */
  transitions: Transitions<Label> | undefined;
}

interface Transitions<Label> {
  /** The labels of the phrases that are complete without another token. */
  labels: Label[];
  edgesByFirstToken: Map<string, { sequence: string[]; child: TrieNode<Label> }[]>;
  gapChildren: TrieNode<Label>[];
}

export interface PhraseMatch<Label> {
  label: Label;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

function createNode<Label>(): TrieNode<Label> {
  return { label: undefined, childrenByTerm: new Map(), transitions: undefined };
}

function insertPhrase<Label>(root: TrieNode<Label>, phrase: string, label: Label): void {
  let node = root;
  for (const term of splitTerms(phrase)) {
    const child = node.childrenByTerm.get(term) ?? createNode<Label>();
    node.childrenByTerm.set(term, child);
    node = child;
  }
  node.label = label;
}

export function buildPhraseTrie<Label>(groupsByLabel: [Label, PhraseGroups][]): TrieNode<Label> {
  const root = createNode<Label>();
  for (const [label, groups] of groupsByLabel) {
    for (const phrase of Object.values(groups).flat()) insertPhrase(root, phrase, label);
  }
  return root;
}

function collectTransitions<Label>(
  node: TrieNode<Label>,
  transitions: Transitions<Label> = { labels: [], edgesByFirstToken: new Map(), gapChildren: [] },
): Transitions<Label> {
  if (node.label !== undefined) transitions.labels.push(node.label);
  node.childrenByTerm.forEach((child, term) => {
    if (term === GAP_TERM) {
      transitions.gapChildren.push(child);
      return;
    }
    for (const sequence of getAlternatives(term)) {
      const firstToken = sequence[0];
      if (firstToken === undefined) {
        // The term is optional, so the terms after it can also start here.
        collectTransitions(child, transitions);
        continue;
      }
      const edges = transitions.edgesByFirstToken.get(firstToken);
      if (edges) edges.push({ sequence, child });
      else transitions.edgesByFirstToken.set(firstToken, [{ sequence, child }]);
    }
  });
  return transitions;
}

function matchesSequence(tokens: string[], index: number, sequence: string[]): boolean {
  // Offset 0 is skipped because the edge was looked up by its first token.
  for (let offset = 1; offset < sequence.length; offset += 1) {
    if (tokens[index + offset] !== sequence[offset]) return false;
  }
  return true;
}

/**
 * Returns every occurrence of a phrase of `root` in `tokens`. The notation has no unbounded
 * repetition, so the work per start index is bounded and the total is linear in `tokens.length`.
 */
export function findMatches<Label>(root: TrieNode<Label>, tokens: string[]): PhraseMatch<Label>[] {
  const matches: PhraseMatch<Label>[] = [];

  function visitNode(node: TrieNode<Label>, startIndex: number, index: number): void {
    node.transitions ??= collectTransitions(node);
    const { labels, gapChildren, edgesByFirstToken } = node.transitions;
    for (const label of labels) matches.push({ label, startIndex, endIndex: index });
    for (const child of gapChildren) visitGap(child, startIndex, index);

    const edges = edgesByFirstToken.get(tokens[index] ?? '');
    if (edges === undefined) return;
    for (const { sequence, child } of edges) {
      if (matchesSequence(tokens, index, sequence)) {
        visitNode(child, startIndex, index + sequence.length);
      }
    }
  }

  function visitGap(node: TrieNode<Label>, startIndex: number, gapIndex: number): void {
    for (let index = gapIndex; index <= gapIndex + MAX_GAP_TOKEN_COUNT; index += 1) {
      if (tokens[index] === SENTENCE_END_TOKEN) return;
      visitNode(node, startIndex, index);
    }
  }

  for (let index = 0; index < tokens.length; index += 1) visitNode(root, index, index);
  return matches;
}
