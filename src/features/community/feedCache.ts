import type { QueryClient } from '@tanstack/react-query';

import type { CarePhraseId, FeedStory } from '@/services/api';
import { sortNewestFirst } from '@/utils/dates';

import { updateCachedPages } from './pagedQuery';

export function updateFeedStory(
  queryClient: QueryClient,
  storyId: string,
  getChanges: (story: FeedStory) => Partial<FeedStory>,
): void {
  updateCachedPages(queryClient, '/stories', (stories) =>
    stories.map((story) => (story.id === storyId ? { ...story, ...getChanges(story) } : story)),
  );
}

export function insertFeedStory(queryClient: QueryClient, story: FeedStory): void {
  updateCachedPages(queryClient, '/stories', (stories, pageIndex) =>
    pageIndex > 0 || stories.some(({ id }) => id === story.id)
      ? stories
      : sortNewestFirst([story, ...stories], ({ createdAt }) => createdAt),
  );
  // The socket event, which is the same for every user, can arrive before the response.
  if (story.isOwn) updateFeedStory(queryClient, story.id, () => ({ isOwn: true }));
}

/** Events and responses can arrive out of order, so the highest count is the latest. */
export function raiseRoseCount(queryClient: QueryClient, storyId: string, roseCount: number): void {
  for (const path of ['/stories', '/me/stories'] as const) {
    updateCachedPages(queryClient, path, (stories) =>
      stories.map((story) =>
        story.id === storyId && story.roseCount < roseCount ? { ...story, roseCount } : story,
      ),
    );
  }
}

export function recordSentCare(
  queryClient: QueryClient,
  storyId: string,
  phraseId: CarePhraseId,
): void {
  updateFeedStory(queryClient, storyId, (story) =>
    story.sentCarePhraseId === null
      ? {
          sentCarePhraseId: phraseId,
          topCarePhraseId: story.topCarePhraseId ?? phraseId,
          careCount: story.careCount + 1,
        }
      : {},
  );
}
