import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useHasValidToken } from '@/features/account/SessionContext';
import { ConnectionBanner } from '@/features/sync/ConnectionBanner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';

import { ReflectingIndicator } from './ReflectingIndicator';
import { type ReflectionMessage, ReflectionMessageCard } from './ReflectionMessageCard';
import { type RequestStatus, useReflectionRequest } from './useReflectionRequest';

interface CardContent extends ReflectionMessage {
  actionLabel?: string;
}

const CONTENT_BY_STATE: Record<RequestStatus | 'outOfDate', CardContent> = {
  ready: {
    icon: 'reflection',
    title: 'There is more in these words.',
    message: 'AI reads only this entry, without your name, and shows you what it notices.',
    actionLabel: 'Reflect on this entry',
  },
  outOfDate: {
    icon: 'refresh-cw',
    title: 'Your words have changed.',
    message: 'The reflection below is from before your edit.',
    actionLabel: 'Reflect again',
  },
  reflecting: {
    icon: 'reflection',
    title: 'Reading your words.',
    message: 'This can take a few breaths. You don’t have to wait here.',
  },
  unavailable: {
    icon: 'cloud',
    title: 'Reflection unavailable, try again',
    message: 'Your entry is safe, just as you wrote it.',
    actionLabel: 'Try again',
  },
  dailyLimit: {
    icon: 'moon',
    title: 'That’s all the reflections for today.',
    message: 'You can ask again tomorrow. Until then, write as much as you like.',
  },
};

interface ReflectionRequestCardProps {
  entryId: string;
  isOutOfDate: boolean;
}

export function ReflectionRequestCard({
  entryId,
  isOutOfDate,
}: ReflectionRequestCardProps): ReactNode {
  const isOnline = useIsOnline();
  const hasValidToken = useHasValidToken();
  const { status, sendRequest } = useReflectionRequest(entryId);
  const state = status === 'ready' && isOutOfDate ? 'outOfDate' : status;
  const { actionLabel, ...content } = CONTENT_BY_STATE[state];
  useAnnouncement(status === 'ready' ? null : content.title);

  return (
    <>
      {isOnline ? (
        <ConnectionBanner />
      ) : (
        <Banner icon="cloud-off" message="You’re offline. A reflection needs a connection." />
      )}
      <ReflectionMessageCard {...content}>
        {status === 'reflecting' && <ReflectingIndicator />}
        {actionLabel && (
          <Button
            label={actionLabel}
            isDisabled={!isOnline || !hasValidToken}
            onPress={sendRequest}
          />
        )}
      </ReflectionMessageCard>
    </>
  );
}
