import sharp from 'sharp';

import {
  expect,
  findText,
  pressControl,
  signIn,
  test,
  updateDevSettings,
} from './support/fixtures';
import { openNewestEntry, startEntry } from './support/journal';
import {
  pressShutter,
  choosePhotos,
  exhaustUploadRetries,
  recordNote,
  waitForServerMedia,
} from './support/media';

/** A phone's portrait photo: landscape pixels, an orientation tag and GPS tags. */
function createPhoneJpeg() {
  return sharp({ create: { width: 3000, height: 1500, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 26/1' } })
    .jpeg()
    .toBuffer();
}

test('acceptance 4: a voice note is transcribed into the text and plays back', async ({
  page,
  account,
}) => {
  await startEntry(page, '');

  await recordNote(page, 10);
  await pressControl(page, 'Save');

  await expect(page.getByRole('button', { name: 'Edit entry' })).toBeVisible();
  await expect(findText(page, /every night|by the river/)).toBeVisible({ timeout: 60_000 });
  await pressControl(page, 'Play voice note');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', /^[2-9]$/);
  expect(await waitForServerMedia(account)).toMatchObject({ kind: 'voice' });
});

test('another phone downloads a voice note and seeks in it', async ({ page, account }) => {
  await startEntry(page, 'Listen to this.');
  await recordNote(page, 3);
  await pressControl(page, 'Save');
  await waitForServerMedia(account);
  await signIn(page, account);
  await page.evaluate(() => caches.delete('files'));
  await openNewestEntry(page);

  await page.getByRole('slider').click();

  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
});

test('a photo is upright, resized and free of EXIF data on the phone', async ({
  page,
  account,
}) => {
  await startEntry(page, '');
  await choosePhotos(page, [await createPhoneJpeg()]);
  await pressControl(page, 'Save');
  await waitForServerMedia(account);

  await pressControl(page, 'Open photo');

  const bytes = await page
    .getByRole('img', { name: 'Your photo' })
    .evaluate(async (image: HTMLImageElement) => [
      ...new Uint8Array(await (await fetch(image.src)).arrayBuffer()),
    ]);
  const { width, height, exif } = await sharp(Buffer.from(bytes)).metadata();
  expect({ width, height, exif }).toEqual({ width: 1024, height: 2048, exif: undefined });
});

test('a photo from the camera is uploaded', async ({ page, account }) => {
  await page.context().grantPermissions(['camera']);
  await startEntry(page, '');

  await pressControl(page, 'Take a photo');
  await pressShutter(page);
  await pressControl(page, 'Use photo');
  await pressControl(page, 'Save');

  expect(await waitForServerMedia(account)).toMatchObject({ kind: 'photo' });
});

test('an upload fails while storage is down, and Retry completes it', async ({ page, account }) => {
  await page.clock.install();
  await updateDevSettings(page, { mediaStorage: 'failing' });
  await startEntry(page, 'The last picture of us.');
  await choosePhotos(page, [await createPhoneJpeg()]);
  await pressControl(page, 'Save');
  await exhaustUploadRetries(page);

  await updateDevSettings(page, { mediaStorage: 'working' });
  await pressControl(page, 'Retry');

  expect(await waitForServerMedia(account)).toMatchObject({ kind: 'photo' });
  await expect(findText(page, /back(ing)? up/i)).toBeHidden();
});
