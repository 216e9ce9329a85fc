import type { Page } from '@playwright/test';

import type { EntryWrite } from '@/services/api';

import { expect, pressControl, signIn, type TestAccount } from './fixtures';
import { openNewestEntry, seedEntry } from './journal';

/** Stores an entry and opens its Entry detail. Returns the entry's id. */
export async function openSeededEntry(
  page: Page,
  account: TestAccount,
  fields: Partial<EntryWrite> = {},
) {
  const entryId = await seedEntry(account, fields);
  await signIn(page, account);
  await openNewestEntry(page);
  return entryId;
}

export async function requestReflection(page: Page) {
  await pressControl(page, 'Reflect on this entry');
  await expect(page.getByTestId('reflection')).toBeVisible();
}
