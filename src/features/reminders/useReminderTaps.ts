import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useProfile } from '@/features/account/SessionContext';
import { navigateTo, navigationRef } from '@/navigation/navigationRef';

function openCheckIn(): void {
  if (navigationRef.isReady()) {
    navigateTo('CheckIn');
    return;
  }
  const removeListener = navigationRef.addListener('ready', () => {
    removeListener();
    navigateTo('CheckIn');
  });
}

/**
 * Opens Check-in when a reminder is tapped. It opens over the current screen, which keeps its text,
 * and under the app lock.
 */
export function useReminderTaps(): void {
  const { notifications } = useServices();
  const { hasCompletedOnboarding } = useProfile();

  useEffect(() => {
    if (!hasCompletedOnboarding) return;
    return notifications.subscribeToTaps(openCheckIn);
  }, [hasCompletedOnboarding, notifications]);
}
