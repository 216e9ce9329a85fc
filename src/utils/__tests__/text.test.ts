import { cleanText, normalizeForSearch, validateLength } from '../text';

it('counts an emoji as one character', () => {
  expect(validateLength('💔'.repeat(10), 10)).toBe(true);
});

it('says by how much a text is too long', () => {
  expect(validateLength('abcd', 3)).toBe('That is 1 character too long.');
});

it('removes NUL and lone surrogates and keeps emoji', () => {
  expect(cleanText(' a\0b\uD83Dc💔\n')).toBe('abc💔');
});

it('folds case, accents, quotes and spacing for search', () => {
  expect(normalizeForSearch('  CÔTE   d’Ivoire ')).toBe("cote d'ivoire");
});
