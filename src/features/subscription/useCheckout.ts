import { useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';

import { type CheckoutFailure, type CheckoutMethod, runCheckout } from './runCheckout';
import { useEntitlementDependencies } from './useEntitlement';

interface CheckoutState {
  runningMethod: CheckoutMethod | null;
  failure: CheckoutFailure | null;
}

export interface Checkout extends CheckoutState {
  startCheckout: (method: CheckoutMethod) => void;
}

export function useCheckout(): Checkout {
  const dependencies = useEntitlementDependencies();
  const [state, setState] = useState<CheckoutState>({ runningMethod: null, failure: null });
  const { run: startCheckout } = useAsyncAction(async (method: CheckoutMethod) => {
    setState({ runningMethod: method, failure: null });
    setState({ runningMethod: null, failure: await runCheckout(dependencies, method) });
  });
  return { ...state, startCheckout };
}
