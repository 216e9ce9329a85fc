import sharp from 'sharp';

import { STAGE_THRESHOLD_DAYS, TOMBSTONE_STAGES } from '@/features/strength/computeStrength';

import { captureFrames } from '../support/captureFrames';
import { captureScreen } from '../support/captureScreen';
import { expect, findText, pressControl, test } from '../support/fixtures';
import { choosePhotos, waitForServerMedia } from '../support/media';
import { addActiveDay, openTombstone, startBurial } from '../support/tombstone';

const LABELS = ['our Sunday table', '“maybe one day”', 'the trip to Lisbon we never took'];
const LONGEST_LABEL = ''.padEnd(280, 'Everything I wanted to say on the platform that night. ');
const UNUSUAL_LABELS = ['J', '💔🥀👩‍❤️‍👨', 'الرسالة الأخيرة التي لم أرسلها إليك أبدًا', 'השיר שלנו'];

test('unmarked stone and the form', async ({ page }) => {
  await openTombstone(page);
  await captureScreen(page, 'tombstone-unmarked');
  await startBurial(page, 'the last voicemail');
  await captureScreen(page, 'bury-text');
});

for (const stage of TOMBSTONE_STAGES) {
  test(`stage ${stage}`, async ({ page }) => {
    const activeDayCount = STAGE_THRESHOLD_DAYS[stage] + stage * stage;
    await openTombstone(page, { activeDayCount, labels: ['the last voicemail', ...LABELS] });
    await captureScreen(page, `tombstone-stage-${stage}`);
  });
}

for (const [name, media] of [
  ['dark', { colorScheme: 'dark' }],
  ['light', { colorScheme: 'light' }],
  ['reduced-motion', { reducedMotion: 'reduce' }],
] as const) {
  test(`burial frames, ${name}`, async ({ page }) => {
    await page.emulateMedia(media);
    await page.clock.install();
    await openTombstone(page, { activeDayCount: 30, labels: LABELS.slice(0, 2) });
    await startBurial(page, 'the last voicemail');
    await captureFrames(page, `tombstone-burial-${name}`, () => pressControl(page, 'Bury it'));
  });
}

test('new stage', async ({ page }) => {
  await page.clock.install();
  await openTombstone(page, { activeDayCount: 29, labels: LABELS });
  await addActiveDay(page);
  await captureFrames(page, 'tombstone-growth', () => pressControl(page, 'Tombstone', 'tab'));
  await captureScreen(page, 'tombstone-new-stage');
});

test('longest label', async ({ page }) => {
  await openTombstone(page, { labels: [LONGEST_LABEL] });
  await captureScreen(page, 'tombstone-longest-label');
  await page.getByTestId('buried-item').click();
  await captureScreen(page, 'buried-item-longest-label');
});

test('500 items with unusual labels', async ({ page }) => {
  test.slow();
  const labels = Array.from({ length: 63 }, () => [...UNUSUAL_LABELS, LONGEST_LABEL, ...LABELS]);
  await openTombstone(page, { activeDayCount: 60, labels: labels.flat().slice(0, 500) });
  await captureScreen(page, 'tombstone-500-items');
  await page.getByTestId('buried-item').first().hover();
  await page.mouse.wheel(0, 100_000);
  await captureScreen(page, 'tombstone-500-items-scrolled');
  expect(await page.getByTestId('buried-item').count()).toBeLessThan(60);
});

test('buried entry', async ({ page }) => {
  await openTombstone(page, { activeDayCount: 1 });
  await pressControl(page, 'Journal', 'tab');
  await findText(page, 'The flat is quiet.').click();
  await pressControl(page, 'Bury at the tombstone');
  await captureScreen(page, 'bury-entry');
  await pressControl(page, 'Bury it');
  await pressControl(page, 'Skip');
  await page.getByTestId('buried-item').click();
  await captureScreen(page, 'buried-item-entry');
});

test('buried photo', async ({ page }) => {
  await page.clock.install();
  const account = await openTombstone(page, { activeDayCount: 3 });
  await startBurial(page, 'the rose they gave me');
  await choosePhotos(page, [await sharp('assets/images/icon.png').jpeg().toBuffer()]);
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await captureScreen(page, 'bury-photo');
  await captureFrames(page, 'tombstone-burial-photo', () => pressControl(page, 'Bury it'));
  await waitForServerMedia(account);
  await page.getByTestId('buried-item').click();
  await captureScreen(page, 'buried-item-photo-covered');
  await pressControl(page, /This photo is covered/);
  await captureScreen(page, 'buried-item-photo');
});
