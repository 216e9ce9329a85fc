import { readAccount } from '@/features/account/sessionStorage';
import { type Billing, BillingError, type Entitlement } from '@/services/billing';
import type { Services } from '@/services/Services';

import testLogins from '../../server/dev/test_logins.json';
import { devSettings } from '../devSettings';

/** Waits while the `store` setting is `waiting`, then fails if the setting says so. */
async function connectToStore(): Promise<void> {
  if (devSettings.getState().store === 'waiting') {
    await new Promise<void>((resolve) => {
      const unsubscribe = devSettings.subscribe(({ store }) => {
        if (store === 'waiting') return;
        unsubscribe();
        resolve();
      });
    });
  }
  const { store } = devSettings.getState();
  if (store === 'unavailable' || store === 'timeout') throw new BillingError(store);
}

/** A store that follows the `store`, `purchase` and `entitlement` settings. */
export function createFakeBilling(services: Services): Billing {
  /** server/dev/purchase_verifier.py reads the proof. Each account has a purchase of its own. */
  async function buildEntitlement(): Promise<Entitlement> {
    const { entitlement } = devSettings.getState();
    const account = await readAccount(services);
    return {
      proof: `${entitlement === 'lapsed' ? 'lapsed' : 'active'}.${account?.serverProfile.id ?? ''}`,
      willRenew: entitlement === 'active',
    };
  }

  async function getEntitlement(): Promise<Entitlement | null> {
    await connectToStore();
    const { entitlement } = devSettings.getState();
    return entitlement === 'none' || entitlement === 'restorable' ? null : buildEntitlement();
  }

  return {
    getEntitlement,

    async getPrice() {
      await connectToStore();
      return '£4.99';
    },

    async subscribe() {
      await connectToStore();
      const { purchase } = devSettings.getState();
      if (purchase !== 'approved') throw new BillingError(purchase);
      devSettings.setState({ entitlement: 'active' });
      return buildEntitlement();
    },

    async restore() {
      await connectToStore();
      if (devSettings.getState().entitlement === 'restorable') {
        devSettings.setState({ entitlement: 'active' });
      }
      return getEntitlement();
    },
  };
}

/** Gives the store a purchase for the subscriber test login, and none for any other. */
export function resetEntitlement(credential: string): void {
  const login = testLogins.find((testLogin) => testLogin.credential === credential);
  devSettings.setState({ entitlement: login?.name === 'subscriber' ? 'active' : 'none' });
}
