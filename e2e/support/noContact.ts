import type { Page } from '@playwright/test';

import type { NoContactPlanWrite } from '@/services/api';
import { toLocalDate } from '@/utils/dates';

import { buildSyncFields, pressControl, type TestAccount } from './fixtures';

/** Stores the account's plan on the server as another phone would. */
export async function seedPlan({ id, api }: TestAccount, fields: Partial<NoContactPlanWrite>) {
  const data: NoContactPlanWrite = {
    reasons: [],
    startDate: null,
    longestStreakDays: 0,
    localDate: toLocalDate(new Date()),
    ...buildSyncFields(),
    ...fields,
  };
  await api.put(`/no-contact-plans/${id}`, { data, failOnStatusCode: true });
}

/** Opens "Write it here instead" from Home and types `text`. */
export async function startUnsentMessage(page: Page, text: string) {
  await pressControl(page, /About to text them/);
  await pressControl(page, 'Write it here instead');
  await page.getByLabel('Unsent message').fill(text);
}
