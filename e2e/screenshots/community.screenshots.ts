import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import {
  addReports,
  createAuthor,
  findStoryCard,
  openFeed,
  openModeration,
  postStory,
} from '../support/community';
import { API_URL } from '../support/environment';
import {
  createAccount,
  findText,
  openTestLogin,
  pressControl,
  signIn,
  test,
  updateDevSettings,
} from '../support/fixtures';
import { openSettingsRow } from '../support/settings';

const FIRST_TITLE = 'I made coffee for one today';

// The tests share one feed.
test.describe.configure({ mode: 'default' });

function serveEmptyPage(page: Page, path: string) {
  return page.route(API_URL + path, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
}

test('community feed', async ({ page }) => {
  await signIn(page, await createAccount());
  await openFeed(page);
  const card = findStoryCard(page, { title: FIRST_TITLE });
  await card.getByLabel(/Give a rose/).click();
  await captureScreen(page, 'community');
  await card.getByLabel('Send care').click();
  await pressControl(page, 'That took courage', 'radio');
  await captureScreen(page, 'community-care-phrases');
  await pressControl(page, 'Send note');
  const author = await createAuthor();
  const { id } = await postStory(author);
  await captureScreen(page, 'community-new-stories');
  await author.api.delete(`/stories/${id}`);
  await pressControl(page, `Options for ${FIRST_TITLE}`);
  await captureScreen(page, 'community-story-options');
  await pressControl(page, 'Report story');
  await pressControl(page, 'Identifies someone', 'radio');
  await captureScreen(page, 'community-report');
});

test('community without stories', async ({ page }) => {
  await signIn(page, await createAccount());
  await updateDevSettings(page, { network: 'offline' });
  await pressControl(page, 'Community', 'tab');
  await captureScreen(page, 'community-offline');
  await page.route(`${API_URL}/stories`, () => undefined);
  await updateDevSettings(page, { network: 'online' });
  await captureScreen(page, 'community-loading');
  await page.route(`${API_URL}/stories`, (route) => route.abort());
  await page.reload();
  await pressControl(page, 'Community', 'tab');
  await findText(page, 'Try again.').waitFor();
  await captureScreen(page, 'community-error');
  await serveEmptyPage(page, '/stories');
  await pressControl(page, 'Try again');
  await captureScreen(page, 'community-empty');
});

test('sharing a story', async ({ page }) => {
  const account = await createAccount({ displayName: 'Alex' });
  await signIn(page, account);
  await openFeed(page);
  await pressControl(page, 'Share a story');
  await captureScreen(page, 'community-rules');
  await pressControl(page, 'I agree');
  const bodyInput = page.getByRole('textbox', { name: 'Your story' });
  await page.getByRole('textbox', { name: 'Title' }).fill('I changed the sheets');
  await bodyInput.fill('It took five weeks. They smell of nothing now, and I slept anyway.');
  await captureScreen(page, 'community-compose');
  await bodyInput.fill('If you can’t sleep either, call me on 07700 900123.');
  await pressControl(page, 'Share story');
  await captureScreen(page, 'community-refused');
  await bodyInput.fill('It took five weeks, and I slept anyway.');
  for (let index = 0; index < 3; index += 1) {
    await account.api.delete(`/stories/${(await postStory(account)).id}`);
  }
  await pressControl(page, 'Share story');
  await captureScreen(page, 'community-daily-limit');
});

test('own stories', async ({ page }) => {
  const account = await openTestLogin('subscriber');
  await account.api.patch('/me', { data: { hasAcceptedCommunityRules: true } });
  const story = await postStory(account, { title: 'Starting over' });
  await addReports(story, 3);
  await signIn(page, account);
  await openFeed(page);
  await pressControl(page, 'Your stories');
  await findText(page, 'In review').waitFor();
  await captureScreen(page, 'community-own-stories');
  await account.api.delete(`/stories/${story.id}`);
});

test('blocked authors', async ({ page }) => {
  await signIn(page, await createAccount());
  await openFeed(page);
  await pressControl(page, `Options for ${FIRST_TITLE}`);
  await pressControl(page, 'Block author');
  await captureScreen(page, 'community-block-confirmation');
  await pressControl(page, 'Block');
  await pressControl(page, 'Home', 'tab');
  await openSettingsRow(page, /Blocked authors/);
  await findText(page, 'The author is blocked.').waitFor({ state: 'hidden' });
  await captureScreen(page, 'settings-blocked-authors');
});

test('moderation', async ({ page }) => {
  await page.route(`${API_URL}/moderation/stories`, (route) => route.abort());
  await openModeration(page);
  await findText(page, 'Try again.').waitFor();
  await captureScreen(page, 'moderation-error');
  await serveEmptyPage(page, '/moderation/stories');
  await pressControl(page, 'Try again');
  await captureScreen(page, 'moderation-empty');
  await page.unrouteAll();
  await pressControl(page, 'Check again');
  await findText(page, 'Reunion Coach').waitFor();
  await captureScreen(page, 'moderation-queue');
  await pressControl(page, 'Hidden', 'radio');
  await captureScreen(page, 'moderation-hidden');
});
