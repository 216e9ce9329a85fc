import {
  createAccount,
  expect,
  findText,
  listServerChanges,
  pressControl,
  signIn,
  test,
  updateDevSettings,
} from './support/fixtures';
import {
  listServerEntries,
  openNewestEntry,
  seedEntry,
  startEntry,
  writeEntry,
} from './support/journal';

test('acceptance 3: an entry saved offline syncs on reconnect and loses its marker', async ({
  page,
  context,
  account,
}) => {
  await pressControl(page, 'Journal', 'tab');
  await context.setOffline(true);
  await writeEntry(page, 'Written above the clouds.');
  await pressControl(page, 'Back');
  await expect(page.getByTestId('entry-card')).toContainText('Not backed up yet');

  await context.setOffline(false);

  await expect(page.getByTestId('entry-card')).not.toContainText('Not backed up yet');
  expect(await listServerEntries(account)).toMatchObject([{ text: 'Written above the clouds.' }]);
});

test('a check-in reaches the server', async ({ page, account }) => {
  await pressControl(page, 'Check in');
  await pressControl(page, 'Heavy', 'radio');
  await pressControl(page, 'Sadness', 'checkbox');

  await pressControl(page, 'Save check-in');

  await expect
    .poll(() => listServerChanges(account))
    .toMatchObject([{ type: 'checkIn', record: { mood: 2, tags: ['sadness'], note: null } }]);
});

test('closing the app in the middle of an entry restores the draft', async ({ page }) => {
  await signIn(page, await createAccount());
  await startEntry(page, 'I was about to say');
  await expect(findText(page, 'Draft saved')).toBeVisible();

  await page.reload();
  await pressControl(page, 'Write your first entry');

  await expect(page.getByLabel('Entry text')).toHaveValue('I was about to say');
});

test('an entry written with an expired token syncs after signing in again', async ({
  page,
  account,
}) => {
  await page.evaluate(() => devControls.expireToken());
  await expect(findText(page, 'Please sign in again.')).toBeVisible();
  await writeEntry(page, 'Still here.');
  await pressControl(page, 'Back');

  await pressControl(page, 'Sign in');
  await pressControl(page, 'Sign in again');

  await expect.poll(() => listServerEntries(account)).toMatchObject([{ text: 'Still here.' }]);
});

test('a lost response creates no duplicate', async ({ page, account }) => {
  await page.route(
    '**/entries/*',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const retryResponse = page.waitForResponse('**/entries/*');

  await writeEntry(page, 'Only once.');
  await retryResponse;

  expect(await listServerEntries(account)).toMatchObject([{ text: 'Only once.' }]);
});

test('an entry edited on two phones is kept in both versions', async ({ page }) => {
  const account = await createAccount();
  const entryId = await seedEntry(account, { text: 'First words.' });
  const [original] = await listServerEntries(account);
  await signIn(page, account);
  await updateDevSettings(page, { network: 'offline' });
  await seedEntry(account, { text: 'From the tablet.', baseRevision: original!.revision }, entryId);
  await openNewestEntry(page);
  await pressControl(page, 'Edit entry');
  await page.getByLabel('Entry text').fill('From the phone.');
  await pressControl(page, 'Save');

  await updateDevSettings(page, { network: 'online' });

  await expect
    .poll(() => listServerEntries(account))
    .toMatchObject([{ text: 'From the tablet.' }, { text: 'From the phone.' }]);
});
