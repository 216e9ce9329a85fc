import { captureScreen } from '../support/captureScreen';
import {
  createAccount,
  openTestLogin,
  pressControl,
  signIn,
  test,
  updateDevSettings,
} from '../support/fixtures';
import { startEntry, writeEntry } from '../support/journal';

test('journal with history', async ({ page }) => {
  await signIn(page, await openTestLogin('subscriber'));
  await pressControl(page, 'Journal', 'tab');
  await captureScreen(page, 'journal');
  await pressControl(page, 'Sadness', 'radio');
  await captureScreen(page, 'journal-filtered');
});

test('journal search', async ({ page }) => {
  await signIn(page, await openTestLogin('subscriber'));
  await pressControl(page, 'Journal', 'tab');
  await pressControl(page, 'Search');
  await page.getByLabel('Search your journal').fill('night');
  await captureScreen(page, 'journal-search');
  await page.getByLabel('Search your journal').fill('zeppelin');
  await captureScreen(page, 'journal-no-match');
});

test('journal calendar', async ({ page }) => {
  await signIn(page, await openTestLogin('subscriber'));
  await pressControl(page, 'Journal', 'tab');
  await pressControl(page, 'Calendar');
  await captureScreen(page, 'calendar-today');
  await pressControl(page, 'Previous month');
  await captureScreen(page, 'calendar');
});

test('rejected entry', async ({ page }) => {
  await signIn(page, await createAccount());
  await page.route('**/entries/*', (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), tags: ['unknown'] } }),
  );
  await writeEntry(page, 'Three years, and I got a ten minute phone call.', ['Anger']);
  await pressControl(page, 'Back');
  await pressControl(page, 'Journal', 'tab');
  await captureScreen(page, 'journal-sync-rejected');
});

test('first entry', async ({ page }) => {
  await signIn(page, await createAccount());
  await pressControl(page, 'Journal', 'tab');
  await captureScreen(page, 'journal-empty');
  await startEntry(
    page,
    'Replayed our messages all night again, looking for the sentence where it went wrong.',
  );
  await pressControl(page, 'Heartbreak', 'checkbox');
  await captureScreen(page, 'editor');
  await pressControl(page, 'Close');
  await captureScreen(page, 'journal-draft');
  await pressControl(page, /Continue your draft/);
  await captureScreen(page, 'editor-draft-restored');
  await updateDevSettings(page, { network: 'offline' });
  await pressControl(page, 'Save');
  await captureScreen(page, 'entry');
  await pressControl(page, 'Delete entry');
  await captureScreen(page, 'entry-delete-confirmation');
  await pressControl(page, 'Keep it');
  await pressControl(page, 'Back');
  await captureScreen(page, 'journal-not-synced');
});
