import { createAccount, expect, pressControl, signIn, test as baseTest } from './support/fixtures';
import { IsolatedServer } from './support/IsolatedServer';
import { listServerEntries, seedEntry, startEntry } from './support/journal';
import { choosePhotos, waitForServerMedia } from './support/media';

const test = baseTest.extend<{ server: IsolatedServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  server: async ({}, runTest, testInfo) => {
    const server = new IsolatedServer(testInfo.outputPath());
    try {
      await server.createStorage();
      await server.startApi();
      await runTest(server);
    } finally {
      await server.stopApi();
      await server.dropDatabase();
    }
  },
});

test('the app uploads what the server lost in a restore from an older backup', async ({
  page,
  context,
  server,
}) => {
  test.slow();
  const account = await createAccount({ hasAiConsent: false }, server.url);
  await seedEntry(account, { text: 'In the backup.' });
  const editedId = await seedEntry(account, { text: 'The first wording.' });
  const deletedId = await seedEntry(account, { text: 'Deleted after the backup.' });
  await server.createBackup();
  await seedEntry(account, { text: 'Edited after the backup.', baseRevision: 2 }, editedId);
  await account.api.delete(`/entries/${deletedId}`, { failOnStatusCode: true });
  await signIn(page, account);
  await pressControl(page, 'Journal', 'tab');
  await expect(page.getByTestId('entry-card')).toHaveCount(2);
  await startEntry(page, 'Written after the backup.');
  await choosePhotos(page, [await page.screenshot({ type: 'jpeg' })]);
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toBeVisible();
  await pressControl(page, 'Save');
  const photo = await waitForServerMedia(account);
  await context.setOffline(true);
  await server.restoreBackup();
  await expect(await account.api.get(photo.remoteUrl)).not.toBeOK();

  await context.setOffline(false);

  await expect
    .poll(async () => (await listServerEntries(account)).map(({ text }) => text).sort())
    .toEqual(['Edited after the backup.', 'In the backup.', 'Written after the backup.']);
  await expect.poll(async () => (await account.api.get(photo.remoteUrl)).status()).toBe(200);
});
