import type { Page } from '@playwright/test';

import type { Profile, ProfileUpdate } from '@/services/api';

import { createAccount, expect, updateDevSettings } from './fixtures';
import { openSettingsRow } from './settings';

/** Creates a new account that is a subscriber before its first sign-in. */
export async function createSubscriber(profile: ProfileUpdate = {}) {
  const account = await createAccount(profile);
  await account.api.put('/me/subscription', {
    data: { store: 'play-store', proof: `active.${account.id}` },
    failOnStatusCode: true,
  });
  return account;
}

/** Subscribes or lapses the account that `page` is signed in to. The app restarts on Home. */
export async function setEntitlement(page: Page, entitlement: 'active' | 'lapsed') {
  const profileResponse = page.waitForResponse(async (response) => {
    if (!response.url().endsWith('/me') || response.request().method() !== 'GET') return false;
    const profile: Profile = await response.json();
    const hasExpectedStatus = profile.isSubscriber === (entitlement === 'active');
    return hasExpectedStatus && profile.subscriptionExpiresAt !== null;
  });
  await updateDevSettings(page, { entitlement });
  await profileResponse;
  await expect(page.getByTestId('strength-value')).toBeVisible();
}

/** Opens the Paywall from Home, as a free user. */
export async function openPaywall(page: Page) {
  await openSettingsRow(page, 'See Plus');
}
