import { GAP_TERM, getAlternatives } from './notation';
import { buildPhraseTrie, type TrieNode } from './phraseTrie';
import { SENTENCE_END_TOKEN } from './tokenizeText';

const MAX_GAP_TOKEN_COUNT = 4;

/** A position inside a phrase: `sequence` is matched up to `offset`, and `node` follows it. */
interface Cursor<Label> {
  sequence: string[];
  offset: number;
  node: TrieNode<Label>;
}

/** All phrase positions that one token sequence reaches, so each token costs one lookup. */
export interface AutomatonState<Label> {
  cursors: Cursor<Label>[];
  /** Built on the first visit, because a text reaches few of the possible states. */
  transitions: Transitions<Label> | undefined;
}

interface Transitions<Label> {
  /** The labels of the phrases that are complete in this state. */
  labels: Label[];
  statesByToken: Map<string, AutomatonState<Label>>;
  gapState: AutomatonState<Label> | undefined;
}

export interface PhraseMatch<Label> {
  label: Label;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

function createState<Label>(cursors: Cursor<Label>[] = []): AutomatonState<Label> {
  return { cursors, transitions: undefined };
}

/** Returns the start state of an automaton that accepts the phrases in `phrasesByLabel`. */
export function buildAutomaton<Label>(
  phrasesByLabel: [Label, readonly string[]][],
): AutomatonState<Label> {
  return createState([{ sequence: [], offset: 0, node: buildPhraseTrie(phrasesByLabel) }]);
}

function addTransitions<Label>(
  transitions: Transitions<Label>,
  sequence: string[],
  offset: number,
  node: TrieNode<Label>,
): void {
  const token = sequence[offset];
  if (token !== undefined) {
    const nextCursor = { sequence, offset: offset + 1, node };
    const nextState = transitions.statesByToken.get(token);
    if (nextState) nextState.cursors.push(nextCursor);
    else transitions.statesByToken.set(token, createState([nextCursor]));
    return;
  }

  transitions.labels.push(...node.labels);
  node.childrenByTerm.forEach((child, term) => {
    if (term === GAP_TERM) {
      transitions.gapState ??= createState();
      transitions.gapState.cursors.push({ sequence: [], offset: 0, node: child });
    } else {
      getAlternatives(term).forEach((alternative) =>
        addTransitions(transitions, alternative, 0, child),
      );
    }
  });
}

function buildTransitions<Label>({ cursors }: AutomatonState<Label>): Transitions<Label> {
  const transitions: Transitions<Label> = {
    labels: [],
    statesByToken: new Map(),
    gapState: undefined,
  };
  for (const { sequence, offset, node } of cursors) {
    addTransitions(transitions, sequence, offset, node);
  }
  return transitions;
}

/**
 * Returns every occurrence of a phrase in `tokens`. The notation has no unbounded repetition, so
 * the work per start index is bounded and the total is linear in `tokens.length`.
 */
export function findMatches<Label>(
  startState: AutomatonState<Label>,
  tokens: string[],
): PhraseMatch<Label>[] {
  const matches: PhraseMatch<Label>[] = [];

  function visitState(state: AutomatonState<Label>, startIndex: number, index: number): void {
    state.transitions ??= buildTransitions(state);
    const { labels, statesByToken, gapState } = state.transitions;
    for (const label of labels) matches.push({ label, startIndex, endIndex: index });
    if (gapState) visitGap(gapState, startIndex, index);

    const token = tokens[index];
    const nextState = token === undefined ? undefined : statesByToken.get(token);
    if (nextState) visitState(nextState, startIndex, index + 1);
  }

  function visitGap(state: AutomatonState<Label>, startIndex: number, gapIndex: number): void {
    for (let index = gapIndex; index <= gapIndex + MAX_GAP_TOKEN_COUNT; index += 1) {
      if (tokens[index] === SENTENCE_END_TOKEN) return;
      visitState(state, startIndex, index);
    }
  }

  for (let index = 0; index < tokens.length; index += 1) visitState(startState, index, index);
  return matches;
}
