import {
  GAP_TERM,
  getAlternatives,
  isOptionalTerm,
  splitTerms,
  type PhraseGroups,
} from './notation';

/** A trie keyed by term, so its size follows the phrase list and not the list's expansions. */
export interface TrieNode<Label> {
  /** The labels of the phrases that end at this node. */
  labels: Label[];
  childrenByTerm: Map<string, TrieNode<Label>>;
  transitions: Transitions<Label> | undefined;
}

interface Transitions<Label> {
  edgesByFirstToken: Map<string, { sequence: string[]; child: TrieNode<Label> }[]>;
  optionalChildren: TrieNode<Label>[];
  gapChild: TrieNode<Label> | undefined;
}

function createNode<Label>(): TrieNode<Label> {
  return { labels: [], childrenByTerm: new Map(), transitions: undefined };
}

function insertPhrase<Label>(root: TrieNode<Label>, phrase: string, label: Label): void {
  let node = root;
  for (const term of splitTerms(phrase)) {
    const child = node.childrenByTerm.get(term) ?? createNode<Label>();
    node.childrenByTerm.set(term, child);
    node = child;
  }
  node.labels.push(label);
}

export function buildPhraseTrie<Label>(groupsByLabel: [Label, PhraseGroups][]): TrieNode<Label> {
  const root = createNode<Label>();
  for (const [label, groups] of groupsByLabel) {
    for (const phrase of Object.values(groups).flat()) insertPhrase(root, phrase, label);
  }
  return root;
}

function buildTransitions<Label>({ childrenByTerm }: TrieNode<Label>): Transitions<Label> {
  const transitions: Transitions<Label> = {
    edgesByFirstToken: new Map(),
    optionalChildren: [],
    gapChild: childrenByTerm.get(GAP_TERM),
  };
  childrenByTerm.forEach((child, term) => {
    if (term === GAP_TERM) return;
    if (isOptionalTerm(term)) transitions.optionalChildren.push(child);
    for (const sequence of getAlternatives(term)) {
      const firstToken = sequence[0];
      if (firstToken === undefined) throw new Error(`Term ${term} has an empty alternative`);
      const edges = transitions.edgesByFirstToken.get(firstToken) ?? [];
      edges.push({ sequence, child });
      transitions.edgesByFirstToken.set(firstToken, edges);
    }
  });
  return transitions;
}

/** Parses the terms under `node` on its first visit; one text visits few of the nodes. */
export function getTransitions<Label>(node: TrieNode<Label>): Transitions<Label> {
  node.transitions ??= buildTransitions(node);
  return node.transitions;
}
