import {
  expect,
  findText,
  listServerChanges,
  pressControl,
  test,
  updateDevSettings,
} from './support/fixtures';
import { addActiveDay, openTombstone, startBurial } from './support/tombstone';

test('acceptance 8: a buried label is listed on the stone', async ({ page }) => {
  await openTombstone(page);
  await expect(page.getByTestId('inscriptions')).toBeEmpty();

  await startBurial(page, 'the last voicemail');
  await pressControl(page, 'Bury it');

  await expect(page.getByRole('button', { name: 'Skip' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Bury something' })).toBeVisible();
  await expect(page.getByTestId('inscriptions')).toHaveText('the last voicemail');
  await expect(page.getByTestId('buried-item')).toContainText('the last voicemail');
});

test('acceptance 9: a check-in on a third day moves the stone to stage 2', async ({ page }) => {
  await openTombstone(page, { activeDayCount: 2 });
  await expect(findText(page, 'Stage 1 · Bare stone')).toBeVisible();

  await addActiveDay(page);
  await pressControl(page, /^Your stone/);

  await expect(findText(page, 'Stage 2 · First moss')).toBeVisible();
  await expect(findText(page, 'You came back on 3 days.')).toBeVisible();
});

test('an item buried offline, with the animation skipped, syncs later', async ({ page }) => {
  const account = await openTombstone(page);
  await updateDevSettings(page, { network: 'offline' });
  await startBurial(page, 'our Sunday table');
  await pressControl(page, 'Bury it');
  await pressControl(page, 'Skip');
  await expect(findText(page, 'Not backed up yet')).toBeVisible();

  await updateDevSettings(page, { network: 'online' });

  await expect(findText(page, 'Not backed up yet')).toBeHidden();
  expect(await listServerChanges(account)).toMatchObject([
    { type: 'buriedItem', record: { label: 'our Sunday table' } },
  ]);
});
