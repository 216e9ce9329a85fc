import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useAppLock } from '@/features/appLock/AppLockContext';
import { useCollection, useUserData } from '@/features/sync/UserDataContext';
import { navigationRef } from '@/navigation/navigationRef';
import { API_ENUMS } from '@/services/api';
import { ignoreError } from '@/utils/ignoreError';

import { openSupportForEntry, RISK_FLAGS, type RiskFlag } from './riskFlags';

const WRITING_ROUTE_NAMES: string[] = [
  'EntryEditor',
  'Camera',
  'CheckIn',
  'Bury',
  'UnsentMessage',
  'ReasonEditor',
  'StoryEditor',
  'Feedback',
] satisfies (keyof ReactNavigation.RootParamList)[];

function canOpenSupport(): boolean {
  if (!navigationRef.isReady()) return false;
  return !WRITING_ROUTE_NAMES.includes(navigationRef.getCurrentRoute()?.name ?? '');
}

/**
 * Opens one Support sheet for the stored flags that have not been shown, as soon as the app is
 * visible and the user is not writing.
 */
export function useLateFlagDelivery(): void {
  const { localData } = useUserData();
  const flags = useCollection(RISK_FLAGS);
  const isAppVisible = useStore(
    useAppLock().state,
    (state) => state.isInForeground && !state.isLocked,
  );
  // Prevents a repeat while the write of `isShown` is queued, or after it has failed.
  const [deliveredFlags] = useState(() => new WeakSet<RiskFlag>());

  function deliverFlags(): void {
    const lateFlags = [...flags].filter(([, flag]) => !flag.isShown && !deliveredFlags.has(flag));
    // The enum is ordered by urgency.
    const category = API_ENUMS.RiskCategory.find((candidate) =>
      lateFlags.some(([, flag]) => flag.category === candidate),
    );
    if (!category || !isAppVisible || !canOpenSupport()) return;
    for (const [entryId, flag] of lateFlags) {
      deliveredFlags.add(flag);
      localData.setItem(RISK_FLAGS, entryId, { ...flag, isShown: true }).catch(ignoreError);
    }
    openSupportForEntry(category);
  }

  const handleChange = useEffectEvent(deliverFlags);
  useEffect(() => handleChange(), [flags, isAppVisible]);
  useEffect(() => navigationRef.addListener('state', () => handleChange()), []);
}
