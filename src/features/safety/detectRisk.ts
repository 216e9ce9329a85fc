import { API_ENUMS, type RiskCategory } from '@/services/api';

import { ABUSE_PHRASES } from './riskPhrases/abuse';
import { ABUSE_CUES, MIN_CUE_THEME_COUNT, SELF_HARM_CUES, SUICIDE_CUES } from './riskPhrases/cues';
import {
  buildAutomaton,
  findMatches,
  type AutomatonState,
  type PhraseMatch,
} from './riskPhrases/matcher/automaton';
import type { PhraseGroups } from './riskPhrases/matcher/notation';
import { SENTENCE_END_TOKEN, tokenizeText } from './riskPhrases/matcher/tokenizeText';
import { SAFE_PHRASES } from './riskPhrases/safe';
import { SELF_HARM_PHRASES } from './riskPhrases/selfHarm';
import { SUICIDE_PHRASES } from './riskPhrases/suicide';
import { VIOLENCE_PHRASES } from './riskPhrases/violence';

type PhraseLabel = { kind: 'risk' | 'cue'; category: RiskCategory } | { kind: 'safe' };
type LabeledPhrases = [PhraseLabel, readonly string[]];

let startState: AutomatonState<PhraseLabel> | undefined;

function labelPhrases(label: PhraseLabel, groups: PhraseGroups): LabeledPhrases {
  return [label, Object.values(groups).flat()];
}

/** Gives each theme its own label object, so a set of labels counts a theme once. */
function labelCues(category: RiskCategory, groups: PhraseGroups): LabeledPhrases[] {
  return Object.values(groups).map((phrases) => [{ kind: 'cue', category }, phrases]);
}

function buildStartState(): AutomatonState<PhraseLabel> {
  return buildAutomaton([
    labelPhrases({ kind: 'risk', category: 'suicide' }, SUICIDE_PHRASES),
    labelPhrases({ kind: 'risk', category: 'self-harm' }, SELF_HARM_PHRASES),
    labelPhrases({ kind: 'risk', category: 'abuse' }, ABUSE_PHRASES),
    labelPhrases({ kind: 'risk', category: 'violence' }, VIOLENCE_PHRASES),
    labelPhrases({ kind: 'safe' }, SAFE_PHRASES),
    ...labelCues('suicide', SUICIDE_CUES),
    ...labelCues('self-harm', SELF_HARM_CUES),
    ...labelCues('abuse', ABUSE_CUES),
  ]);
}

/** Returns the distinct labels of the matches whose last token lies outside every safe phrase. */
function getUncancelledLabels(
  matches: PhraseMatch<PhraseLabel>[],
  tokenCount: number,
): PhraseLabel[] {
  const safeTokenMask = new Uint8Array(tokenCount);
  for (const { label, startIndex, endIndex } of matches) {
    if (label.kind === 'safe') safeTokenMask.fill(1, startIndex, endIndex);
  }
  const uncancelledMatches = matches.filter(({ endIndex }) => safeTokenMask[endIndex - 1] === 0);
  return [...new Set(uncancelledMatches.map(({ label }) => label))];
}

function isFlagged(category: RiskCategory, labels: PhraseLabel[]): boolean {
  const categoryLabels = labels.filter(
    (label) => label.kind !== 'safe' && label.category === category,
  );
  return (
    categoryLabels.some(({ kind }) => kind === 'risk') ||
    categoryLabels.length >= MIN_CUE_THEME_COUNT
  );
}

/** Compiles the phrases on the first call, which keeps that work out of the app's cold start. */
function loadRiskPhrases(): AutomatonState<PhraseLabel> {
  startState ??= buildStartState();
  return startState;
}

/** Returns the highest-priority risk category that English `text` suggests, or null for none. */
export function detectRisk(text: string): RiskCategory | null {
  const tokens = tokenizeText(text).concat(SENTENCE_END_TOKEN);
  const labels = getUncancelledLabels(findMatches(loadRiskPhrases(), tokens), tokens.length);
  // The enum is ordered by urgency.
  return API_ENUMS.RiskCategory.find((category) => isFlagged(category, labels)) ?? null;
}

/** Builds the states that follow the most frequent first words, which nearly every text visits. */
export function compileCommonPhrases(): void {
  detectRisk('I am. I was. I have. I feel. I do not. My. He. She. They. It. The. To.');
}
