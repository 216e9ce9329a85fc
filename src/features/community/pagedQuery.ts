import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useApi } from '@/features/account/SessionContext';
import type { BlockedAuthor, FeedStory, ModerationStory, OwnStory } from '@/services/api';
import { ignoreError } from '@/utils/ignoreError';

/** The item type of each paged route. A route's query key is `[path]`. */
interface ItemByPath {
  '/stories': FeedStory;
  '/me/stories': OwnStory;
  '/me/blocks': BlockedAuthor;
  '/moderation/stories': ModerationStory;
  '/moderation/hidden-stories': ModerationStory;
}

type PagedPath = keyof ItemByPath;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/**
 * A refetch loads as many pages as before. `until` keeps the end of the feed's first page, so that
 * new stories do not push those being read off the last page.
 */
function getFirstPageParams(queryClient: QueryClient, path: PagedPath): { until?: string } {
  if (path !== '/stories') return {};
  const cachedData = queryClient.getQueryData<InfiniteData<Page<FeedStory>>>([path]);
  return { until: cachedData?.pages[0]?.nextCursor ?? undefined };
}

export function usePagedQuery<Path extends PagedPath>(path: Path): PagedQuery<ItemByPath[Path]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [path],
    queryFn: async ({ client, pageParam }) => {
      const params = pageParam ? { cursor: pageParam } : getFirstPageParams(client, path);
      return (await api.get<Page<ItemByPath[Path]>>(path, { params })).data;
    },
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<ItemByPath[Path]>,
  });
}

/** Applies `updateItems`, which must be idempotent, to each cached page of `path`. */
export function updateCachedPages<Path extends PagedPath>(
  queryClient: QueryClient,
  path: Path,
  updateItems: (items: ItemByPath[Path][], pageIndex: number) => ItemByPath[Path][],
): void {
  function applyUpdate(): void {
    queryClient.setQueryData<InfiniteData<Page<ItemByPath[Path]>>>([path], (data) => {
      if (!data) return undefined;
      const pages = data.pages.map((page, pageIndex) => ({
        ...page,
        items: updateItems(page.items, pageIndex),
      }));
      return { ...data, pages };
    });
  }

  applyUpdate();
  // A fetch that is in flight replaces every page with data from before this update.
  const query = queryClient.getQueryCache().find({ queryKey: [path] });
  if (query?.state.fetchStatus === 'fetching') query.promise?.then(applyUpdate, ignoreError);
}

export function removeCachedItem(queryClient: QueryClient, path: PagedPath, id: string): void {
  updateCachedPages(queryClient, path, (items) => items.filter((item) => item.id !== id));
}
