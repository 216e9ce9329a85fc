import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { captureScreen } from '../support/captureScreen';
import {
  createAccount,
  expect,
  pressControl,
  signIn,
  test,
  updateDevSettings,
} from '../support/fixtures';
import { startEntry } from '../support/journal';
import {
  pressShutter,
  choosePhotos,
  exhaustUploadRetries,
  recordNote,
  startRecording,
} from '../support/media';

const SAMPLE_IMAGES = ['rose-sprig', 'stone-5-light', 'rose-red', 'stone-3-dark'];

async function chooseSamplePhotos(page: Page, count: number) {
  const jpegs = SAMPLE_IMAGES.slice(0, count).map((name) =>
    sharp(`assets/images/${name}.webp`).flatten({ background: 'wheat' }).jpeg().toBuffer(),
  );
  await choosePhotos(page, await Promise.all(jpegs));
}

test.beforeEach(async ({ page }) => signIn(page, await createAccount()));

test('voice note', async ({ page }) => {
  await startEntry(page, '');
  await captureScreen(page, 'editor-empty');
  await updateDevSettings(page, { network: 'offline', speechToText: 'failing' });
  await startRecording(page, 3);
  await captureScreen(page, 'editor-recording');
  await pressControl(page, 'Stop recording');
  await updateDevSettings(page, { network: 'online' });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'editor-transcription-failed');
  await updateDevSettings(page, { speechToText: 'working' });
  await page.route('**/transcribe', async (route) => {
    await captureScreen(page, 'editor-transcribing');
    await route.continue();
  });
  await pressControl(page, 'Try again');
  await expect(page.getByLabel('Entry text')).not.toBeEmpty({ timeout: 120_000 });
  await page.getByRole('slider').click();
  await captureScreen(page, 'editor-voice-note');
  await chooseSamplePhotos(page, 4);
  await expect(page.getByText(/up to 4 photos/)).toBeVisible();
  await captureScreen(page, 'editor-media-limit');
  await pressControl(page, 'Save');
  await captureScreen(page, 'entry-media');
  await pressControl(page, 'Open photo 2');
  await captureScreen(page, 'photo-viewer');
  await page.getByRole('img', { name: 'Photo 2 of 4' }).dblclick({ force: true });
  await captureScreen(page, 'photo-viewer-zoomed');
});

test('transcript overflow', async ({ page }) => {
  await startEntry(page, 'I keep going over it. '.repeat(455).slice(0, 9995));
  await captureScreen(page, 'editor-near-limit');
  await recordNote(page, 3);
  await page.getByText('What you said').scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-transcript-overflow');
});

test('uploads', async ({ page }) => {
  await page.clock.install();
  await updateDevSettings(page, { network: 'offline', mediaStorage: 'failing' });
  await startEntry(page, '');
  await chooseSamplePhotos(page, 1);
  await pressControl(page, 'Save');
  await captureScreen(page, 'entry-upload-pending');
  await updateDevSettings(page, { network: 'online' });
  await exhaustUploadRetries(page);
  await captureScreen(page, 'entry-upload-failed');
  await pressControl(page, 'Back');
  await pressControl(page, 'Journal', 'tab');
  await captureScreen(page, 'journal-photo-entry');
});

test('camera', async ({ page }) => {
  await page.context().grantPermissions(['camera']);
  await startEntry(page, '');
  await pressControl(page, 'Take a photo');
  await page.waitForFunction(() => document.querySelector('video')?.currentTime);
  await captureScreen(page, 'camera');
  await pressShutter(page);
  await captureScreen(page, 'camera-review');
});

test('denied permissions', async ({ page }) => {
  await updateDevSettings(page, { mediaPermissions: 'denied' });
  await startEntry(page, '');
  await pressControl(page, 'Say it instead');
  await captureScreen(page, 'editor-permissions-denied');
  await pressControl(page, 'Take a photo');
  await captureScreen(page, 'camera-denied');
});

test('full storage', async ({ page }) => {
  await startEntry(page, 'I found their jumper at the back of the wardrobe.');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage is full.', 'QuotaExceededError');
    };
  });
  await pressControl(page, 'Save');
  await captureScreen(page, 'editor-storage-full');
});
