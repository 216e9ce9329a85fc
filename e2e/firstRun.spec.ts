import { API_URL } from './support/environment';
import { enterBirthYear, signUp, skipOnboarding } from './support/firstRun';
import { expect, findText, openAccount, openApp, pressControl, test } from './support/fixtures';
import { listServerEntries, writeEntry } from './support/journal';

test('acceptance 1: a 16-year-old is refused, with no request sent and nothing stored', async ({
  page,
}) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await openApp(page);

  await enterBirthYear(page, new Date().getFullYear() - 16);

  await expect(findText(page, 'Mossrose is for adults.')).toBeVisible();
  expect(requestUrls.filter((url) => url.startsWith(API_URL))).toEqual([]);
  const storedKeys = await page.evaluate(() => Object.keys(localStorage));
  expect(storedKeys.filter((key) => key !== 'dev:settings')).toEqual([]);
});

test('acceptance 2: a first entry leads the Journal, scores 3 and reaches the server', async ({
  page,
}) => {
  await signUp(page);
  await skipOnboarding(page);

  await writeEntry(page, 'I still set out two cups.', ['Longing']);
  await pressControl(page, 'Back');

  await expect(page.getByTestId('strength-value')).toHaveText('3');
  await pressControl(page, 'Journal', 'tab');
  await expect(page.getByTestId('entry-card').first()).toContainText('I still set out two cups.');
  const credential = await page.evaluate(() => localStorage.getItem('secure:credential'));
  const account = await openAccount(credential!);
  await expect
    .poll(() => listServerEntries(account))
    .toMatchObject([{ text: 'I still set out two cups.', tags: ['longing'] }]);
});
