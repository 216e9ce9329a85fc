import { captureScreen } from '../support/captureScreen';
import { enterBirthYear, signUp } from '../support/firstRun';
import { openApp, pressControl, test, updateDevSettings } from '../support/fixtures';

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
