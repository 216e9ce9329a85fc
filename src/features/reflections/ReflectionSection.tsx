import type { ReactNode } from 'react';

import { Entrance } from '@/animations/Entrance';
import { useSubscription } from '@/features/subscription/useSubscription';
import type { RecordData } from '@/features/sync/records';

import { LockedReflectionCard } from './LockedReflectionCard';
import { type QuoteSelection, ReflectionCard } from './ReflectionCard';
import { ReflectionRequestCard } from './ReflectionRequestCard';
import { getSourceText } from './reflectionSource';
import { useReflectionsByEntryId } from './useReflectionsByEntryId';
import { useSourceDigest } from './useSourceDigest';

interface ReflectionSectionProps extends QuoteSelection {
  entry: RecordData<'entry'>;
}

/** The entry's reflection, and the request or locked card when it is missing or out of date. */
export function ReflectionSection({ entry, ...selection }: ReflectionSectionProps): ReactNode {
  const isSubscriber = useSubscription().status === 'active';
  const reflection = useReflectionsByEntryId().get(entry.id);
  const sourceText = getSourceText(entry);
  const digest = useSourceDigest(sourceText);
  const isOutOfDate =
    reflection !== undefined && digest !== null && digest !== reflection.sourceDigest;
  const canRequest = sourceText.trim() !== '' && (!reflection || isOutOfDate);

  return (
    <>
      {canRequest && isSubscriber && (
        <ReflectionRequestCard entryId={entry.id} isOutOfDate={isOutOfDate} />
      )}
      {reflection && (
        <Entrance key={reflection.id}>
          <ReflectionCard
            reflection={reflection}
            sourceText={sourceText}
            isOutOfDate={isOutOfDate}
            {...selection}
          />
        </Entrance>
      )}
      {canRequest && !isSubscriber && <LockedReflectionCard isFlagged={entry.riskFlag} />}
    </>
  );
}
