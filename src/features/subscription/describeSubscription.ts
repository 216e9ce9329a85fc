import { formatDate, toLocalDate } from '@/utils/dates';

import type { Subscription } from './useSubscription';

export function describeSubscription({ status, expiresAt, willRenew }: Subscription): string {
  if (expiresAt === null) return 'You’re on the free plan';
  const expiryDate = toLocalDate(new Date(expiresAt));
  if (status === 'lapsed') return `Ended on ${formatDate(expiryDate, 'd MMM yyyy')}`;
  return `${willRenew ? 'Renews on' : 'Yours until'} ${formatDate(expiryDate, 'd MMMM')}`;
}
