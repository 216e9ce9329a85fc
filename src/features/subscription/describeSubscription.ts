import { formatDate, toLocalDate } from '@/utils/dates';

import type { Subscription } from './useSubscription';

export function describeSubscription({ status, expiresAt, willRenew }: Subscription): string {
  if (expiresAt === null) return 'You’re on the free plan';
  const date = formatDate(toLocalDate(new Date(expiresAt)), 'd MMMM yyyy');
  if (status === 'lapsed') return `Ended on ${date}`;
  return willRenew ? `Renews on ${date}` : `Yours until ${date}`;
}
