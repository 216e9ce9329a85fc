import { getWritingPrompt, WRITING_PROMPTS } from '../writingPrompts';

it('rotates through at least 30 different prompts', () => {
  const prompts = Array.from({ length: 30 }, (_, index) => getWritingPrompt('2027-01-08', index));

  expect(new Set(prompts).size).toBe(30);
});

it('starts from another prompt on the next day', () => {
  expect(getWritingPrompt('2027-01-09', 0)).not.toBe(getWritingPrompt('2027-01-08', 0));
});

it('asks no "why" question', () => {
  expect(WRITING_PROMPTS.filter((prompt) => /\bwhy\b/i.test(prompt))).toEqual([]);
});
