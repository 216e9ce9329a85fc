import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useHasValidToken, useSession } from '@/features/account/SessionContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isRejection } from '@/services/api';
import { ignoreError } from '@/utils/ignoreError';

import { RealtimeClient } from './RealtimeClient';
import { RealtimeContext } from './RealtimeContext';

const MAX_RETRY_COUNT = 1;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && !isRejection(error),
        // The app has a fixed, small set of queries, and the client is discarded at sign-out.
        gcTime: Infinity,
      },
      // Offline, a mutation fails at once instead of running unexpectedly later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Owns the query cache and the socket of one signed-in user. */
export function OnlineDataProvider({ children }: { children: ReactNode }): ReactNode {
  const { apiUrl, sockets } = useServices();
  const session = useSession();
  const isOnline = useIsOnline();
  const hasValidToken = useHasValidToken();
  const [isInForeground, setIsInForeground] = useState(true);
  const [queryClient] = useState(createQueryClient);
  const [realtimeClient] = useState(
    () =>
      new RealtimeClient({
        apiUrl,
        sockets,
        getToken: () => session.getToken(),
        // This renews an old token or marks the session expired. The next attempt repeats it.
        onTokenRejected: () => void session.refreshProfile().catch(ignoreError),
      }),
  );

  useAppStateChange((status) => setIsInForeground(status !== 'background'));

  useEffect(() => {
    onlineManager.setOnline(isOnline);
    focusManager.setFocused(isInForeground);
    realtimeClient.setEnabled(isOnline && isInForeground && hasValidToken);
  }, [realtimeClient, isOnline, isInForeground, hasValidToken]);

  return (
    <QueryClientProvider client={queryClient}>
      <RealtimeContext value={realtimeClient}>{children}</RealtimeContext>
    </QueryClientProvider>
  );
}
