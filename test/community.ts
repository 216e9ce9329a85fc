import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';

import type { FeedStory, Profile, RealtimeEvent } from '@/services/api';

import { pressControl, renderApp, type TestApp } from './renderApp';

export function buildStory(overrides: Partial<FeedStory> = {}): FeedStory {
  return {
    id: randomUUID(),
    authorName: null,
    title: 'Day one',
    body: 'I am starting over.',
    createdAt: '2027-01-01T12:00:00Z',
    isOwn: false,
    roseCount: 0,
    hasGivenRose: false,
    careCount: 0,
    sentCarePhraseId: null,
    topCarePhraseId: null,
    ...overrides,
  };
}

/** Lets a request finish and TanStack Query, which notifies from a timer, render its result. */
export async function flushQueries() {
  for (let round = 0; round < 2; round += 1) {
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  }
}

/** Opens the Community tab. The API keeps serving `stories`, which a test may change. */
export async function openCommunity(stories: FeedStory[], profile?: Partial<Profile>) {
  const app = await renderApp({ profile });
  app.api.routes['GET /stories'] = () => ({ items: stories, nextCursor: null });
  await pressControl('Community', 'tab');
  await screen.findByText(stories[0]?.title ?? 'It’s quiet here.');
  await flushQueries();
  return app;
}

export async function emitEvent({ services }: TestApp, event: RealtimeEvent) {
  act(() => services.sockets.emitEvent(event));
  await flushQueries();
}
