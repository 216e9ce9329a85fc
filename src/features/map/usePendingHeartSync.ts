import { useEffect, useEffectEvent } from 'react';

import { useHasValidToken, useProfile } from '@/features/account/SessionContext';
import { usePreference } from '@/features/sync/preferences';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ignoreError } from '@/utils/ignoreError';

import { IS_HEART_PENDING, useHeartMutation } from './useHeartMutation';

const RETRY_INTERVAL_MS = 30_000;

/** Sends the heart chosen in Onboarding. It waits for the last step, so the choice can be undone. */
export function usePendingHeartSync(): void {
  const { country, hasCompletedOnboarding } = useProfile();
  const [isHeartPending, setIsHeartPending] = usePreference(IS_HEART_PENDING);
  const isOnline = useIsOnline();
  const hasValidToken = useHasValidToken();
  const mutation = useHeartMutation();
  const shouldSend = isHeartPending && hasCompletedOnboarding && isOnline && hasValidToken;

  const sendPendingHeart = useEffectEvent(() => {
    // After either failure the heart stays pending for the next attempt.
    if (country === null) setIsHeartPending(false).catch(ignoreError);
    else if (!mutation.isPending) mutation.mutate(country);
  });

  useEffect(() => {
    if (!shouldSend) return;
    sendPendingHeart();
    const timer = setInterval(() => sendPendingHeart(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldSend]);
}
