import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { useAuthStatus } from '@/features/account/SessionContext';
import { ConnectionBanner } from '@/features/sync/ConnectionBanner';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useIsSocketDown } from './RealtimeContext';

/** Says why a screen of online data is not live. It renders nothing while the connection works. */
export function OfflineBanner(): ReactNode {
  const isOnline = useIsOnline();
  const authStatus = useAuthStatus();
  const isSocketDown = useIsSocketDown();

  if (!isOnline) {
    return <Banner icon="cloud-off" message="You’re offline. We’ll catch up when you’re back." />;
  }
  if (authStatus !== 'valid') return <ConnectionBanner />;
  if (isSocketDown) {
    return <Banner icon="cloud-off" message="Live updates are offline. Reconnecting." />;
  }
  return null;
}
