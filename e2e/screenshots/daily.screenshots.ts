import { captureScreen } from '../support/captureScreen';
import {
  createAccount,
  openTestLogin,
  pressControl,
  signIn,
  test,
  updateDevSettings,
} from '../support/fixtures';

test('home', async ({ page }) => {
  await signIn(page, await openTestLogin('subscriber'));
  await captureScreen(page, 'home');
  await updateDevSettings(page, { network: 'offline' });
  await captureScreen(page, 'home-offline');
});

test('check-in', async ({ page }) => {
  await signIn(page, await createAccount());
  await captureScreen(page, 'home-empty');
  await pressControl(page, 'Check in');
  await pressControl(page, 'Save check-in');
  await captureScreen(page, 'check-in-incomplete');
  await pressControl(page, 'Heavy', 'radio');
  await pressControl(page, 'Sadness', 'checkbox');
  await pressControl(page, 'Longing', 'checkbox');
  await page.getByLabel('A few words, if you like').fill('Our song came on in the supermarket.');
  await captureScreen(page, 'check-in');
  await pressControl(page, 'Save check-in');
  await captureScreen(page, 'check-in-saved');
  await pressControl(page, 'Done');
  await captureScreen(page, 'home-checked-in');
});
