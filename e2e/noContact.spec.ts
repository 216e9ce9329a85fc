import {
  expect,
  listServerChanges,
  pressControl,
  signIn,
  test,
  findText,
} from './support/fixtures';
import { startUnsentMessage } from './support/noContact';

test('a long unsent message is buried whole', async ({ page, account }) => {
  const text = 'I keep picking up the phone to tell you things. '.repeat(10).trim();
  await startUnsentMessage(page, text);
  await pressControl(page, 'Done');

  await pressControl(page, /Bury it at the stone/);

  await expect(page.getByRole('tab', { name: 'Tombstone', selected: true })).toBeVisible();
  await expect
    .poll(() => listServerChanges(account))
    .toMatchObject([{ type: 'entry', record: { text } }, { type: 'buriedItem' }]);
});

test('a reason is restored on a new phone', async ({ page, account }) => {
  await pressControl(page, /About to text them/);
  await pressControl(page, 'Remind me why');
  await pressControl(page, 'Add a reason');
  await page.getByLabel('Your reason').fill('I was always waiting.');
  await pressControl(page, 'Save reason');
  await expect.poll(() => listServerChanges(account)).toHaveLength(1);

  await signIn(page, account);
  await pressControl(page, /About to text them/);
  await pressControl(page, 'Remind me why');

  await expect(findText(page, 'I was always waiting.')).toBeVisible();
});
