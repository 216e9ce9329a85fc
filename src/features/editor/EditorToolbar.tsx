import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import {
  type Attachment,
  describeAttachments,
  filterByKind,
  MEDIA_KINDS,
} from '@/features/media/attachments';
import { PhotoButtons } from '@/features/media/PhotoButtons';
import type { PhotoPicker } from '@/features/media/usePhotoPicker';
import type { MediaKind } from '@/services/api';
import { spacing } from '@/theme';

interface EditorToolbarProps {
  attachments: Attachment[];
  picker: PhotoPicker;
  onRecord: () => void;
}

export function EditorToolbar({ attachments, picker, onRecord }: EditorToolbarProps): ReactNode {
  function isAtLimit(kind: MediaKind): boolean {
    return filterByKind(attachments, kind).length >= MEDIA_KINDS[kind].maxCountPerEntry;
  }

  const reachedLimits = describeAttachments(attachments.filter(({ kind }) => isAtLimit(kind)));
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Button
          label="Say it instead"
          icon="mic"
          variant="secondary"
          isDisabled={isAtLimit('voice')}
          onPress={onRecord}
          style={styles.recordButton}
        />
        <PhotoButtons picker={picker} isDisabled={isAtLimit('photo')} />
      </Row>
      {reachedLimits !== '' && (
        <ThemedText variant="caption" color="textTertiary" align="center">
          An entry holds up to {reachedLimits}.
        </ThemedText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ recordButton: { flex: 1, paddingHorizontal: spacing.xs } });
