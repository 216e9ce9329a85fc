import { openKeyEntry, submitKey } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { enterBirthYear, signUp } from '../support/firstRun';
import {
  createAccount,
  findText,
  openApp,
  pressControl,
  signIn,
  test,
  updateDevSettings,
} from '../support/fixtures';

test('welcome', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'welcome');
  await enterBirthYear(page, 96);
  await captureScreen(page, 'welcome-invalid-year');
  await enterBirthYear(page, new Date().getFullYear() - 16);
  await captureScreen(page, 'welcome-underage');
});

test('sign-in', async ({ page }) => {
  await openApp(page);
  await enterBirthYear(page, 1996);
  await captureScreen(page, 'sign-in');
  await updateDevSettings(page, { network: 'offline' });
  await pressControl(page, 'Sign in');
  await captureScreen(page, 'sign-in-failed');
  await page.route('**/auth/session', () => undefined);
  await updateDevSettings(page, { network: 'online' });
  await pressControl(page, 'Try again');
  await captureScreen(page, 'sign-in-pending');
});

test('onboarding', async ({ page }) => {
  await signUp(page);
  await page.getByLabel('Your name').waitFor();
  await captureScreen(page, 'onboarding-name');
  await pressControl(page, 'Skip');
  await page.getByLabel('Search countries').fill('Unit');
  await pressControl(page, 'United Kingdom', 'radio');
  await captureScreen(page, 'onboarding-country');
});

test('interrupted restore', async ({ page }) => {
  const account = await createAccount();
  await openKeyEntry(page);
  await page.route(/\/changes\?/, (route) => route.abort());
  await submitKey(page, account.credential);
  await findText(page, 'Your journal is still on its way.').waitFor();
  await updateDevSettings(page, { network: 'offline' });
  await captureScreen(page, 'home-restore-pending');
  await pressControl(page, 'Journal', 'tab');
  await captureScreen(page, 'journal-restore-pending');
});

test('refused name', async ({ page }) => {
  await signIn(page, await createAccount());
  await updateDevSettings(page, { network: 'offline' });
  await pressControl(page, 'Settings');
  await pressControl(page, /^Name and country/);
  await page.getByLabel('Your name').fill('maya@example.com');
  await pressControl(page, 'Save');
  await page.getByLabel('Your name').waitFor({ state: 'detached' });
  await pressControl(page, 'Back');
  await updateDevSettings(page, { network: 'online' });
  await findText(page, 'Try another name').waitFor();
  await captureScreen(page, 'home-name-refused');
});
