import type { Page } from '@playwright/test';

import countryNames from '@/data/countryNames.json';
import { getCountryPosition, MAP_WIDTH } from '@/features/map/world';
import type { HeartMap } from '@/services/api';
import type { Point } from '@/utils/Point';

import { API_URL } from './environment';
import { pressControl, type TestAccount } from './fixtures';

const TOUCH_STEP_COUNT = 20;

export function putHeart({ api }: TestAccount, country: string) {
  return api.put('/map/heart', { data: { country }, failOnStatusCode: true });
}

export async function getOwnCountry({ api }: TestAccount) {
  const heartMap: HeartMap = await (await api.get('/map')).json();
  return heartMap.ownCountry;
}

export function findMap(page: Page) {
  return page.getByRole('img', { name: /^World map/ });
}

export async function openMap(page: Page) {
  await pressControl(page, 'Map', 'tab');
  // Hovering waits for the entrance animation to end.
  await findMap(page).hover();
}

/** Answers `GET /map` with hearts in every country. */
export function serveFullMap(page: Page) {
  const countries = Object.keys(countryNames).map((country, index, codes) => ({
    country,
    count: Math.ceil(4000 / (((index * 97) % codes.length) + 1)),
  }));
  const total = countries.reduce((sum, { count }) => sum + count, 0);
  const json: HeartMap = { countries, total, ownCountry: 'CH' };
  return page.route(`${API_URL}/map`, (route) => route.fulfill({ json }));
}

/** The page coordinates of a country while the map is zoomed out. */
export async function locateCountry(page: Page, country: string) {
  const frame = (await findMap(page).boundingBox())!;
  const { x, y } = getCountryPosition(country)!;
  const pixelsPerUnit = frame.width / MAP_WIDTH;
  return { x: frame.x + x * pixelsPerUnit, y: frame.y + y * pixelsPerUnit };
}

/** Moves one or more fingers. `getTouchPoints` receives the progress from 0 to 1. */
export async function performTouch(page: Page, getTouchPoints: (progress: number) => Point[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(step / TOUCH_STEP_COUNT),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function pinchOpen(page: Page, { x, y }: Point) {
  return performTouch(page, (progress) =>
    [-1, 1].map((direction) => ({ x: x + direction * (20 + 120 * progress), y })),
  );
}
