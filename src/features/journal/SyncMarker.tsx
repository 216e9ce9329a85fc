import type { ReactNode } from 'react';

import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { ThemedText } from '@/components/ThemedText';
import type { SyncState } from '@/features/sync/records';

export function SyncMarker({ syncState }: { syncState: SyncState }): ReactNode {
  if (syncState === 'synced') return null;
  const isRejected = syncState === 'rejected';
  const color = isRejected ? 'danger' : 'textTertiary';
  return (
    <Row gap="xxs">
      <Icon name={isRejected ? 'alert-circle' : 'cloud-off'} size={13} color={color} />
      <ThemedText variant="caption" color={color}>
        {isRejected ? 'Couldn’t back up' : 'Not backed up yet'}
      </ThemedText>
    </Row>
  );
}
