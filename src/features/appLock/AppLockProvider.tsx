import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Column } from '@/components/Flex';
import { useServices } from '@/contexts/ServicesContext';
import { useIsAppLockEnabled, useSession } from '@/features/account/SessionContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { ignoreError } from '@/utils/ignoreError';

import { AppLock } from './AppLock';
import { AppLockContext } from './AppLockContext';
import { LockCover } from './LockCover';

/** Draws the lock over `children`, which stay mounted so that unsaved text survives it. */
export function AppLockProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { screenLock } = services;
  const session = useSession();
  const [appLock] = useState(() => new AppLock(services, session));
  const isEnabled = useIsAppLockEnabled();
  const { isLocked, isInForeground } = useStore(appLock.state);
  const isCovered = isLocked || (isEnabled && !isInForeground);

  useAppStateChange((status) => appLock.handleAppStateChange(status));

  useEffect(() => void appLock.requestUnlock(), [appLock]);

  useEffect(() => {
    if (!isEnabled) return;
    // The system can take its snapshot before the cover renders. After a failure the cover remains.
    screenLock.setSwitcherProtection(true).catch(ignoreError);
    return () => void screenLock.setSwitcherProtection(false).catch(ignoreError);
  }, [isEnabled, screenLock]);

  return (
    <AppLockContext value={appLock}>
      <Column fill collapsable={false} aria-hidden={isCovered}>
        {children}
      </Column>
      {isCovered && <LockCover isLocked={isLocked} onUnlock={() => void appLock.requestUnlock()} />}
    </AppLockContext>
  );
}
