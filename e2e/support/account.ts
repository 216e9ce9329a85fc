import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { unzipSync } from 'fflate';
import sharp from 'sharp';

import { enterBirthYear } from './firstRun';
import { openApp, pressControl, test, type TestAccount } from './fixtures';
import { seedEntry } from './journal';

const SEED_BATCH_SIZE = 4;

export async function openKeyEntry(page: Page) {
  await openApp(page);
  await enterBirthYear(page, 1996);
  await pressControl(page, 'I have a recovery key');
}

export async function submitKey(page: Page, recoveryKey: string) {
  await page.getByRole('textbox', { name: 'Recovery key' }).fill(recoveryKey);
  await pressControl(page, 'Open my journal');
}

/** Returns the ids, oldest first. Small batches leave database connections for parallel tests. */
export async function seedDailyEntries(account: TestAccount, startDate: Date, entryCount: number) {
  const timestamps = Array.from({ length: entryCount }, (_, dayIndex) =>
    addDays(startDate, dayIndex).toISOString(),
  );
  const entryIds: string[] = [];
  while (timestamps.length > 0) {
    const batch = timestamps.splice(0, SEED_BATCH_SIZE);
    const requests = batch.map((createdAt) => seedEntry(account, { createdAt }));
    entryIds.push(...(await Promise.all(requests)));
  }
  return entryIds;
}

/** Uploads a photo as another phone would. */
export async function seedPhoto({ api }: TestAccount, entryId: string) {
  const buffer = await sharp('assets/images/icon.png').resize(400, 300).jpeg().toBuffer();
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
  const multipart = { id: randomUUID(), kind: 'photo', entryId, file };
  await api.post('/media', { multipart, failOnStatusCode: true });
}

/** Replaces the key as another phone would, and opens the unknown-credential screen on `page`. */
export async function revokeKey(page: Page, account: TestAccount) {
  const credential = `Z${account.credential.slice(1)}`;
  await account.api.put('/me/credential', { data: { credential }, failOnStatusCode: true });
  await page.evaluate(() => devControls.restartApp());
  await pressControl(page, 'Sign in');
  await pressControl(page, 'Sign in again');
  return credential;
}

/** Downloads and extracts the finished export, opens its journal in `page`, and returns its files. */
export async function openExportedJournal(page: Page) {
  const download = page.waitForEvent('download');
  await pressControl(page, 'Save or share');
  const archivePath = test.info().outputPath('export.zip');
  await (await download).saveAs(archivePath);
  const files = unzipSync(readFileSync(archivePath));
  const outputDirectory = test.info().outputPath('export');
  for (const [path, bytes] of Object.entries(files)) {
    mkdirSync(dirname(join(outputDirectory, path)), { recursive: true });
    writeFileSync(join(outputDirectory, path), bytes);
  }
  await page.goto(pathToFileURL(join(outputDirectory, 'journal.html')).href);
  return files;
}
