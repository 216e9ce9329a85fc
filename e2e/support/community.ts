import { randomInt, randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { FeedStory, StoryRequest } from '@/services/api';

import {
  createAccount,
  expect,
  openTestLogin,
  pressControl,
  signIn,
  type TestAccount,
} from './fixtures';
import { openSettingsRow } from './settings';

const PAGE_SIZE = 20;

export function createAuthor() {
  return createAccount({ displayName: 'Alex', hasAcceptedCommunityRules: true });
}

/** The default title is unique, because tests share one feed. */
export async function postStory({ api }: TestAccount, story: Partial<StoryRequest> = {}) {
  const title = `Story ${randomInt(100_000, 1_000_000)}`;
  const response = await api.post('/stories', {
    data: { id: randomUUID(), title, body: 'I am starting over, one morning at a time.', ...story },
    failOnStatusCode: true,
  });
  return (await response.json()) as FeedStory;
}

export async function postPageOfStories() {
  await Promise.all(Array.from({ length: PAGE_SIZE }, async () => postStory(await createAuthor())));
}

export async function addReports({ id }: FeedStory, reportCount: number) {
  for (let index = 0; index < reportCount; index += 1) {
    const { api } = await createAccount();
    await api.post(`/stories/${id}/reports`, { data: { reason: 'spam' }, failOnStatusCode: true });
  }
}

export function findStoryCard(page: Page, { title }: Pick<FeedStory, 'title'>) {
  return page.getByTestId('story-card').filter({ hasText: title });
}

export async function openFeed(page: Page) {
  await pressControl(page, 'Community', 'tab');
  await expect(page.getByTestId('story-card').first()).toBeVisible();
}

export async function openModeration(page: Page) {
  await signIn(page, await openTestLogin('moderator'));
  await pressControl(page, 'Home', 'tab');
  await openSettingsRow(page, /Moderation/);
}
