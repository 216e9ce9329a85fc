import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { signUp } from '../support/firstRun';
import {
  createAccount,
  expect,
  findText,
  pressControl,
  signIn,
  test,
  updateDevSettings,
} from '../support/fixtures';
import { setEntitlement } from '../support/subscription';

async function openSettings(page: Page) {
  await signIn(page, await createAccount({ displayName: 'Maya', country: 'GB' }));
  await pressControl(page, 'Settings');
}

test('settings', async ({ page }) => {
  await openSettings(page);
  await captureScreen(page, 'settings-free');
  await updateDevSettings(page, { notifications: 'denied' });
  await pressControl(page, 'A hopeful note each day', 'switch');
  await captureScreen(page, 'settings-notifications-denied');
  await findText(page, /^Mossrose \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
});

test('settings of a subscriber', async ({ page }) => {
  await openSettings(page);
  await pressControl(page, 'A hopeful note each day', 'switch');
  await findText(page, '8:30 pm').waitFor();
  await setEntitlement(page, 'active');
  await pressControl(page, 'Settings');
  await captureScreen(page, 'settings-subscriber');
  await setEntitlement(page, 'lapsed');
  await pressControl(page, 'Settings');
  await pressControl(page, /^Time/);
  await page.getByLabel('Time', { exact: true }).fill('07:15');
  await findText(page, '7:15 am').waitFor();
  await captureScreen(page, 'settings-lapsed');
});

const ROWS_BY_SCREENSHOT = {
  profile: /^Name and country/,
  appearance: /^Appearance/,
  contact: 'Contact us',
  disclaimer: /^What Mossrose is/,
  privacy: 'Privacy policy',
  terms: 'Terms of use',
};

for (const [name, row] of Object.entries(ROWS_BY_SCREENSHOT)) {
  test(`settings: ${name}`, async ({ page }) => {
    await openSettings(page);
    await pressControl(page, row);
    await captureScreen(page, `settings-${name}`);
  });
}

test('country', async ({ page }) => {
  await openSettings(page);
  await pressControl(page, /^Name and country/);
  await pressControl(page, 'United Kingdom');
  await captureScreen(page, 'settings-country');
});

test('feedback', async ({ page }) => {
  await openSettings(page);
  await pressControl(page, 'Send feedback');
  await page.getByLabel('Your message').fill('I would love a widget with the day’s note.');
  await captureScreen(page, 'settings-feedback');
  await pressControl(page, 'Send');
  await findText(page, 'Thank you.').waitFor();
  await captureScreen(page, 'settings-feedback-sent');
});

test('app lock', async ({ page }) => {
  await openSettings(page);
  await pressControl(page, 'Lock with Face ID', 'switch');
  await expect(page.getByRole('switch', { name: 'Lock with Face ID' })).toBeChecked();
  await updateDevSettings(page, { screenLock: 'refusing' });
  await page.reload();
  await findText(page, 'Unlock').waitFor();
  await captureScreen(page, 'app-locked');
});

test('onboarding reminder', async ({ page }) => {
  await signUp(page);
  await pressControl(page, 'Skip');
  await page.getByLabel('Search countries').waitFor();
  await pressControl(page, 'Skip');
  await captureScreen(page, 'onboarding-reminder');
  await updateDevSettings(page, { notifications: 'denied' });
  await pressControl(page, 'Remind me');
  await captureScreen(page, 'onboarding-reminder-denied');
});

test('public pages', async ({ page }) => {
  await page.goto(`${API_URL}/privacy`);
  await captureScreen(page, 'web-privacy');
});
