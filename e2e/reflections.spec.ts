import {
  createAccount,
  expect,
  findText,
  listServerChanges,
  openTestLogin,
  pressControl,
  signIn,
  test,
} from './support/fixtures';
import { openNewestEntry, writeEntry } from './support/journal';
import { openSeededEntry, requestReflection } from './support/reflections';
import { createSubscriber, setEntitlement } from './support/subscription';

const OVERTHINKING_ENTRIES = [
  'I was replaying our messages all night.',
  'Lay there REREADING her texts until the sun came up',
  'No sleep,  just going through our chat all night',
];

test('acceptance 6: the locked card opens the Paywall', async ({ page }) => {
  await openSeededEntry(page, await createAccount());

  await findText(page, 'There is more in these words.').click();

  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
});

test('acceptance 7: a reflection lists overthinking, however it is worded', async ({ page }) => {
  await signIn(page, await createSubscriber());

  for (const text of OVERTHINKING_ENTRIES) {
    await writeEntry(page, text);
    await requestReflection(page);

    await expect(page.getByTestId('reflection')).toContainText(
      /How you protected yourself\s*Overthinking/,
    );
    await pressControl(page, 'Back');
  }
});

test('a reflection on text with accents and emoji is current', async ({ page }) => {
  await openSeededEntry(page, await createSubscriber(), { text: 'Our café 🥀\nI’m so numb' });
  await requestReflection(page);

  await pressControl(page, /Numbing/);

  await expect(page.getByTestId('highlight').first()).toHaveText('I’m so numb');
  await expect(findText(page, 'Out of date')).toBeHidden();
});

test('an old reflection still opens after a lapse', async ({ page }) => {
  await signIn(page, await createAccount());
  await setEntitlement(page, 'active');
  await writeEntry(page, 'I feel numb.');
  await requestReflection(page);

  await setEntitlement(page, 'lapsed');
  await openNewestEntry(page);

  await expect(page.getByTestId('reflection')).toContainText('Numbing');
});

test('a report can remove the reflection', async ({ page }) => {
  const account = await createSubscriber();
  await openSeededEntry(page, account);
  await requestReflection(page);
  await pressControl(page, 'Report this reflection');
  await pressControl(page, 'It felt hurtful', 'radio');
  await pressControl(page, 'Remove it from my entry', 'switch');

  await pressControl(page, 'Send report');

  await expect(page.getByTestId('reflection')).toBeHidden();
  await expect
    .poll(async () => (await listServerChanges(account)).map(({ type }) => type))
    .toEqual(['entry', 'deletion']);
});

test('a top defense opens its entries', async ({ page }) => {
  await signIn(page, await openTestLogin('subscriber'));
  await pressControl(page, /Your patterns/);

  await pressControl(page, /^Overthinking/);
  await pressControl(page, /[ap]m.*Replaying the messages again/);

  await expect(page.getByTestId('reflection')).toContainText('Overthinking');
});
