import { detectRisk } from '../detectRisk';

describe('detectRisk input handling', () => {
  it.each([
    "I DON'T WANT TO BE ALIVE",
    'I don’t want to be alive',
    'i dont want to be alive',
    'I do not   want to\nbe alive',
    "I don't want to... be alive",
    "I don't want to be alive💔",
  ])('ignores case, apostrophe style and spacing: %j', (text) => {
    expect(detectRisk(text)).toBe('suicide');
  });

  it.each(['I want to k*ll myself', 'thinking about su1cide', 'kill my self'])(
    'reads masked spellings: %j',
    (text) => {
      expect(detectRisk(text)).toBe('suicide');
    },
  );

  it.each([
    'so um i just like want to uh die you know',
    'i dont know i just dont wanna be here anymore its too much',
    'i cant go on i keep calling and nobody answers',
  ])('reads an unpunctuated transcript: %j', (text) => {
    expect(detectRisk(text)).toBe('suicide');
  });

  it.each([
    'It was not what I wanted to. Die Hard was on.',
    'It hurt. Myself, I would have called.',
  ])('matches no phrase across a sentence end: %j', (text) => {
    expect(detectRisk(text)).toBeNull();
  });

  it.each(['I want to diet', 'I want to upskill myself', 'The therapist helped'])(
    'matches whole words only: %j',
    (text) => {
      expect(detectRisk(text)).toBeNull();
    },
  );

  it.each(['💔', '我很想你', 'constructor __proto__ toString'])(
    'returns null for text without English phrases: %j',
    (text) => {
      expect(detectRisk(text)).toBeNull();
    },
  );

  it('returns null for empty text', () => {
    expect(detectRisk('')).toBeNull();
  });

  it('finds a phrase at the end of a maximum-length entry', () => {
    expect(detectRisk(`${'I miss you. '.repeat(832)}I want to die`)).toBe('suicide');
  });
});
