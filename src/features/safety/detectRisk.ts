import { ABUSE_PHRASES } from './riskPhrases/abuse';
import { buildAutomaton, findMatches, type AutomatonState, type PhraseMatch } from './riskPhrases/matcher/automaton';
import { SENTENCE_END_TOKEN, tokenizeText } from './riskPhrases/matcher/tokenizeText';
import { SAFE_PHRASES } from './riskPhrases/safe';
import { SELF_HARM_PHRASES } from './riskPhrases/selfHarm';
import { SUICIDE_PHRASES } from './riskPhrases/suicide';
import { VIOLENCE_PHRASES } from './riskPhrases/violence';

const CATEGORIES_BY_PRIORITY = ['suicide', 'self-harm', 'abuse', 'violence'] as const;

export type RiskCategory = (typeof CATEGORIES_BY_PRIORITY)[number];

type PhraseLabel = RiskCategory | 'safe';

let startState: AutomatonState<PhraseLabel> | undefined;

/** Removes each match whose last token lies inside a safe phrase. */
function removeSafeMatches(matches: PhraseMatch<PhraseLabel>[]): PhraseMatch<PhraseLabel>[] {
  const safeTokenIndexes = new Set<number>();
  for (const { label, startIndex, endIndex } of matches) {
    if (label !== 'safe') continue;
    for (let index = startIndex; index < endIndex; index += 1) safeTokenIndexes.add(index);
  }
  return matches.filter(({ endIndex }) => !safeTokenIndexes.has(endIndex - 1));
}

/** Returns the highest-priority risk category that English `text` suggests, or null for none. */
export function detectRisk(text: string): RiskCategory | null {
  // Built on first use to keep it out of the app's cold start.
  startState ??= buildAutomaton<PhraseLabel>([
    ['suicide', SUICIDE_PHRASES],
    ['self-harm', SELF_HARM_PHRASES],
    ['abuse', ABUSE_PHRASES],
    ['violence', VIOLENCE_PHRASES],
    ['safe', SAFE_PHRASES],
  ]);

  const matches = findMatches(startState, [...tokenizeText(text), SENTENCE_END_TOKEN]);
  const labels = new Set(removeSafeMatches(matches).map(({ label }) => label));
  return CATEGORIES_BY_PRIORITY.find((category) => labels.has(category)) ?? null;
}
