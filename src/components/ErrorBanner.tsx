import type { ReactNode } from 'react';

import { describeError } from '@/services/api';

import { Banner } from './Banner';

interface ErrorBannerProps {
  /** Nothing is shown for `null`. */
  error: unknown;
  messagesByCode?: Partial<Record<string, string>>;
}

export function ErrorBanner({ error, messagesByCode }: ErrorBannerProps): ReactNode {
  if (error === null) return null;
  return <Banner tone="danger" message={describeError(error, messagesByCode)} />;
}
