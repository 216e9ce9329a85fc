import { randomInt, randomUUID } from 'node:crypto';

import {
  type APIRequestContext,
  expect,
  type Page,
  request,
  test as baseTest,
} from '@playwright/test';

import type { ChangePage, ProfileUpdate, Session } from '@/services/api';

import { API_URL } from './environment';
import type { DevSettings } from '../../dev/devSettingOptions';
import testLogins from '../../server/dev/test_logins.json';

export { expect };

export interface TestAccount {
  id: string;
  credential: string;
  apiUrl: string;
  /** Sends requests to the real server as this user. */
  api: APIRequestContext;
}

export async function openAccount(credential: string, apiUrl = API_URL): Promise<TestAccount> {
  const anonymousApi = await request.newContext({ baseURL: apiUrl });
  const response = await anonymousApi.post('/auth/session', {
    data: { credential, birthYear: 1996, timeZone: 'UTC' },
    failOnStatusCode: true,
  });
  const { token, user }: Session = await response.json();
  const extraHTTPHeaders = { Authorization: `Bearer ${token}` };
  const api = await request.newContext({ baseURL: apiUrl, extraHTTPHeaders });
  return { id: user.id, credential, apiUrl, api };
}

/** Creates a new, onboarded account with AI consent. */
export async function createAccount(profile: ProfileUpdate = {}, apiUrl = API_URL) {
  const credential = Array.from({ length: 26 }, () => randomInt(10)).join('');
  const account = await openAccount(credential, apiUrl);
  await account.api.patch('/me', {
    data: { hasCompletedOnboarding: true, hasAiConsent: true, ...profile },
    failOnStatusCode: true,
  });
  return account;
}

/** Opens a demo account. Tests run in parallel and share it, so they must not change its journal. */
export function openTestLogin(name: 'free' | 'subscriber' | 'moderator') {
  return openAccount(testLogins.find((login) => login.name === name)!.credential);
}

/** The sync fields of another phone's first write of a record. */
export function buildSyncFields() {
  return { baseRevision: null, deviceId: randomUUID(), editVersion: 1 };
}

export async function listServerChanges({ api }: TestAccount) {
  const page: ChangePage = await (await api.get('/changes?limit=200')).json();
  return page.items;
}

export async function openApp(page: Page, apiUrl = API_URL) {
  await page.addInitScript((value) => (globalThis.devApiUrl = value), apiUrl);
  await page.goto('/');
  await page.waitForFunction(() => 'devControls' in globalThis);
}

/** Opens the app on Home, signed in to `account`. */
export async function signIn(page: Page, { credential, apiUrl }: TestAccount) {
  await openApp(page, apiUrl);
  await page.evaluate((value) => devControls.switchLogin(value), credential);
  await expect(page.getByTestId('strength-value')).toBeVisible();
}

export function updateDevSettings(page: Page, settings: Partial<DevSettings>) {
  return page.evaluate((value) => devControls.updateSettings(value), settings);
}

export function pressControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return page.getByRole(role, { name, exact: true }).click();
}

/** Text on the screen in front. The navigator keeps the screens behind it in the document. */
export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)'));
}

export const test = baseTest.extend<{ account: TestAccount }>({
  page: async ({ page }, runTest) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await runTest(page);
    expect(uncaughtErrors).toEqual([]);
  },

  /** A new account, with `page` signed in to it. */
  account: async ({ page }, runTest) => {
    const account = await createAccount();
    await signIn(page, account);
    await runTest(account);
  },
});
