import { GAP_TERM, getAlternatives, splitTerms } from './notation';
import { SENTENCE_END_TOKEN } from './tokenizeText';

const MAX_GAP_TOKEN_COUNT = 4;

/** The unmatched rest of a phrase: `tokens` of its current term, then whole `terms`. */
interface PhraseSuffix<Label> {
  label: Label;
  tokens: string[];
  terms: string[];
}

/** The phrases that still match after one token sequence, so each token costs one lookup. */
export interface AutomatonState<Label> {
  suffixes: PhraseSuffix<Label>[];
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

function createState<Label>(suffixes: PhraseSuffix<Label>[] = []): AutomatonState<Label> {
  return { suffixes, transitions: undefined };
}

/** Returns the start state of an automaton that accepts the phrases in `phrasesByLabel`. */
export function buildAutomaton<Label>(
  phrasesByLabel: [Label, readonly string[]][],
): AutomatonState<Label> {
  const suffixes = phrasesByLabel.flatMap(([label, phrases]) =>
    phrases.map((phrase) => ({ label, tokens: [], terms: splitTerms(phrase) })),
  );
  // Every text visits the start state, and its transitions are the most expensive to build.
  return { suffixes, transitions: buildTransitions(suffixes) };
}

function addTransitions<Label>(
  transitions: Transitions<Label>,
  { label, tokens, terms }: PhraseSuffix<Label>,
): void {
  const token = tokens[0];
  const term = terms[0];
  if (token !== undefined) {
    const nextState = transitions.statesByToken.get(token) ?? createState();
    nextState.suffixes.push({ label, tokens: tokens.slice(1), terms });
    transitions.statesByToken.set(token, nextState);
  } else if (term === undefined) {
    transitions.labels.push(label);
  } else if (term === GAP_TERM) {
    transitions.gapState ??= createState();
    transitions.gapState.suffixes.push({ label, tokens: [], terms: terms.slice(1) });
  } else {
    const remainingTerms = terms.slice(1);
    for (const alternative of getAlternatives(term)) {
      addTransitions(transitions, { label, tokens: alternative, terms: remainingTerms });
    }
  }
}

function buildTransitions<Label>(suffixes: PhraseSuffix<Label>[]): Transitions<Label> {
  const transitions: Transitions<Label> = {
    labels: [],
    statesByToken: new Map(),
    gapState: undefined,
  };
  for (const suffix of suffixes) addTransitions(transitions, suffix);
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
    state.transitions ??= buildTransitions(state.suffixes);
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
