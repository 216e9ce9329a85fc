import { act, screen } from '@testing-library/react-native';

import * as storyCardModule from '@/features/community/StoryCard';
import { StandInError } from '@test/api';
import { changeAppState } from '@test/appState';
import { buildStory, emitEvent, flushQueries, openCommunity } from '@test/community';
import { pressControl } from '@test/renderApp';
import { failRoute } from '@test/routeFailures';

const STORY = buildStory({ roseCount: 4 });
const NEW_STORY = buildStory({ title: 'A later story', createdAt: '2027-01-02T12:00:00Z' });
const ROSE_ROUTE = 'PUT /stories/:id/rose';

afterEach(() => jest.restoreAllMocks());

it('withholds a new story until the pill is pressed', async () => {
  const app = await openCommunity([STORY]);

  await emitEvent(app, { type: 'newStory', story: NEW_STORY });
  expect(screen.queryByText(NEW_STORY.title)).toBeNull();
  await pressControl('1 new story');

  expect(screen.getByText(NEW_STORY.title)).toBeOnTheScreen();
});

it('shows a new story at once in an empty feed', async () => {
  const app = await openCommunity([]);

  await emitEvent(app, { type: 'newStory', story: NEW_STORY });

  expect(screen.getByText(NEW_STORY.title)).toBeOnTheScreen();
});

it('removes a hidden story from the feed', async () => {
  const app = await openCommunity([STORY]);

  await emitEvent(app, { type: 'storyHidden', storyId: STORY.id });

  expect(screen.queryByText(STORY.title)).toBeNull();
});

it('re-renders one card for a rose event', async () => {
  const renderCard = jest.spyOn(storyCardModule, 'StoryCard');
  const app = await openCommunity([NEW_STORY, STORY, buildStory()]);
  renderCard.mockClear();

  await emitEvent(app, { type: 'roseCount', storyId: STORY.id, roseCount: 5 });

  expect(renderCard.mock.calls.map(([{ story }]) => story.id)).toEqual([STORY.id]);
});

it('counts an optimistic rose once when its own event arrives', async () => {
  const app = await openCommunity([STORY]);
  let resolveResponse: (body: unknown) => void = jest.fn();
  app.api.routes[ROSE_ROUTE] = () => new Promise((resolve) => (resolveResponse = resolve));

  await pressControl('Give a rose, 4 roses');
  await screen.findByLabelText('Rose given, 5 roses');
  await emitEvent(app, { type: 'roseCount', storyId: STORY.id, roseCount: 5 });

  expect(screen.getByLabelText('Rose given, 5 roses')).toBeOnTheScreen();
  resolveResponse({ roseCount: 5 });
  await flushQueries();
});

it('rolls back a failed rose', async () => {
  const app = await openCommunity([STORY]);
  failRoute(app.api, ROSE_ROUTE, new StandInError(500, 'internal_error'));

  await pressControl('Give a rose, 4 roses');
  await screen.findByText(/Something went wrong/);
  await flushQueries();

  expect(screen.getByLabelText('Give a rose, 4 roses')).toBeOnTheScreen();
});

it('shows sent care on the card', async () => {
  const app = await openCommunity([STORY]);
  app.api.routes['POST /stories/:id/care-messages'] = () => null;

  await pressControl('Send care');
  await pressControl('That took courage', 'radio');
  await pressControl('Send note');

  expect(await screen.findByLabelText('Care sent')).toBeOnTheScreen();
  expect(screen.getByText('“That took courage”')).toBeOnTheScreen();
});

it('lets an author delete their own story from the feed', async () => {
  const { api } = await openCommunity([buildStory({ isOwn: true })]);
  api.routes['DELETE /stories/:id'] = () => null;

  await pressControl('Options for Day one');
  await pressControl('Delete story');
  await pressControl('Delete');

  expect(await screen.findByText('It’s quiet here.')).toBeOnTheScreen();
});

it('counts missed stories in the pill after a reconnect', async () => {
  const stories = [STORY];
  const app = await openCommunity(stories);

  stories.unshift(NEW_STORY);
  act(() => app.services.sockets.dropConnections());

  expect(await screen.findByLabelText('1 new story')).toBeOnTheScreen();
});

it('refetches the first page up to its previous end after a reconnect', async () => {
  const app = await openCommunity([STORY]);
  app.api.routes['GET /stories'] = ({ params }) =>
    params.cursor ? { items: [], nextCursor: null } : { items: [STORY], nextCursor: 'end' };
  await emitEvent(app, { type: 'ready' });

  await emitEvent(app, { type: 'ready' });

  const sentParams = app.api.listRequests('GET /stories').map(({ params }) => params);
  expect(sentParams).toContainEqual({ until: 'end' });
});

it('closes the socket in the background', async () => {
  const { services } = await openCommunity([STORY]);

  await changeAppState('background');

  expect(services.sockets.connectionCount).toBe(0);
});

it('reconnects on return to the foreground', async () => {
  const { services } = await openCommunity([STORY]);
  await changeAppState('background');

  await changeAppState('active');
  await flushQueries();

  expect(services.sockets.connectionCount).toBe(1);
});
