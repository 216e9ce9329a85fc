import { requireNativeModule } from 'expo';

/** The subscription's id in both stores. The server's `PRODUCT_ID` holds the same value. */
const PRODUCT_ID = 'app.mossrose.plus.monthly';
const QUERY_TIMEOUT_MS = 15_000;

/** The store's record of a purchase. Only the server decides whether it is still valid. */
export interface Entitlement {
  /** A StoreKit 2 signed transaction or a Play purchase token. */
  proof: string;
  willRenew: boolean;
}

/** The store account on this phone. Every failure rejects with a `BillingError`. */
export interface Billing {
  /** The monthly price, formatted by the store in the account's currency. */
  getPrice(): Promise<string>;
  subscribe(): Promise<Entitlement>;
  /** Like `getEntitlement`, but may first ask the user to sign in to the store. */
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement | null>;
}

/** The error codes of modules/store-billing. A `pending` purchase awaits approval or payment. */
const BILLING_ERROR_CODES = ['cancelled', 'pending', 'refused', 'timeout', 'unavailable'] as const;

export type BillingErrorCode = (typeof BILLING_ERROR_CODES)[number];

export class BillingError extends Error {
  constructor(
    readonly code: BillingErrorCode,
    options?: ErrorOptions,
  ) {
    super(`The store request ended with code "${code}".`, options);
    this.name = 'BillingError';
  }
}

type StoreBillingModule = {
  [Method in keyof Billing]: (productId: string) => ReturnType<Billing[Method]>;
};

async function callStore<Result>(
  request: (store: StoreBillingModule) => Promise<Result>,
): Promise<Result> {
  try {
    // Resolved on use, so that this file can be imported in a runtime without the native module.
    return await request(requireNativeModule<StoreBillingModule>('StoreBilling'));
  } catch (error) {
    const nativeCode = error instanceof Error && 'code' in error ? error.code : null;
    const code = BILLING_ERROR_CODES.find((knownCode) => knownCode === nativeCode);
    throw new BillingError(code ?? 'unavailable', { cause: error });
  }
}

function applyTimeout<Result>(query: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError('timeout')), QUERY_TIMEOUT_MS);
    query.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

export const deviceBilling: Billing = {
  getPrice: () => applyTimeout(callStore((store) => store.getPrice(PRODUCT_ID))),
  getEntitlement: () => applyTimeout(callStore((store) => store.getEntitlement(PRODUCT_ID))),
  // These two wait for the user in the store's own dialog, so they have no timeout.
  subscribe: () => callStore((store) => store.subscribe(PRODUCT_ID)),
  restore: () => callStore((store) => store.restore(PRODUCT_ID)),
};
