import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import type { BuriedItemWrite } from '@/services/api';

import { buildSyncFields, createAccount, pressControl, signIn, type TestAccount } from './fixtures';
import { seedEntry } from './journal';

/** Stores one item a day on the server. The first label is yesterday's. */
async function seedBuriedItems({ api }: TestAccount, labels: string[]) {
  for (const [index, label] of labels.entries()) {
    const buriedAt = subDays(new Date(), index + 1).toISOString();
    const data: BuriedItemWrite = {
      label,
      buriedAt,
      localDate: buriedAt.slice(0, 10),
      ...buildSyncFields(),
    };
    await api.put(`/buried-items/${randomUUID()}`, { data, failOnStatusCode: true });
  }
}

/** Opens the Tombstone tab of a new account whose active days end yesterday. */
export async function openTombstone(
  page: Page,
  { activeDayCount = 0, labels = [] }: { activeDayCount?: number; labels?: string[] } = {},
) {
  const account = await createAccount();
  for (let dayOffset = 1; dayOffset <= activeDayCount; dayOffset += 1) {
    await seedEntry(account, { createdAt: subDays(new Date(), dayOffset).toISOString() });
  }
  await seedBuriedItems(account, labels);
  await signIn(page, account);
  await pressControl(page, 'Tombstone', 'tab');
  await page.getByRole('button', { name: 'Bury something' }).waitFor();
  return account;
}

export async function startBurial(page: Page, label: string) {
  await pressControl(page, 'Bury something');
  await page.getByLabel('Words for the stone').fill(label);
}

/** Checks in for today, which leaves `page` on Home. */
export async function addActiveDay(page: Page) {
  await pressControl(page, 'Home', 'tab');
  await pressControl(page, 'Check in');
  await pressControl(page, 'Heavy', 'radio');
  await pressControl(page, 'Longing', 'checkbox');
  await pressControl(page, 'Save check-in');
  await pressControl(page, 'Done');
}
