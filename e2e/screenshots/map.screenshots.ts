import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import {
  createAccount,
  findText,
  pressControl,
  signIn,
  test,
  updateDevSettings,
} from '../support/fixtures';
import { openMap, serveFullMap } from '../support/map';

// The tests share one map and receive each other's count events.
test.describe.configure({ mode: 'default' });

test.beforeEach(async ({ page }) => signIn(page, await createAccount()));

test('map with hearts', async ({ page }) => {
  await openMap(page);
  await captureScreen(page, 'map-without-heart');
  await pressControl(page, 'Add your heart');
  await pressControl(page, 'United Kingdom', 'radio');
  await captureScreen(page, 'map-add-heart');
  await pressControl(page, 'Add my heart');
  await findText(page, 'Your heart is on the map').waitFor();
  await captureScreen(page, 'map');
  await pressControl(page, 'All countries');
  await captureScreen(page, 'map-countries');
  await pressControl(page, /^Australia/);
  await captureScreen(page, 'map-country-selected');
  await updateDevSettings(page, { network: 'offline' });
  await captureScreen(page, 'map-offline-cached');
});

test('map with every country', async ({ page }) => {
  await serveFullMap(page);
  await openMap(page);
  await captureScreen(page, 'map-every-country');
  await page.getByRole('button', { name: 'Zoom in' }).click({ clickCount: 2, delay: 600 });
  await captureScreen(page, 'map-zoomed');
});

test('map without hearts', async ({ page }) => {
  await updateDevSettings(page, { network: 'offline' });
  await pressControl(page, 'Map', 'tab');
  await captureScreen(page, 'map-offline');
  await page.route(`${API_URL}/map`, () => undefined);
  await updateDevSettings(page, { network: 'online' });
  await captureScreen(page, 'map-loading');
  await page.route(`${API_URL}/map`, (route) => route.abort());
  await page.reload();
  await pressControl(page, 'Map', 'tab');
  await findText(page, 'This didn’t load.').waitFor();
  await captureScreen(page, 'map-error');
  await page.route(`${API_URL}/map`, (route) =>
    route.fulfill({ json: { countries: [], total: 0, ownCountry: null } }),
  );
  await pressControl(page, 'Try again');
  await captureScreen(page, 'map-empty');
});
