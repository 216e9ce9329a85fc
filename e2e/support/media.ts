import type { Page } from '@playwright/test';

import { expect, listServerChanges, pressControl, type TestAccount } from './fixtures';

const HAVE_ENOUGH_DATA = 4;

/** Records from Chromium's microphone, which plays the speech fixture in a loop. */
export async function startRecording(page: Page, minDurationSec: number) {
  await page.context().grantPermissions(['microphone']);
  await pressControl(page, 'Say it instead');
  await expect
    .poll(async () => Number((await page.getByRole('timer').innerText()).split(':')[1]), {
      intervals: [200],
    })
    .toBeGreaterThanOrEqual(minDurationSec);
}

export async function recordNote(page: Page, minDurationSec: number) {
  await startRecording(page, minDurationSec);
  await pressControl(page, 'Stop recording');
}

export async function choosePhotos(page: Page, jpegs: Buffer[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose a photo');
  const files = jpegs.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await fileChooser).setFiles(files);
}

/** Waits until the server has exactly one media record, and returns it. */
export async function waitForServerMedia(account: TestAccount) {
  async function listMedia() {
    const changes = await listServerChanges(account);
    return changes.flatMap((change) => (change.type === 'media' ? [change.record] : []));
  }
  await expect.poll(listMedia).toHaveLength(1);
  return (await listMedia())[0]!;
}

/** Skips the backoff delays until an upload has failed. The test must install `page.clock`. */
export async function exhaustUploadRetries(page: Page) {
  await expect(async () => {
    await page.clock.fastForward(4000);
    await expect(page.getByText(/We couldn’t back up/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
}

/** In a browser, expo-camera reports that it is ready before the first frame arrives. */
export async function pressShutter(page: Page) {
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await pressControl(page, 'Take the photo');
}
