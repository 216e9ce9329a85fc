import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { ThemedText } from '@/components/ThemedText';

import type { DraftStatus, DraftWriter } from './DraftWriter';

const STATUS_LABELS: Record<DraftStatus, string> = {
  none: '',
  saved: 'Draft saved',
  failed: 'Draft not saved',
};

export function DraftStatusLine({ writer }: { writer: DraftWriter }): ReactNode {
  const status = useStore(writer.status);
  return (
    <Row gap="xxs">
      <Icon name="lock" size={12} color="textTertiary" />
      <ThemedText variant="caption" color="textTertiary" fill>
        Private to you
      </ThemedText>
      <ThemedText variant="caption" color={status === 'failed' ? 'danger' : 'textTertiary'}>
        {STATUS_LABELS[status]}
      </ThemedText>
    </Row>
  );
}
