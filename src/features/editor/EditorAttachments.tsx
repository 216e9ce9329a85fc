import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Row } from '@/components/Flex';
import { useConfirm } from '@/contexts/DialogContext';
import { type Attachment, filterByKind } from '@/features/media/attachments';
import { PhotoThumbnail } from '@/features/media/PhotoThumbnail';
import { OverflowTranscript } from '@/features/voice/OverflowTranscript';
import { VoiceNoteList } from '@/features/voice/VoiceNoteList';
import { spacing } from '@/theme';

import type { DraftEditor } from './DraftEditor';

interface EditorAttachmentsProps {
  editor: DraftEditor;
  attachments: Attachment[];
}

export function EditorAttachments({ editor, attachments }: EditorAttachmentsProps): ReactNode {
  const confirm = useConfirm();
  const noteTranscripts = useStore(editor.values, (values) => values.noteTranscripts);
  const photos = filterByKind(attachments, 'photo');
  const photoIds = photos.map(({ id }) => id);

  async function confirmRemoval({ id, kind }: Attachment): Promise<void> {
    const isConfirmed = await confirm({
      title: kind === 'voice' ? 'Remove this voice note?' : 'Remove this photo?',
      message: 'The text of your entry stays as it is.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await editor.removeAttachment(id);
  }

  if (attachments.length === 0) return null;
  return (
    <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
      {photos.length > 0 && (
        <Row gap="xs">
          {photos.map((photo) => (
            <PhotoThumbnail
              key={photo.id}
              photoId={photo.id}
              galleryIds={photoIds}
              style={styles.thumbnail}
              onRemove={() => void confirmRemoval(photo)}
            />
          ))}
        </Row>
      )}
      <VoiceNoteList
        notes={filterByKind(attachments, 'voice')}
        noteTranscripts={noteTranscripts}
        onRemove={(note) => void confirmRemoval(note)}
      />
      <OverflowTranscript noteTranscripts={noteTranscripts} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, maxHeight: '55%' },
  content: { gap: spacing.xs },
  thumbnail: { flex: 1, maxWidth: 76, aspectRatio: 1 },
});
