import {
  openExportedJournal,
  openKeyEntry,
  revokeKey,
  seedDailyEntries,
  seedPhoto,
  submitKey,
} from '../support/account';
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
import { seedEntry, startEntry, writeEntry } from '../support/journal';
import { openSettingsRow } from '../support/settings';

test('restore', async ({ page }) => {
  const account = await createAccount();
  await seedDailyEntries(account, new Date('2024-09-01T12:00Z'), 300);
  await openKeyEntry(page);
  await captureScreen(page, 'sign-in-key-entry');
  await submitKey(page, '7K3M Q9TD 4XW2H B6RN 0ZC8 5PJVE');
  await captureScreen(page, 'sign-in-unknown-key');

  // The second page never arrives.
  await page.route(/changes\?cursor=/, () => {});
  await submitKey(page, account.credential);
  await expect(findText(page, '200 entries so far')).toBeVisible();
  await captureScreen(page, 'sign-in-restoring');
});

test('expired session', async ({ page }) => {
  await signIn(page, await createAccount());
  await page.evaluate(() => devControls.expireToken());
  await findText(page, 'Please sign in again.').waitFor();
  await captureScreen(page, 'home-session-expired');
  await pressControl(page, 'Sign in');
  await captureScreen(page, 'sign-in-session-expired');
});

test('recovery key and sign-out', async ({ page }) => {
  const account = await createAccount({ displayName: 'Maya' });
  for (let index = 0; index < 3; index += 1) await seedEntry(account);
  await signIn(page, account);
  await openSettingsRow(page, 'Sign out');
  await captureScreen(page, 'account-sign-out');
  await pressControl(page, 'See my recovery key');
  await captureScreen(page, 'account-key-hidden');
  await pressControl(page, 'Show my key');
  await pressControl(page, 'Replace my key');
  await pressControl(page, 'Replace it');
  await captureScreen(page, 'account-key-replaced');

  await page.reload();
  await expect(findText(page, 'Save your recovery key')).toBeVisible();
  await captureScreen(page, 'home-save-key');
  await updateDevSettings(page, { network: 'offline' });
  await writeEntry(page, 'I walked the long way home.');
  await pressControl(page, 'Back');
  await startEntry(page, 'What I never said was');
  await pressControl(page, 'Close');
  await openSettingsRow(page, 'Sign out');
  await captureScreen(page, 'account-sign-out-warnings');
});

test('export', async ({ page }) => {
  const account = await createAccount();
  const text = 'I found the ticket from our first film in my coat.\nI didn’t cry until the bus.';
  const entryId = await seedEntry(account, { text, tags: ['longing', 'sadness'] });
  await seedPhoto(account, entryId);
  await signIn(page, account);
  await openSettingsRow(page, 'Export my journal');
  await captureScreen(page, 'account-export');
  await updateDevSettings(page, { network: 'offline' });
  await pressControl(page, 'Make my copy');
  await captureScreen(page, 'account-export-incomplete');

  await updateDevSettings(page, { network: 'online' });
  await page.route(
    '**/media/*',
    async (route) => {
      await captureScreen(page, 'account-exporting');
      await route.continue();
    },
    { times: 1 },
  );
  await pressControl(page, 'Export again');
  await expect(findText(page, 'Everything is in it.')).toBeVisible();
  await captureScreen(page, 'account-export-ready');
  await openExportedJournal(page);
  await captureScreen(page, 'account-export-journal');
});

test('deletion and unknown credential', async ({ page, account }) => {
  await openSettingsRow(page, 'Delete my account');
  await captureScreen(page, 'account-delete');
  await pressControl(page, 'Delete everything');
  await captureScreen(page, 'account-delete-confirmation');
  await pressControl(page, 'Keep my account');
  await updateDevSettings(page, { network: 'offline' });
  await captureScreen(page, 'account-delete-offline');

  await updateDevSettings(page, { network: 'online' });
  await revokeKey(page, account);
  await captureScreen(page, 'sign-in-key-revoked');
});
