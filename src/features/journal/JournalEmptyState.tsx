import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MessageState } from '@/components/MessageState';
import { Skeleton } from '@/components/Skeleton';
import { RestorePendingCard } from '@/features/account/RestorePendingCard';
import { useIsRestorePending } from '@/features/sync/useIsRestorePending';
import { useIsRestoring } from '@/features/sync/useIsRestoring';
import { useBuriedEntryIds } from '@/features/tombstone/useBuriedItems';
import type { Emotion } from '@/services/api';

interface JournalEmptyStateProps {
  hasQuery: boolean;
  tag: Emotion | null;
  onClearQuery: () => void;
  onClearTag: () => void;
}

export function JournalEmptyState({
  hasQuery,
  tag,
  onClearQuery,
  onClearTag,
}: JournalEmptyStateProps): ReactNode {
  const navigation = useNavigation();
  const isRestoring = useIsRestoring();
  const isRestorePending = useIsRestorePending();
  const hasBuriedEntries = useBuriedEntryIds().size > 0;

  if (isRestoring) return <Skeleton accessibilityLabel="Opening your journal" />;
  if (hasQuery && tag) {
    return (
      <MessageState
        title="No matches."
        message={`We only looked in ${tag}.`}
        action={{ label: 'Search all entries', onPress: onClearTag }}
      />
    );
  }
  if (hasQuery) {
    return (
      <MessageState
        title="No matches."
        message="Try fewer or shorter words."
        action={{ label: 'Clear search', onPress: onClearQuery }}
      />
    );
  }
  if (tag) {
    return (
      <MessageState
        title="Nothing here yet."
        message={`None of your entries is tagged ${tag}.`}
        action={{ label: 'Show all entries', onPress: onClearTag }}
      />
    );
  }
  if (isRestorePending) return <RestorePendingCard />;
  return (
    <MessageState
      title={'What do you need\nto put down?'}
      message={'One sentence is enough,\nand it stays private.'}
      action={{
        label: hasBuriedEntries ? 'Write a new entry' : 'Write your first entry',
        icon: 'feather',
        onPress: () => navigation.navigate('EntryEditor', {}),
      }}
    />
  );
}
