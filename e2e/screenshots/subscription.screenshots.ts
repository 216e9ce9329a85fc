import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import {
  createAccount,
  expect,
  findText,
  pressControl,
  signIn,
  test,
  updateDevSettings,
} from '../support/fixtures';
import { openPaywall } from '../support/subscription';

async function capturePaywall(page: Page, state: string, expectedText: string) {
  await expect(findText(page, expectedText)).toBeVisible();
  await captureScreen(page, `paywall-${state}`);
}

test.beforeEach(async ({ page }) => signIn(page, await createAccount()));

test('Paywall from price to purchase', async ({ page }) => {
  await updateDevSettings(page, { store: 'waiting' });
  await openPaywall(page);
  await capturePaywall(page, 'loading', 'Hear what your own words');

  await updateDevSettings(page, { store: 'unavailable' });
  await capturePaywall(page, 'store-unavailable', 'couldn’t reach the store');

  await updateDevSettings(page, { store: 'available', network: 'offline' });
  await capturePaywall(page, 'offline', 'The store needs a connection');

  await updateDevSettings(page, { network: 'online' });
  await capturePaywall(page, 'price', '£4.99');

  await updateDevSettings(page, { store: 'waiting' });
  await pressControl(page, 'Subscribe');
  await capturePaywall(page, 'purchasing', 'Waiting for the store');

  await page.route('**/me/subscription', (route) => route.abort(), { times: 1 });
  await updateDevSettings(page, { store: 'available' });
  await capturePaywall(page, 'unconfirmed', 'Your purchase is safe');

  await pressControl(page, 'Confirm my purchase');
  await capturePaywall(page, 'subscribed', 'Plus is yours.');
});

test('Paywall after an incomplete purchase', async ({ page }) => {
  await openPaywall(page);
  await pressControl(page, 'Restore');
  await capturePaywall(page, 'nothing-to-restore', 'no active subscription');

  for (const [purchase, expectedText] of [
    ['cancelled', 'haven’t been charged'],
    ['refused', 'declined'],
    ['timeout', 'took too long'],
    ['pending', 'waiting for approval'],
  ] as const) {
    await updateDevSettings(page, { purchase });
    await pressControl(page, 'Subscribe');
    await capturePaywall(page, purchase, expectedText);
  }
});
