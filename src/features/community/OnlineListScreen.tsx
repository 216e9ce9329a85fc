import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { OfflineBanner } from '@/features/realtime/OfflineBanner';

interface OnlineListScreenProps {
  header: ReactNode;
  children: ReactNode;
}

/** The frame of a `PagedList`, with the offline banner under `header`. */
export function OnlineListScreen({ header, children }: OnlineListScreenProps): ReactNode {
  return (
    <Screen
      layout="list"
      header={
        <>
          {header}
          <OfflineBanner />
        </>
      }
    >
      {children}
    </Screen>
  );
}
