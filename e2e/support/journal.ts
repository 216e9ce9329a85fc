import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { EntryWrite } from '@/services/api';

import { buildSyncFields, listServerChanges, pressControl, type TestAccount } from './fixtures';

/** Opens the editor from Home or the Journal and types `text`. */
export async function startEntry(page: Page, text: string) {
  await pressControl(page, /^Write( your first entry)?$/);
  await page.getByLabel('Entry text').fill(text);
}

/** Writes and saves an entry, which leaves `page` on Entry detail. */
export async function writeEntry(page: Page, text: string, tagLabels: string[] = []) {
  await startEntry(page, text);
  for (const label of tagLabels) await pressControl(page, label, 'checkbox');
  await pressControl(page, 'Save');
}

/** Stores an entry on the server as another phone would, and returns its id. */
export async function seedEntry(
  { api }: TestAccount,
  fields: Partial<EntryWrite> = {},
  id: string = randomUUID(),
) {
  const { createdAt = new Date().toISOString() } = fields;
  const data: EntryWrite = {
    text: 'The flat is quiet.',
    tags: [],
    transcript: null,
    riskFlag: false,
    createdAt,
    localDate: createdAt.slice(0, 10),
    ...buildSyncFields(),
    ...fields,
  };
  await api.put(`/entries/${id}`, { data, failOnStatusCode: true });
  return id;
}

export async function listServerEntries(account: TestAccount) {
  const changes = await listServerChanges(account);
  return changes.flatMap((change) => (change.type === 'entry' ? [change.record] : []));
}

export async function openNewestEntry(page: Page) {
  await pressControl(page, 'Journal', 'tab');
  await page.getByTestId('entry-card').first().click();
}
