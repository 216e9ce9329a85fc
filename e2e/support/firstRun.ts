import type { Page } from '@playwright/test';

import { expect, openApp, pressControl } from './fixtures';

export async function enterBirthYear(page: Page, birthYear: number) {
  await page.getByLabel('The year you were born').fill(String(birthYear));
  await pressControl(page, 'Continue');
}

/** Passes the age gate on a fresh install and signs in, which leaves `page` on Onboarding. */
export async function signUp(page: Page) {
  await openApp(page);
  await enterBirthYear(page, 1996);
  await pressControl(page, 'Sign in');
}

export async function skipOnboarding(page: Page) {
  const progress = page.getByRole('progressbar', { name: /^Step/ });
  const stepCount = Number(await progress.getAttribute('aria-valuemax'));
  for (let step = 1; step <= stepCount; step += 1) {
    await expect(progress).toHaveAttribute('aria-valuenow', String(step));
    await pressControl(page, 'Skip');
  }
}
