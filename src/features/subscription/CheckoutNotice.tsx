import type { ComponentProps, ReactNode } from 'react';

import { Banner } from '@/components/Banner';

import type { CheckoutFailure } from './runCheckout';

const NOTICES: Record<CheckoutFailure | 'offline', ComponentProps<typeof Banner>> = {
  offline: { icon: 'cloud-off', message: 'You’re offline. The store needs a connection.' },
  unavailable: { icon: 'cloud-off', message: 'We couldn’t reach the store just now.' },
  timeout: { icon: 'clock', message: 'The store took too long to answer. Please try again.' },
  cancelled: { icon: 'info', message: 'Cancelled. You haven’t been charged.' },
  pending: {
    icon: 'clock',
    message: 'Your payment is waiting for approval. Plus starts once it goes through.',
  },
  refused: {
    tone: 'danger',
    message: 'The store declined the purchase. Check your payment details there.',
  },
  noSubscription: { icon: 'info', message: 'This store account has no active subscription.' },
  purchaseInUse: {
    icon: 'info',
    message: 'Your subscription is on another Mossrose account. Tap Restore to move it here.',
  },
  invalidProof: {
    tone: 'danger',
    message: 'We couldn’t verify that purchase. Try Restore, or send us feedback from Settings.',
  },
  unconfirmed: {
    message: 'Your purchase is safe with the store, but we couldn’t confirm it yet.',
  },
};

export function CheckoutNotice({ reason }: { reason: keyof typeof NOTICES }): ReactNode {
  return <Banner {...NOTICES[reason]} />;
}
