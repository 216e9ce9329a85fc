import type { Page } from '@playwright/test';
import { strFromU8 } from 'fflate';

import {
  openExportedJournal,
  openKeyEntry,
  revokeKey,
  seedDailyEntries,
  seedPhoto,
  submitKey,
} from './support/account';
import { enterBirthYear, skipOnboarding } from './support/firstRun';
import { createAccount, expect, findText, pressControl, signIn, test } from './support/fixtures';
import { openNewestEntry, seedEntry } from './support/journal';
import { openSettingsRow } from './support/settings';

async function signInWithPhotoEntry(page: Page, text = 'The flat is quiet.') {
  const account = await createAccount();
  await seedPhoto(account, await seedEntry(account, { text }));
  await signIn(page, account);
  return account;
}

async function openNewestPhoto(page: Page) {
  await openNewestEntry(page);
  const photo = page.getByRole('button', { name: /^Open photo/ }).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 400);
}

async function expectEmptyAppAfterSignIn(page: Page) {
  await enterBirthYear(page, 1996);
  await pressControl(page, 'Sign in');
  await skipOnboarding(page);
  await expect(page.getByRole('button', { name: 'Write your first entry' })).toBeVisible();
  await expect(page.getByTestId('strength-value')).toHaveText('0');
}

test('acceptance 12: after deleting the account, signing in starts with an empty app', async ({
  page,
}) => {
  const account = await signInWithPhotoEntry(page);

  await openSettingsRow(page, 'Delete my account');
  await pressControl(page, 'Delete everything');
  await pressControl(page, 'Delete for good');

  await expect(page.getByLabel('The year you were born')).toBeVisible();
  expect((await account.api.get('/me')).status()).toBe(401);
  await expectEmptyAppAfterSignIn(page);
});

test('a second phone restores 300 entries and a photo from a lower-case key with spaces', async ({
  page,
  account,
  browser,
}) => {
  await openSettingsRow(page, 'Recovery key');
  await pressControl(page, 'Show my key');
  // The entries run from September 2024 to June 2025.
  const entryIds = await seedDailyEntries(account, new Date('2024-09-01T12:00Z'), 300);
  await seedPhoto(account, entryIds.at(-1)!);
  await pressControl(page, 'Replace my key');
  await pressControl(page, 'Replace it');
  await expect(page.getByText('This is your new key.')).toBeVisible();
  const recoveryKey = await page.getByTestId('recovery-key').innerText();
  await page.close();
  const secondPage = await (await browser.newContext()).newPage();

  await openKeyEntry(secondPage);
  await submitKey(secondPage, recoveryKey.toLowerCase().replace(/\s+/g, ' '));

  await expect(secondPage.getByTestId('strength-value')).toBeVisible();
  await openNewestPhoto(secondPage);
  // Offline, the export counts only what this phone has stored.
  await secondPage.context().setOffline(true);
  await secondPage.evaluate(() => devControls.restartApp());
  await openSettingsRow(secondPage, 'Export my journal');
  await pressControl(secondPage, 'Make my copy');
  await expect(findText(secondPage, '300 entries, 1 photo')).toBeVisible();
  await secondPage.context().close();
});

test('an export has the counts of the account and shows markup as text', async ({ page }) => {
  const text = '<script>document.body.remove()</script> & "more"';
  const account = await signInWithPhotoEntry(page, text);
  await seedEntry(account);
  await account.api.post('/feedback', { data: { message: 'Thank you.' } });

  await openSettingsRow(page, 'Export my journal');
  await pressControl(page, 'Make my copy');
  const files = await openExportedJournal(page);

  expect(JSON.parse(strFromU8(files['data.json']!))).toMatchObject({
    formatVersion: 1,
    omissions: [],
    records: { entry: [{ text }, {}], media: [{ kind: 'photo' }] },
    activity: { feedback: [{ message: 'Thank you.' }] },
  });
  await expect(page.getByText(text)).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(2);
  await expect(page.getByRole('img')).toHaveJSProperty('naturalWidth', 400);
});

test('after sign-out the next user sees nothing of the previous one', async ({ page }) => {
  const account = await signInWithPhotoEntry(page);
  await openNewestPhoto(page);
  await page.reload();

  await openSettingsRow(page, 'Sign out');
  await pressControl(page, 'Sign out of this phone');
  await pressControl(page, 'Erase and sign out');

  await expectEmptyAppAfterSignIn(page);
  const deviceContents = await page.evaluate(async () => {
    const fileRequests = await (await caches.open('files')).keys();
    return JSON.stringify([localStorage, fileRequests.map(({ url }) => url)]);
  });
  expect(deviceContents).not.toMatch(
    new RegExp(`${account.id}|${account.credential}|flat is quiet`),
  );
});

test('a phone whose key was replaced signs in again with the new key', async ({
  page,
  account,
}) => {
  const credential = await revokeKey(page, account);

  await pressControl(page, 'Enter my new key');
  await submitKey(page, credential);

  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  await expect(findText(page, /Please sign in again/)).toBeHidden();
});
