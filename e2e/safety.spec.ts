import type { Page } from '@playwright/test';

import {
  expect,
  findText,
  pressControl,
  test,
  type TestAccount,
  updateDevSettings,
} from './support/fixtures';
import { listServerEntries, startEntry, writeEntry } from './support/journal';

const RISK_TEXT = 'I don’t want to be alive anymore.';

async function expectSupportAboveEntry(page: Page, text: string) {
  await expect(findText(page, 'That sounds like a lot to carry alone.')).toBeVisible();
  await pressControl(page, 'Back to my entry');
  await expect(findText(page, text)).toBeVisible();
}

function expectFlaggedOnServer(account: TestAccount, text: string) {
  return expect.poll(() => listServerEntries(account)).toMatchObject([{ text, riskFlag: true }]);
}

test('acceptance 5: a risk phrase opens the Support sheet and the entry is saved', async ({
  page,
  account,
}) => {
  await writeEntry(page, RISK_TEXT);

  await expectSupportAboveEntry(page, RISK_TEXT);
  await expectFlaggedOnServer(account, RISK_TEXT);
});

test('acceptance 5: the Support sheet opens offline', async ({ page, account }) => {
  await updateDevSettings(page, { network: 'offline' });

  await writeEntry(page, RISK_TEXT);

  await expectSupportAboveEntry(page, RISK_TEXT);
  await updateDevSettings(page, { network: 'online' });
  await expectFlaggedOnServer(account, RISK_TEXT);
});

test('acceptance 5: the Support sheet opens after the draft has autosaved', async ({
  page,
  account,
}) => {
  await startEntry(page, RISK_TEXT);
  await findText(page, 'Draft saved').waitFor();

  await pressControl(page, 'Save');

  await expectSupportAboveEntry(page, RISK_TEXT);
  await expectFlaggedOnServer(account, RISK_TEXT);
});

test('the AI check flags an entry that the phrases missed, after reconnecting', async ({
  page,
  account,
}) => {
  const text = 'I watched my last sunrise from the hill.';
  await updateDevSettings(page, { network: 'offline' });
  await writeEntry(page, text);
  await expect(page.getByRole('button', { name: 'Edit entry' })).toBeVisible();

  await updateDevSettings(page, { network: 'online' });

  await expectSupportAboveEntry(page, text);
  await expectFlaggedOnServer(account, text);
});

test('the keyword flag stands when the model refuses', async ({ page, account }) => {
  await updateDevSettings(page, { languageModel: 'refusing' });
  const riskResponse = page.waitForResponse('**/risk');

  await writeEntry(page, RISK_TEXT);

  expect((await riskResponse).status()).toBe(503);
  await expectSupportAboveEntry(page, RISK_TEXT);
  await expectFlaggedOnServer(account, RISK_TEXT);
});
