import type { ReactNode } from 'react';

import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';

import { type Attachment, describeAttachments, filterByKind } from './attachments';

/** Marks a list item that has voice notes or photos. */
export function MediaIcons({ media }: { media: Attachment[] }): ReactNode {
  if (media.length === 0) return null;
  return (
    <Row accessible role="img" aria-label={describeAttachments(media)} gap="xs">
      {filterByKind(media, 'voice').length > 0 && (
        <Icon name="mic" size={16} color="textTertiary" />
      )}
      {filterByKind(media, 'photo').length > 0 && (
        <Icon name="image" size={16} color="textTertiary" />
      )}
    </Row>
  );
}
