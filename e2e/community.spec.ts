import {
  addReports,
  createAuthor,
  findStoryCard,
  openFeed,
  openModeration,
  postPageOfStories,
  postStory,
} from './support/community';
import {
  createAccount,
  expect,
  findText,
  pressControl,
  signIn,
  test,
  updateDevSettings,
} from './support/fixtures';
import { openSettingsRow } from './support/settings';

// The tests share one feed, and each expects its own story near the top.
test.describe.configure({ mode: 'default' });

test.beforeEach(async ({ page }) => signIn(page, await createAccount()));

test('acceptance 10: giving a rose twice raises the count by 1', async ({ page }) => {
  const card = findStoryCard(page, await postStory(await createAuthor()));
  await openFeed(page);
  const response = page.waitForResponse(/\/rose$/);

  await card.getByLabel('Give a rose, 0 roses').click();
  await card.getByLabel('Rose given, 1 rose').click();

  await response;
  await page.reload();
  await openFeed(page);
  await expect(card.getByLabel('Rose given, 1 rose')).toBeVisible();
});

test('acceptance 11: a story with three reports leaves the feed for the queue', async ({
  page,
}) => {
  const story = await postStory(await createAuthor());
  await openFeed(page);
  await expect(findStoryCard(page, story)).toBeVisible();

  await addReports(story, 3);

  await expect(findStoryCard(page, story)).toBeHidden();
  await openModeration(page);
  const queueCard = page.getByTestId('moderation-card').filter({ hasText: story.title });
  await expect(queueCard).toContainText('3 reports');
});

test('a moderator restores a reported story to the feed', async ({ page }) => {
  const story = await postStory(await createAuthor());
  await addReports(story, 3);
  await openModeration(page);
  const queueCard = page.getByTestId('moderation-card').filter({ hasText: story.title });

  await queueCard.getByLabel('Restore').click();

  await expect(queueCard).toBeHidden();
  await page.reload();
  await openFeed(page);
  await expect(findStoryCard(page, story)).toBeVisible();
});

test('a reported story disappears for its reporter', async ({ page }) => {
  const story = await postStory(await createAuthor());
  await openFeed(page);

  await pressControl(page, `Options for ${story.title}`);
  await pressControl(page, 'Report story');
  await pressControl(page, 'Something else', 'radio');
  await pressControl(page, 'Send report');

  await expect(findStoryCard(page, story)).toBeHidden();
});

test('a new story arrives live and does not move what is being read', async ({ page }) => {
  const author = await createAuthor();
  const card = findStoryCard(page, await postStory(author));
  await openFeed(page);
  const expectedBox = await card.boundingBox();

  const newStory = await postStory(author);

  await expect(page.getByLabel('1 new story')).toBeVisible();
  expect(await card.boundingBox()).toEqual(expectedBox);
  await pressControl(page, '1 new story');
  await expect(findStoryCard(page, newStory)).toBeInViewport();
});

test('blocking an anonymous story leaves named stories, and can be undone', async ({ page }) => {
  const author = await createAuthor();
  const namedStory = await postStory(author, { showName: true });
  const otherAnonymousStory = await postStory(author);
  const { title } = await postStory(author);
  await openFeed(page);

  await pressControl(page, `Options for ${title}`);
  await pressControl(page, 'Block author');
  await pressControl(page, 'Block');

  await expect(findStoryCard(page, otherAnonymousStory)).toBeHidden();
  await expect(findStoryCard(page, namedStory)).toBeVisible();

  await pressControl(page, 'Home', 'tab');
  await openSettingsRow(page, /Blocked authors/);
  await pressControl(page, `Unblock the author of ${title}`);
  await pressControl(page, 'Back');
  await pressControl(page, 'Back');
  await openFeed(page);

  await expect(findStoryCard(page, otherAnonymousStory)).toBeVisible();
});

test('while the socket is down, the banner shows and the feed still loads', async ({ page }) => {
  await updateDevSettings(page, { realtime: 'down' });

  await openFeed(page);

  await expect(findText(page, /Live updates are offline/)).toBeVisible();
});

test('a story posted while offline arrives after reconnecting', async ({ page }) => {
  await openFeed(page);
  await updateDevSettings(page, { network: 'offline' });
  await postStory(await createAuthor());
  await expect(page.getByLabel('1 new story')).toBeHidden();

  await updateDevSettings(page, { network: 'online' });

  await expect(page.getByLabel('1 new story')).toBeVisible();
});

test('a reconnect after a full page of new stories keeps what is being read', async ({ page }) => {
  await postPageOfStories();
  const card = findStoryCard(page, await postStory(await createAuthor()));
  await openFeed(page);
  await updateDevSettings(page, { network: 'offline' });
  await postPageOfStories();

  await updateDevSettings(page, { network: 'online' });

  await expect(page.getByLabel(/\d+ new stories/)).toBeVisible();
  await expect(card).toBeInViewport();
});

test('scrolling loads the next page', async ({ page }) => {
  const oldestStory = await postStory(await createAuthor());
  await postPageOfStories();
  await openFeed(page);

  await page.mouse.move(200, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(findStoryCard(page, oldestStory)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
});
