import type { Page } from '@playwright/test';

import { pressControl } from './fixtures';

/** Opens Settings from Home and presses the row with `name`. */
export async function openSettingsRow(page: Page, name: string | RegExp) {
  await pressControl(page, 'Settings');
  await pressControl(page, name);
}
