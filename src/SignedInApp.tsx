// Fast Refresh reruns effects, which closes the user's data. A remount opens it again.
// @refresh reset
import { type ReactNode, useEffect } from 'react';

import { DeferredMount } from '@/components/DeferredMount';
import { StorageGate } from '@/components/StorageGate';
import { useServices } from '@/contexts/ServicesContext';
import { useApi } from '@/features/account/SessionContext';
import { useSessionRefresh } from '@/features/account/useSessionRefresh';
import { AppLockProvider } from '@/features/appLock/AppLockProvider';
import { usePendingHeartSync } from '@/features/map/usePendingHeartSync';
import { useBackgroundUploads } from '@/features/media/useBackgroundUploads';
import { useOrphanedFileCleanup } from '@/features/media/useOrphanedFileCleanup';
import { OnlineDataProvider } from '@/features/realtime/OnlineDataProvider';
import { useReminderSchedule } from '@/features/reminders/useReminderSchedule';
import { useReminderTaps } from '@/features/reminders/useReminderTaps';
import { useBackgroundRiskChecks } from '@/features/safety/useBackgroundRiskChecks';
import { AppearanceProvider } from '@/features/settings/AppearanceProvider';
import { StrengthProvider } from '@/features/strength/StrengthProvider';
import { useEntitlementRefresh } from '@/features/subscription/useEntitlement';
import { openUserData } from '@/features/sync/openUserData';
import { useBackgroundSync } from '@/features/sync/useBackgroundSync';
import { UserDataContext, useUserData } from '@/features/sync/UserDataContext';
import { useOrphanItemCleanup } from '@/features/tombstone/useOrphanItemCleanup';
import { useStageBaseline } from '@/features/tombstone/useStageGrowth';
import { useBackgroundTranscription } from '@/features/voice/useBackgroundTranscription';
import { RootNavigator } from '@/navigation/RootNavigator';

/** The work that runs for as long as a user is signed in, whichever screen is open. */
function BackgroundTasks(): null {
  useSessionRefresh();
  useEntitlementRefresh();
  useBackgroundSync();
  useBackgroundUploads();
  useOrphanedFileCleanup();
  useBackgroundTranscription();
  useBackgroundRiskChecks();
  useOrphanItemCleanup();
  useStageBaseline();
  usePendingHeartSync();
  useReminderSchedule();
  useReminderTaps();
  return null;
}

/** Closes the user's data on unmount, so that a late response cannot overwrite a later mount's. */
function UserDataCleanup(): null {
  const userData = useUserData();
  useEffect(() => () => void userData.close(), [userData]);
  return null;
}

export function SignedInApp({ userId }: { userId: string }): ReactNode {
  const services = useServices();
  const api = useApi();
  return (
    <StorageGate openResource={() => openUserData({ services, api, userId })}>
      {(userData) => (
        <UserDataContext value={userData}>
          <OnlineDataProvider>
            <AppearanceProvider>
              <AppLockProvider>
                <StrengthProvider>
                  <RootNavigator />
                  <DeferredMount>
                    <BackgroundTasks />
                  </DeferredMount>
                </StrengthProvider>
              </AppLockProvider>
            </AppearanceProvider>
          </OnlineDataProvider>
          {/* Siblings unmount in order, so the editor queues its final draft write first. */}
          <UserDataCleanup />
        </UserDataContext>
      )}
    </StorageGate>
  );
}
