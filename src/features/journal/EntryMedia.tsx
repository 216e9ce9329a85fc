import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/Flex';
import { filterByKind } from '@/features/media/attachments';
import { PhotoThumbnail } from '@/features/media/PhotoThumbnail';
import { UploadStatus } from '@/features/media/UploadStatus';
import { useMediaRecords } from '@/features/media/useMediaRecords';
import type { RecordData } from '@/features/sync/records';
import { OverflowTranscript } from '@/features/voice/OverflowTranscript';
import { VoiceNoteList } from '@/features/voice/VoiceNoteList';

/** A saved entry's voice notes and photos, and the state of their uploads. */
export function EntryMedia({ entry }: { entry: RecordData<'entry'> }): ReactNode {
  const media = useMediaRecords(entry.id).map((record) => record.data);
  const photoIds = filterByKind(media, 'photo').map(({ id }) => id);

  return (
    <>
      <VoiceNoteList notes={filterByKind(media, 'voice')} noteTranscripts={entry.noteTranscripts} />
      <OverflowTranscript noteTranscripts={entry.noteTranscripts} />
      {photoIds.length > 0 && (
        <Row gap="xs" wrap>
          {photoIds.map((id) => (
            <PhotoThumbnail
              key={id}
              photoId={id}
              galleryIds={photoIds}
              style={photoIds.length === 1 ? styles.singlePhoto : styles.gridPhoto}
            />
          ))}
        </Row>
      )}
      <UploadStatus parentId={entry.id} />
    </>
  );
}

const styles = StyleSheet.create({
  singlePhoto: { flex: 1, height: 220 },
  gridPhoto: { flexGrow: 1, flexBasis: '40%', height: 140 },
});
