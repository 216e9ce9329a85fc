import { searchCountries } from '../countries';

it('lists names that start with the query before names that contain it', () => {
  expect(searchCountries('oman')).toEqual(['OM', 'RO']);
});

it('finds a country by a common alias', () => {
  expect(searchCountries(' SCOTLAND ')).toEqual(['GB']);
});
