import { type ApiClient, hasErrorCode, isRejection, type Profile } from '@/services/api';

import type { AccountStore } from './AccountStore';

/** Sends one field per request, so that a refused or rate-limited value blocks no other change. */
export async function pushProfileChanges(api: ApiClient, store: AccountStore): Promise<void> {
  for (const [field, sentValue] of Object.entries(store.account?.pendingUpdate ?? {})) {
    let serverProfile: Profile | undefined;
    try {
      serverProfile = (await api.patch<Profile>('/me', { [field]: sentValue })).data;
    } catch (error) {
      if (hasErrorCode(error, 'rate_limited')) continue;
      if (!isRejection(error)) throw error;
    }
    await store.updateAccount((account) => ({
      serverProfile: serverProfile ?? account.serverProfile,
      isNameRefused: field === 'displayName' ? serverProfile === undefined : account.isNameRefused,
      pendingUpdate: Object.fromEntries(
        Object.entries(account.pendingUpdate).filter(
          ([pendingField, value]) => pendingField !== field || value !== sentValue,
        ),
      ),
    }));
  }
}

export async function syncProfile(api: ApiClient, store: AccountStore): Promise<void> {
  await pushProfileChanges(api, store);
  const { data: serverProfile } = await api.get<Profile>('/me');
  await store.updateAccount(() => ({ serverProfile }));
}
