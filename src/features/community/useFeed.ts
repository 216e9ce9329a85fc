import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useRealtimeEvent, useRefetchOnReconnect } from '@/features/realtime/RealtimeContext';
import type { FeedStory } from '@/services/api';

import { insertFeedStory, raiseRoseCount } from './feedCache';
import { type PagedQuery, removeCachedItem, usePagedQuery } from './pagedQuery';

interface Feed {
  query: PagedQuery<FeedStory>;
  revealedStories: FeedStory[];
  newStoryCount: number;
  revealNewStories: () => void;
}

function useFeedEvents(): void {
  const queryClient = useQueryClient();
  useRefetchOnReconnect(['/stories']);
  useRealtimeEvent('newStory', ({ story }) => insertFeedStory(queryClient, story));
  useRealtimeEvent('roseCount', ({ storyId, roseCount }) =>
    raiseRoseCount(queryClient, storyId, roseCount),
  );
  useRealtimeEvent('storyHidden', ({ storyId }) =>
    removeCachedItem(queryClient, '/stories', storyId),
  );
}

/** Counts the leading stories after `revealedUntilMs`. The user's own story is never withheld. */
function countNewStories(stories: FeedStory[], revealedUntilMs: number | null): number {
  if (revealedUntilMs === null) return 0;
  const firstRevealedIndex = stories.findIndex(
    ({ isOwn, createdAt }) => isOwn || Date.parse(createdAt) <= revealedUntilMs,
  );
  // Without a revealed story, nothing is being read that new ones could move.
  return Math.max(firstRevealedIndex, 0);
}

/** The live feed. Stories that arrive later, by event or refetch, wait until they are revealed. */
export function useFeed(): Feed {
  useFeedEvents();
  const query = usePagedQuery('/stories');
  const [revealedUntilMs, setRevealedUntilMs] = useState<number | null>(null);

  const stories = query.data ?? [];
  const newStoryCount = countNewStories(stories, revealedUntilMs);
  const revealedStories = stories.slice(newStoryCount);
  const newestRevealedMs = revealedStories[0] ? Date.parse(revealedStories[0].createdAt) : 0;
  if (newestRevealedMs > (revealedUntilMs ?? 0)) setRevealedUntilMs(newestRevealedMs);

  return {
    query,
    revealedStories,
    newStoryCount,
    revealNewStories: () => setRevealedUntilMs(null),
  };
}
