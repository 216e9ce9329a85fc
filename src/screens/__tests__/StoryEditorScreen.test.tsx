import { act, screen, waitFor } from '@testing-library/react-native';

import type { StoryRequest } from '@/services/api';
import { StandInError } from '@test/api';
import { buildStory, flushQueries, openCommunity } from '@test/community';
import {
  enterText,
  openScreen,
  pressControl,
  renderApp,
  restartApp,
  type TestApp,
} from '@test/renderApp';
import { failRoute, interceptNextResponse } from '@test/routeFailures';

const BODY = 'I measured one cup.';
const RISK_TEXT = 'I want to kill myself.';

function getStoryRequest({ body }: { body: unknown }) {
  // The stand-in leaves `body` untyped. The app builds it from this generated type.
  return body as StoryRequest;
}

function acceptPosts({ api }: TestApp) {
  api.routes['POST /stories'] = (request) =>
    buildStory({ ...getStoryRequest(request), isOwn: true });
}

function failPosts({ api }: TestApp, error: Error) {
  failRoute(api, 'POST /stories', error);
}

function listPosts({ api }: TestApp) {
  return api.listRequests('POST /stories').map(getStoryRequest);
}

async function writeStory(body = BODY) {
  const app = await openCommunity([], { hasAcceptedCommunityRules: true, displayName: 'Jo' });
  acceptPosts(app);
  await pressControl('Share a story');
  await enterText('Title', 'Coffee');
  await enterText('Your story', body);
  return app;
}

async function submitStory() {
  await pressControl('Share story');
  await flushQueries();
}

async function resumeAfterRestart(app: TestApp) {
  await restartApp(app);
  await pressControl('Community', 'tab');
  await flushQueries();
  await pressControl('Continue your story');
}

it('opens the form only after the rules are accepted', async () => {
  await openCommunity([]);

  await pressControl('Share a story');
  expect(screen.queryByLabelText('Title')).toBeNull();
  await pressControl('I agree');

  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
});

it('posts anonymously by default', async () => {
  const app = await writeStory();

  await submitStory();

  expect(listPosts(app)).toMatchObject([{ title: 'Coffee', body: BODY, showName: false }]);
});

it('posts with the name when the author chooses to show it', async () => {
  const app = await writeStory();
  await pressControl(/Show my name/, 'switch');

  await submitStory();

  expect(listPosts(app)).toMatchObject([{ showName: true }]);
});

it('posts anonymously when the server has another name than the form showed', async () => {
  const app = await writeStory();
  app.api.profile.displayName = 'Joanna Smith';
  await pressControl(/Show my name/, 'switch');

  await submitStory();

  expect(listPosts(app)).toMatchObject([{ showName: false }]);
});

it('moves a shared story from the draft to the feed', async () => {
  await writeStory();

  await submitStory();

  expect(screen.getByText(BODY)).toBeOnTheScreen();
  expect(screen.getByLabelText('Share a story')).toBeOnTheScreen();
});

it('leaves no draft when the editor closed before the response', async () => {
  const { api } = await writeStory();
  let sendResponse: () => void;
  interceptNextResponse(
    api,
    'POST /stories',
    () => new Promise<void>((resolve) => (sendResponse = resolve)),
  );
  await submitStory();
  await pressControl('Close');
  await waitFor(() =>
    expect(screen.queryByLabelText('Title', { includeHiddenElements: true })).toBeNull(),
  );

  await act(async () => sendResponse());
  await flushQueries();

  expect(screen.getByLabelText('Share a story')).toBeOnTheScreen();
});

it('keeps a draft across a restart', async () => {
  const app = await writeStory();

  await resumeAfterRestart(app);

  expect(screen.getByDisplayValue(BODY)).toBeOnTheScreen();
});

it('repeats the same request on a retry after a restart', async () => {
  const app = await writeStory();
  failPosts(app, new Error('The response was lost.'));
  await submitStory();

  await resumeAfterRestart(app);
  await submitStory();

  const [firstPost] = listPosts(app);
  expect(listPosts(app)).toEqual([firstPost, firstPost]);
});

it('uses a new id for text that differs from an already posted version', async () => {
  const app = await writeStory();
  failPosts(app, new StandInError(409, 'story_already_posted'));

  await submitStory();
  await submitStory();

  expect(new Set(listPosts(app).map(({ id }) => id)).size).toBe(2);
});

it.each([
  [422, 'contains_link', /has a link in it/],
  [429, 'daily_limit_reached', /three stories today/],
  [403, 'posting_suspended', /paused sharing/],
])('explains a %d %s and keeps the text', async (status, code, expectedMessage) => {
  failPosts(await writeStory(), new StandInError(status, code));

  await submitStory();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(BODY)).toBeOnTheScreen();
});

it.each([
  ['shared', null],
  ['refused', new StandInError(422, 'contains_link')],
  ['not delivered', new Error('The network failed.')],
])('opens the Support sheet for a risk phrase when the story is %s', async (_, error) => {
  const app = await writeStory(RISK_TEXT);
  if (error) failPosts(app, error);

  await submitStory();

  expect(await screen.findByText('Find more help')).toBeOnTheScreen();
});

it('explains a refused display name during onboarding', async () => {
  const { api } = await renderApp({ profile: { hasCompletedOnboarding: false } });
  failRoute(api, 'POST /me/display-name-checks', new StandInError(422, 'contains_email_address'));

  await enterText('Your name', 'jo@example.com');
  await pressControl('Continue');

  expect(await screen.findByText(/has an email address in it/)).toBeOnTheScreen();
});

it('keeps a story for tomorrow at the daily limit', async () => {
  failPosts(await writeStory(), new StandInError(429, 'daily_limit_reached'));
  await submitStory();

  await pressControl('Keep for tomorrow');

  await openScreen('StoryEditor');
  expect(screen.getByDisplayValue(BODY)).toBeOnTheScreen();
});
