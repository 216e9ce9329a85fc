import { splitTerms } from './notation';

/** A trie keyed by term, so its size follows the phrase list and not the list's expansions. */
export interface TrieNode<Label> {
  /** The labels of the phrases that end at this node. */
  labels: Label[];
  childrenByTerm: Map<string, TrieNode<Label>>;
}

function createNode<Label>(): TrieNode<Label> {
  return { labels: [], childrenByTerm: new Map() };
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

export function buildPhraseTrie<Label>(
  phrasesByLabel: [Label, readonly string[]][],
): TrieNode<Label> {
  const root = createNode<Label>();
  for (const [label, phrases] of phrasesByLabel) {
    for (const phrase of phrases) insertPhrase(root, phrase, label);
  }
  return root;
}
