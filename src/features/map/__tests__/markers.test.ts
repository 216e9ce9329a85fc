import { buildMarkers, findNearestMarker } from '../markers';
import { getCountryPosition } from '../world';

const MAX_DISTANCE = 70;
const MARKERS = buildMarkers([
  { country: 'DE', count: 900 },
  { country: 'LU', count: 1 },
  { country: 'BE', count: 40 },
]);

it.each(['DE', 'LU', 'BE'])('selects %s among overlapping neighbors', (country) => {
  const marker = findNearestMarker(MARKERS, getCountryPosition(country)!, MAX_DISTANCE);

  expect(marker?.country).toBe(country);
});

it('selects the nearest marker for a tap beside them', () => {
  expect(findNearestMarker(MARKERS, getCountryPosition('PL')!, MAX_DISTANCE)?.country).toBe('DE');
});

it('selects no marker for a tap far from all of them', () => {
  expect(findNearestMarker(MARKERS, getCountryPosition('BR')!, MAX_DISTANCE)).toBeUndefined();
});

it('gives a country with more hearts a larger marker', () => {
  const sortedMarkers = [...MARKERS].sort((first, second) => first.radius - second.radius);

  expect(sortedMarkers.map(({ country }) => country)).toEqual(['LU', 'BE', 'DE']);
});

it('builds no marker for an unknown country code', () => {
  expect(buildMarkers([{ country: 'ZZ', count: 3 }])).toEqual([]);
});
