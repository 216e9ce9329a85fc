import { suggestLabel } from '../labels';

test('a short entry is suggested whole, on one line', () => {
  expect(suggestLabel(' The flat\n\nis quiet. ')).toBe('The flat is quiet.');
});

test('a long entry is truncated after a whole word', () => {
  const text =
    'Replayed our messages all night again, looking for the sentence where it went wrong.';

  expect(suggestLabel(text)).toBe('Replayed our messages all night again, looking for the…');
});

test('text without spaces is truncated between code points', () => {
  expect(suggestLabel('💔'.repeat(100))).toBe(`${'💔'.repeat(60)}…`);
});
