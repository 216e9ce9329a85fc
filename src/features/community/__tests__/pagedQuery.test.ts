import { QueryClient } from '@tanstack/react-query';

import { removeCachedItem } from '../pagedQuery';

it('keeps an item removed when a response was in flight', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const response = queryClient.infiniteQuery({
    queryKey: ['/stories'],
    queryFn: async () => ({ items: [{ id: 'removed' }, { id: 'kept' }], nextCursor: null }),
    initialPageParam: '',
    getNextPageParam: () => null,
  });

  removeCachedItem(queryClient, '/stories', 'removed');
  await response;

  expect(queryClient.getQueryData(['/stories'])).toMatchObject({
    pages: [{ items: [{ id: 'kept' }] }],
  });
});
