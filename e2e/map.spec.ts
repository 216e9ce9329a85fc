import { signUp } from './support/firstRun';
import {
  createAccount,
  expect,
  findText,
  pressControl,
  signIn,
  test,
  updateDevSettings,
} from './support/fixtures';
import {
  findMap,
  getOwnCountry,
  locateCountry,
  openMap,
  performTouch,
  pinchOpen,
  putHeart,
} from './support/map';

// Tests share one map, so each adds hearts to a country that no other test or demo heart uses.

test('a heart is added, joined live by another, and removed', async ({ page, account }) => {
  await openMap(page);
  await pressControl(page, 'Add your heart');
  await page.getByLabel('Search countries').fill('tuvalu');
  await pressControl(page, 'Tuvalu', 'radio');
  await pressControl(page, 'Add my heart');
  await expect(page.getByRole('heading', { name: /^You are one of \d+ today/ })).toBeVisible();

  await putHeart(await createAccount(), 'TV');
  await expect(findText(page, 'You and 1 other')).toBeVisible();

  await pressControl(page, 'Remove your heart');
  await expect.poll(() => getOwnCountry(account)).toBeNull();
});

test('a country chosen offline in Onboarding gets its heart on reconnect', async ({ page }) => {
  await signUp(page);
  await pressControl(page, 'Skip');
  await updateDevSettings(page, { network: 'offline' });
  await page.getByLabel('Search countries').fill('nauru');
  await pressControl(page, 'Nauru', 'radio');
  await pressControl(page, 'Continue');
  await page.getByRole('progressbar', { name: /^Step 3/ }).waitFor();
  await pressControl(page, 'Skip');
  await pressControl(page, 'Not now');
  await pressControl(page, 'Map', 'tab');

  await updateDevSettings(page, { network: 'online' });

  await expect(findText(page, 'Your heart is on the map')).toBeVisible();
});

test.describe('touch gestures', () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 600 } });

  test.beforeEach(async ({ page }) => {
    await signIn(page, await createAccount());
    await openMap(page);
  });

  test('a tap selects the country under it after a pinch and a pan', async ({ page }) => {
    const { x, y } = await locateCountry(page, 'MT');
    await pinchOpen(page, { x, y });
    await expect(page.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
    await performTouch(page, (progress) => [{ x: x + 70 * progress, y: y + 40 * progress }]);

    await page.touchscreen.tap(x + 70, y + 40);

    await expect(findText(page, 'Malta · 1 heart')).toBeVisible();
  });

  test('a vertical drag on the whole map scrolls the screen', async ({ page }) => {
    const { x, y } = await locateCountry(page, 'ZA');
    const getMapTop = async () => (await findMap(page).boundingBox())!.y;
    const initialTop = await getMapTop();

    await performTouch(page, (progress) => [{ x, y: y - 120 * progress }]);

    await expect.poll(getMapTop).toBeLessThan(initialTop - 50);
  });
});
