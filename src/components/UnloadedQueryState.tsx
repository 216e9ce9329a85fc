import type { ReactNode } from 'react';

import { describeError } from '@/services/api';

import { MessageState } from './MessageState';
import { Skeleton } from './Skeleton';

interface UnloadedQueryStateProps {
  query: { isPaused: boolean; isError: boolean; error: unknown; refetch: () => Promise<unknown> };
}

/** The offline, error or loading state of a query that has no data yet. */
export function UnloadedQueryState({ query }: UnloadedQueryStateProps): ReactNode {
  if (query.isPaused) {
    return (
      <MessageState
        title="This needs a connection."
        message="Your journal still works while you wait."
      />
    );
  }
  if (query.isError) {
    return (
      <MessageState
        icon="alert-circle"
        title="This didn’t load."
        message={describeError(query.error)}
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
      />
    );
  }
  return <Skeleton accessibilityLabel="Loading" />;
}
