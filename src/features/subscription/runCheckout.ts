import { hasErrorCode } from '@/services/api';
import { BillingError, type BillingErrorCode } from '@/services/billing';

import { type EntitlementDependencies, submitEntitlement } from './entitlement';

/** The `Billing` method that supplies the proof. */
export type CheckoutMethod = 'subscribe' | 'restore' | 'getEntitlement';

export type CheckoutFailure =
  BillingErrorCode | 'noSubscription' | 'purchaseInUse' | 'invalidProof' | 'unconfirmed';

/** Obtains a proof from the store and has the server verify it. Returns `null` on success. */
export async function runCheckout(
  dependencies: EntitlementDependencies,
  method: CheckoutMethod,
): Promise<CheckoutFailure | null> {
  try {
    const entitlement = await dependencies.billing[method]();
    const isSubscriber =
      entitlement !== null &&
      (await submitEntitlement(dependencies, entitlement, { isRestore: method === 'restore' }));
    return isSubscriber ? null : 'noSubscription';
  } catch (error) {
    // `getEntitlement` confirms a paid purchase, so its failure must not offer Subscribe again.
    if (error instanceof BillingError && method !== 'getEntitlement') return error.code;
    if (hasErrorCode(error, 'purchase_in_use')) return 'purchaseInUse';
    return hasErrorCode(error, 'invalid_proof') ? 'invalidProof' : 'unconfirmed';
  }
}
