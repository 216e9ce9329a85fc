import type { CarePhraseId, FeedStory, ReportReason } from '@/services/api';
import { formatRelativeDate, toLocalDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

const MINUTE_MS = 60_000;

export const ANONYMOUS_NAME = 'Anonymous';

export const CARE_PHRASES: Record<CarePhraseId, string> = {
  1: 'You are not alone',
  2: 'That took courage',
  3: 'I have been there too',
  4: 'Thank you for sharing this',
  5: 'Be gentle with yourself',
  6: 'One day at a time',
  7: 'Your feelings make sense',
  8: 'I am rooting for you',
  9: 'You deserve kindness',
  10: 'Small steps count',
  11: 'This helped me today',
  12: 'Sending you warmth',
};

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Bullying or harassment',
  hate: 'Hateful words',
  'personal-information': 'Identifies someone',
  'sexual-content': 'Sexual content',
  danger: 'Someone may be in danger',
  spam: 'Spam or selling',
  other: 'Something else',
};

export function formatCareSummary({
  careCount,
  topCarePhraseId,
}: Pick<FeedStory, 'careCount' | 'topCarePhraseId'>): string | null {
  if (topCarePhraseId === null) return null;
  const quote = `“${CARE_PHRASES[topCarePhraseId]}”`;
  return careCount > 1 ? `${quote} and ${formatCount(careCount - 1, 'more note')} of care` : quote;
}

export function formatAge(createdAt: string, now: Date): string {
  const createdDate = new Date(createdAt);
  const minuteCount = Math.floor((now.getTime() - createdDate.getTime()) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return 'Just now';
  if (hourCount < 1) return `${minuteCount} min ago`;
  if (hourCount < 24) return `${formatCount(hourCount, 'hour')} ago`;
  return formatRelativeDate(toLocalDate(createdDate), toLocalDate(now));
}
