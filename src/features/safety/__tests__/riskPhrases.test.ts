import { ABUSE_PHRASES } from '../riskPhrases/abuse';
import { ABUSE_CUES, SELF_HARM_CUES, SUICIDE_CUES } from '../riskPhrases/cues';
import { buildAutomaton, findMatches } from '../riskPhrases/matcher/automaton';
import { GAP_TERM, getAlternatives, splitTerms } from '../riskPhrases/matcher/notation';
import { tokenizeText } from '../riskPhrases/matcher/tokenizeText';
import { SAFE_PHRASES } from '../riskPhrases/safe';
import { SELF_HARM_PHRASES } from '../riskPhrases/selfHarm';
import { SUICIDE_PHRASES } from '../riskPhrases/suicide';
import { VIOLENCE_PHRASES } from '../riskPhrases/violence';

function matchesPhrase(phrase: string, text: string) {
  const startState = buildAutomaton([['label', [phrase]]]);
  return findMatches(startState, tokenizeText(text)).length > 0;
}

describe('phrase notation', () => {
  it.each([
    ['(red|pale blue) door', 'a pale blue door', true],
    ['(red|pale blue) door', 'a blue door', false],
    ['the [red] door', 'the door', true],
    ['the [red] door', 'the red door', true],
    ['the [red] door', 'the blue door', false],
    ['my {partner}', 'my wife', true],
    ['my ({partner}|friend)', 'my husband', true],
    ['open ... door', 'open door', true],
    ['open ... door', 'open the big old red door', true],
    ['open ... door', 'open the big old red front door', false],
    ['open ... door', 'open it. The door', false],
    ['{number} doors', '7 doors', true],
  ])('matching %j against %j returns %j', (phrase, text, expected) => {
    expect(matchesPhrase(phrase, text)).toBe(expected);
  });

  it('rejects an unknown word list', () => {
    expect(() => getAlternatives('{missing}')).toThrow('{missing}');
  });
});

// Terms are parsed lazily, so these tests are what keeps a malformed phrase out of a release.
describe('phrase lists', () => {
  const phrases = [
    SUICIDE_PHRASES,
    SELF_HARM_PHRASES,
    ABUSE_PHRASES,
    VIOLENCE_PHRASES,
    SAFE_PHRASES,
    SUICIDE_CUES,
    SELF_HARM_CUES,
    ABUSE_CUES,
  ].flatMap((groups) => Object.values(groups).flat());
  const terms = phrases.flatMap(splitTerms).filter((term) => term !== GAP_TERM);

  it('contain only well-formed terms', () => {
    const malformedTerms = terms.filter((term) =>
      term
        .replace(/^\((.*)\)$|^\[(.*)\]$/, '$1$2')
        .split(/^[([]/.test(term) ? '|' : ' ')
        .some((choice) => !/^(\{\w+\}|[a-z ]+)$/.test(choice)),
    );

    expect(malformedTerms).toEqual([]);
  });

  it('contain no alternative made only of ignored words', () => {
    const emptyTerms = terms.filter(
      (term) =>
        !term.startsWith('[') && getAlternatives(term).some((sequence) => sequence.length === 0),
    );

    expect(emptyTerms).toEqual([]);
  });
});
