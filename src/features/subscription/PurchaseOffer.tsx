import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { BillingError } from '@/services/billing';

import { CheckoutNotice } from './CheckoutNotice';
import { PriceLine } from './PriceLine';
import type { Checkout } from './useCheckout';
import { usePrice } from './usePrice';

/** The price, the Subscribe button, and the result of the last attempt. */
export function PurchaseOffer({ checkout }: { checkout: Checkout }): ReactNode {
  const { runningMethod, failure, startCheckout } = checkout;
  const { price, loadPrice } = usePrice();
  const isOnline = useIsOnline();

  // The user has paid, so the only action offered is one that cannot charge again.
  if (failure === 'unconfirmed' || runningMethod === 'getEntitlement') {
    return (
      <>
        <CheckoutNotice reason="unconfirmed" />
        <Button
          label="Confirm my purchase"
          isLoading={runningMethod !== null}
          onPress={() => startCheckout('getEntitlement')}
        />
      </>
    );
  }

  if (!isOnline) return <CheckoutNotice reason="offline" />;

  if (loadPrice.error instanceof BillingError) {
    return (
      <>
        <CheckoutNotice reason={failure ?? loadPrice.error.code} />
        <Button label="Try again" onPress={loadPrice.run} />
      </>
    );
  }

  return (
    <>
      {failure && <CheckoutNotice reason={failure} />}
      <PriceLine price={price} />
      <Button
        label={runningMethod === 'subscribe' ? 'Waiting for the store' : 'Subscribe'}
        isLoading={runningMethod === 'subscribe'}
        isDisabled={price === null || runningMethod !== null || failure === 'pending'}
        onPress={() => startCheckout('subscribe')}
      />
    </>
  );
}
