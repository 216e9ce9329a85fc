import { mkdirSync } from 'node:fs';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { PHONE_VIEWPORT } from './environment';

const FRAME_COUNT = 18;
const FRAME_INTERVAL_MS = 220;
const FRAME_AREA = { x: 0, y: 0, width: PHONE_VIEWPORT.width, height: 540 };
const COLUMN_COUNT = 6;
const PAUSE_DELAY_MS = 5000;

/**
 * Writes screenshots/<name>.png, a grid of frames from the animation that `startAnimation` starts.
 * `page.clock` must be installed before the app loads.
 */
export async function captureFrames(page: Page, name: string, startAnimation: () => Promise<void>) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_DELAY_MS);
  await startAnimation();
  const frames = [];
  for (let index = 0; index < FRAME_COUNT; index += 1) {
    await page.clock.runFor(FRAME_INTERVAL_MS);
    frames.push(await page.screenshot({ clip: FRAME_AREA }));
  }
  await page.clock.resume();

  mkdirSync('screenshots', { recursive: true });
  await sharp(frames, { join: { across: COLUMN_COUNT } }).toFile(`screenshots/${name}.png`);
}
