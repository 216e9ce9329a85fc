import {
  expect,
  findText,
  pressControl,
  signIn,
  test,
  updateDevSettings,
} from './support/fixtures';
import { createSubscriber, openPaywall, setEntitlement } from './support/subscription';

test('subscribing reaches the server and returns to the previous screen', async ({
  page,
  account,
}) => {
  await openPaywall(page);

  await pressControl(page, 'Subscribe');
  await pressControl(page, 'Continue');

  await expect(page.getByRole('button', { name: 'Manage or cancel subscription' })).toBeVisible();
  expect(await (await account.api.get('/me')).json()).toMatchObject({ isSubscriber: true });
});

test('Restore finds a purchase that the launch check did not', async ({ page, account }) => {
  await updateDevSettings(page, { entitlement: 'restorable' });
  await openPaywall(page);

  await pressControl(page, 'Restore');

  await expect(findText(page, 'Plus is yours.')).toBeVisible();
  expect(await (await account.api.get('/me')).json()).toMatchObject({ isSubscriber: true });
});

test('a lapse in the store ends the subscription on the server', async ({ page }) => {
  const account = await createSubscriber();
  await signIn(page, account);

  await setEntitlement(page, 'lapsed');
  await pressControl(page, 'Settings');

  await expect(findText(page, /^Ended on/)).toBeVisible();
  expect(await (await account.api.get('/me')).json()).toMatchObject({ isSubscriber: false });
});
