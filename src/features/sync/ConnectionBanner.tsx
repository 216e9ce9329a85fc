import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { useAuthStatus } from '@/features/account/SessionContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { SIGN_IN_RETRY_MESSAGE } from '@/services/api';

import { useIsRestorePending } from './useIsRestorePending';
import { useSyncStatus, useUserData } from './UserDataContext';

// A single failure is usually over by the first retry, a second later.
const REPORTED_FAILURE_COUNT = 2;

/** Says why the journal is not being backed up. It renders nothing while sync works. */
export function ConnectionBanner(): ReactNode {
  const navigation = useNavigation();
  const { syncEngine } = useUserData();
  const isOnline = useIsOnline();
  const authStatus = useAuthStatus();
  const isSyncFailing = useSyncStatus((status) => status.failureCount >= REPORTED_FAILURE_COUNT);
  const messageSuffix = useIsRestorePending() ? '' : ' Your words are safe on this phone.';

  if (!isOnline) {
    return <Banner icon="cloud-off" message={`You’re offline.${messageSuffix}`} />;
  }
  if (authStatus !== 'valid') {
    return (
      <Banner
        icon="key"
        message={SIGN_IN_RETRY_MESSAGE}
        action={{ label: 'Sign in', onPress: () => navigation.navigate('SessionExpired') }}
      />
    );
  }
  if (isSyncFailing) {
    return (
      <Banner
        icon="cloud-off"
        message={`We can’t back up right now.${messageSuffix}`}
        action={{ label: 'Retry', onPress: () => void syncEngine.requestSync() }}
      />
    );
  }
  return null;
}
