import { isAdult, parseBirthYear } from '../ageGate';

it.each(['1996', ' 1996 ', '19 96', '１９９６'])('reads %j as 1996', (text) => {
  expect(parseBirthYear(text, 2027)).toBe(1996);
});

it.each([
  ['Arabic-Indic', '١٩٩٠'],
  ['Persian', '۱۹۹۰'],
  ['Devanagari', '१९९०'],
  ['Bengali', '১৯৯০'],
])('reads %s digits', (_script, text) => {
  expect(parseBirthYear(text, 2027)).toBe(1990);
});

it.each(['', '96', '19966', '199O', '1850', '2028'])('refuses %j as a birth year', (text) => {
  expect(parseBirthYear(text, 2027)).toBeNull();
});

it('admits someone who turns 18 this year', () => {
  expect(isAdult(2009, 2027)).toBe(true);
});

it('refuses someone who turns 18 next year', () => {
  expect(isAdult(2010, 2027)).toBe(false);
});
