import {
  generateCredential,
  normalizeCredential,
  splitCredential,
  validateCredential,
} from '../credential';

it.each([' ', '-', ' – ', '\n', '\u200b'])('reads lower-case groups joined by %j', (separator) => {
  const credential = generateCredential();

  const text = splitCredential(credential).join(separator).toLowerCase();

  expect(normalizeCredential(text)).toBe(credential);
});

it('reads look-alike and full-width characters', () => {
  expect(normalizeCredential('oOiIlLａ７')).toBe('001111A7');
});

it('states the length of an incomplete key', () => {
  expect(validateCredential('7k3m q9')).toContain('This has 6.');
});
