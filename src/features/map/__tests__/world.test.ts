import countryNames from '@/data/countryNames.json';

import { containsPoint, getCountryPosition, listLandDots, WORLD_REGION } from '../world';

const COUNTRY_CODES = Object.keys(countryNames);

it('positions every country inside the map', () => {
  const missingCodes = COUNTRY_CODES.filter((code) => {
    const position = getCountryPosition(code);
    return !position || !containsPoint(WORLD_REGION, position);
  });

  expect(missingCodes).toEqual([]);
});

it.each([
  { country: 'FR', west: 'ES', east: 'CH', north: 'BE', south: 'AD' },
  { country: 'US', west: 'MX', east: 'BM', north: 'CA', south: 'MX' },
  { country: 'NL', west: 'GB', east: 'DE', north: 'DK', south: 'BE' },
  { country: 'NO', west: 'GB', east: 'SE', north: 'SJ', south: 'DK' },
  { country: 'ES', west: 'PT', east: 'AD', north: 'FR', south: 'MA' },
  { country: 'RU', west: 'FI', east: 'JP', north: 'SJ', south: 'MN' },
  { country: 'AU', west: 'CX', east: 'NC', north: 'PG', south: 'NZ' },
  { country: 'MV', west: 'SC', east: 'LK', north: 'IN', south: 'IO' },
])(
  'positions $country on its mainland, among its neighbors',
  ({ country, west, east, north, south }) => {
    const { x, y } = getCountryPosition(country)!;

    expect(x).toBeGreaterThan(getCountryPosition(west)!.x);
    expect(x).toBeLessThan(getCountryPosition(east)!.x);
    expect(y).toBeGreaterThan(getCountryPosition(north)!.y);
    expect(y).toBeLessThan(getCountryPosition(south)!.y);
  },
);

function countDotsAround(country: string, scale: number) {
  const { x, y } = getCountryPosition(country)!;
  return listLandDots({ x: x - 10, y: y - 10, width: 20, height: 20 }, scale).centers.length;
}

it('has dots on land', () => {
  expect(countDotsAround('TD', 1)).toBeGreaterThan(0);
});

it('has no dots in the ocean', () => {
  expect(countDotsAround('BV', 1)).toBe(0);
});

it('has denser dots when zoomed in', () => {
  expect(countDotsAround('TD', 4)).toBeGreaterThan(2 * countDotsAround('TD', 1));
});
