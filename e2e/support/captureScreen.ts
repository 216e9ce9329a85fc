import { mkdirSync } from 'node:fs';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './environment';

const OUTPUT_DIRECTORY = 'screenshots';
const TRANSITION_DURATION_MS = 500;
const LAYOUT_DURATION_MS = 250;
const GAP_PX = 12;
const MIN_TOUCH_TARGET_PX = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
const ROLE_SELECTORS = CONTROL_ROLES.map((role) => `[role="${role}"]`).join();
const CONTROL_SELECTOR = `#root :is(input, textarea, ${ROLE_SELECTORS}):not([aria-hidden="true"] *)`;

async function expectTouchTargetSizes(page: Page, name: string) {
  // Offset sizes ignore the transforms of press and entrance animations.
  const controls = await page.evaluate(
    (selector) =>
      Array.from(document.querySelectorAll<HTMLElement>(selector), (element) => ({
        label: element.ariaLabel ?? element.innerText,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    CONTROL_SELECTOR,
  );
  const undersizedControls = controls
    .filter(({ width, height }) => width > 0 && Math.min(width, height) < MIN_TOUCH_TARGET_PX)
    .map(({ label, width, height }) => `${label}: ${width}x${height}`);
  expect.soft(undersizedControls, `undersized touch targets on ${name}`).toEqual([]);
}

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
 * sizes. Checks the size of every touch target, and checks the screen with axe.
 */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  const tiles = [];
  let left = 0;
  // The last tile's size and theme are the defaults, so the test continues as it began.
  for (const viewport of [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]) {
    await page.setViewportSize(viewport);
    // A virtualized list resizes its rows one render after it has measured its own new width.
    await page.waitForTimeout(LAYOUT_DURATION_MS);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DURATION_MS);
      tiles.push({ input: await page.screenshot(), left, top: 0 });
      left += viewport.width + GAP_PX;
      if (viewport === PHONE_VIEWPORT) await expectAccessible(page, `${name} in ${colorScheme}`);
    }
    await expectTouchTargetSizes(page, `${name} at width ${viewport.width}`);
  }

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const size = { width: left - GAP_PX, height: PHONE_VIEWPORT.height };
  await sharp({ create: { ...size, channels: 3, background: 'gray' } })
    .composite(tiles)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}
