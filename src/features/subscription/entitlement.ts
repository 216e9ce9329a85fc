import { Platform } from 'react-native';

import type { SessionManager } from '@/features/account/SessionManager';
import type { LocalDataStore } from '@/features/sync/LocalDataStore';
import { type Preference, setPreference } from '@/features/sync/preferences';
import { hasErrorCode, type Profile, type SubscriptionUpdate } from '@/services/api';
import type { Billing, Entitlement } from '@/services/billing';
import { ignoreError } from '@/utils/ignoreError';

export interface EntitlementDependencies {
  billing: Billing;
  session: SessionManager;
  localData: LocalDataStore;
}

export const WILL_RENEW: Preference<boolean> = {
  name: 'subscriptionWillRenew',
  defaultValue: false,
};

/** Has the server verify a purchase, and returns whether the account is now a subscriber. */
export async function submitEntitlement(
  { session, localData }: EntitlementDependencies,
  { proof, willRenew }: Entitlement,
  { isRestore = false } = {},
): Promise<boolean> {
  const store = Platform.OS === 'ios' ? 'app-store' : 'play-store';
  const body: SubscriptionUpdate = { store, proof, isRestore };
  const { data: profile } = await session.api.put<Profile>('/me/subscription', body);
  // It only selects the wording of the status line.
  await setPreference(localData, WILL_RENEW, willRenew).catch(ignoreError);
  await session.refreshProfile();
  return profile.isSubscriber;
}

/**
 * Sends the store's current proof, and returns whether the account is a subscriber after it.
 * Without a proof nothing changes, because the purchase may be on the user's other phone.
 */
export async function refreshEntitlement(dependencies: EntitlementDependencies): Promise<boolean> {
  const entitlement = await dependencies.billing.getEntitlement();
  return entitlement !== null && submitEntitlement(dependencies, entitlement);
}

/** Runs `sendRequest`. After a 402 it resends the proof, and repeats the request once if renewed. */
export async function sendWithProofRetry<Result>(
  dependencies: EntitlementDependencies,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    if (!hasErrorCode(error, 'subscription_required')) throw error;
    // If the store or the profile cannot be read, the 402 is the error that the caller needs.
    if (await refreshEntitlement(dependencies).catch(ignoreError)) return sendRequest();
    await dependencies.session.refreshProfile().catch(ignoreError);
    throw error;
  }
}
