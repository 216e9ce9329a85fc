import { type ApiClient, isRejection, type Profile } from '@/services/api';

import type { AccountStore } from './AccountStore';

/** Sends one field per request, so that a refused value cannot discard the other changes. */
export async function pushProfileChanges(api: ApiClient, store: AccountStore): Promise<void> {
  for (const [field, sentValue] of Object.entries(store.account?.pendingUpdate ?? {})) {
    const response = await api
      .patch<Profile>('/me', { [field]: sentValue })
      .catch((error: unknown) => {
        if (!isRejection(error)) throw error;
      });
    await store.updateAccount((account) => ({
      serverProfile: response?.data ?? account.serverProfile,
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
