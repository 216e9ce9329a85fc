import { suggestLabel } from '../labels';

it('suggests a short entry whole, on one line', () => {
  expect(suggestLabel(' The flat\n\nis quiet. ')).toBe('The flat is quiet.');
});

it('truncates a long entry after a whole word', () => {
  const text =
    'Replayed our messages all night again, looking for the sentence where it went wrong.';

  expect(suggestLabel(text)).toBe('Replayed our messages all night again, looking for the…');
});

it('truncates text without spaces between code points', () => {
  expect(suggestLabel('💔'.repeat(100))).toBe(`${'💔'.repeat(60)}…`);
});
