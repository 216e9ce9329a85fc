import { buildMarkers, findNearestMarker } from '../markers';
import { getCountryPosition } from '../world';

const MAX_DISTANCE = 70;
const MARKERS = buildMarkers([
  { country: 'DE', count: 900 },
  { country: 'LU', count: 1 },
  { country: 'BE', count: 40 },
]);

test.each(['DE', 'LU', 'BE'])('a tap on %s selects it among overlapping neighbors', (country) => {
  const marker = findNearestMarker(MARKERS, getCountryPosition(country)!, MAX_DISTANCE);

  expect(marker?.country).toBe(country);
});

test('a tap beside the markers selects the nearest', () => {
  expect(findNearestMarker(MARKERS, getCountryPosition('PL')!, MAX_DISTANCE)?.country).toBe('DE');
});

test('a tap far from every marker selects none', () => {
  expect(findNearestMarker(MARKERS, getCountryPosition('BR')!, MAX_DISTANCE)).toBeUndefined();
});

test('a country with more hearts has a larger marker', () => {
  const sortedMarkers = [...MARKERS].sort((first, second) => first.radius - second.radius);

  expect(sortedMarkers.map(({ country }) => country)).toEqual(['LU', 'BE', 'DE']);
});

test('an unknown country code has no marker', () => {
  expect(buildMarkers([{ country: 'ZZ', count: 3 }])).toEqual([]);
});
