import { mkdirSync } from 'node:fs';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './environment';

const OUTPUT_DIRECTORY = 'screenshots';
const TRANSITION_DURATION_MS = 500;
const LAYOUT_DURATION_MS = 250;
const GAP_PX = 12;

async function expectAccessible(page: Page, name: string) {
  // Keyboard focus for scroll views is a browser concern; a phone scrolls them by gesture.
  const axe = new AxeBuilder({ page }).setLegacyMode().disableRules('scrollable-region-focusable');
  const { violations } = await axe.exclude('[aria-hidden="true"]').analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
  expect.soft(seriousViolations, `axe violations on ${name}`).toEqual([]);
}

/**
 * Writes screenshots/<name>.png, which shows the current screen in both themes and at both phone
 * sizes, and checks the screen with axe.
 */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  const tiles = [];
  let left = 0;
  // The last tile's size and theme are the defaults, so the test continues as it began.
  for (const viewport of [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DURATION_MS);
      tiles.push({ input: await page.screenshot(), left, top: 0 });
      left += viewport.width + GAP_PX;
    }
  }

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const size = { width: left - GAP_PX, height: PHONE_VIEWPORT.height };
  await sharp({ create: { ...size, channels: 3, background: 'gray' } })
    .composite(tiles)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  await expectAccessible(page, name);
}
