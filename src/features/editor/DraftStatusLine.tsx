import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { ThemedText } from '@/components/ThemedText';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { DraftEditor, DraftStatus } from './DraftEditor';

const STATUS_LABELS: Record<DraftStatus, string> = {
  none: '',
  saved: 'Draft saved',
  failed: 'Draft not saved',
};

interface DraftStatusLineProps {
  editor: DraftEditor;
  /** An action at the trailing edge. */
  children: ReactNode;
}

export function DraftStatusLine({ editor, children }: DraftStatusLineProps): ReactNode {
  const status = useStore(editor.status);
  useAnnouncement(status === 'failed' ? STATUS_LABELS.failed : null);
  return (
    <Row gap="xxs">
      <Icon name="lock" size={12} color="textTertiary" />
      <ThemedText variant="caption" color="textTertiary" fill>
        Private to you
      </ThemedText>
      <ThemedText variant="caption" color={status === 'failed' ? 'danger' : 'textTertiary'}>
        {STATUS_LABELS[status]}
      </ThemedText>
      {children}
    </Row>
  );
}
