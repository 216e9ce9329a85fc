import { Linking, Platform } from 'react-native';

import { useToast } from '@/contexts/ToastContext';
import { useProfile } from '@/features/account/SessionContext';
import { usePreference } from '@/features/sync/preferences';

import { WILL_RENEW } from './entitlement';

const MANAGE_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export interface Subscription {
  status: 'free' | 'active' | 'lapsed';
  /** The end of the paid period, or `null` with status `free`. */
  expiresAt: string | null;
  willRenew: boolean;
  /** Opens the store's page, where the user can cancel. */
  openManagePage: () => void;
}

/** The subscription as the server last reported it, which also holds offline. */
export function useSubscription(): Subscription {
  const { isSubscriber, subscriptionExpiresAt: expiresAt } = useProfile();
  const [willRenew] = usePreference(WILL_RENEW);
  const showToast = useToast();
  const inactiveStatus = expiresAt === null ? 'free' : 'lapsed';

  function openManagePage(): void {
    Linking.openURL(MANAGE_URL).catch(() =>
      showToast('The store didn’t open. Look for Subscriptions in your store account.', 'danger'),
    );
  }

  return {
    status: isSubscriber ? 'active' : inactiveStatus,
    expiresAt,
    willRenew: isSubscriber && willRenew,
    openManagePage,
  };
}
