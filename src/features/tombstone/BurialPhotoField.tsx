import { type ReactNode, useEffect } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import type { Attachment } from '@/features/media/attachments';
import { PhotoButtons } from '@/features/media/PhotoButtons';
import { PhotoPickerNotice } from '@/features/media/PhotoPickerNotice';
import { PhotoThumbnail } from '@/features/media/PhotoThumbnail';
import { usePhotoPicker } from '@/features/media/usePhotoPicker';
import { useUserData } from '@/features/sync/UserDataContext';
import { sizes } from '@/theme';

interface BurialPhotoFieldProps {
  photo: Attachment | null;
  onChange: (photo: Attachment | null) => void;
}

export function BurialPhotoField({ photo, onChange }: BurialPhotoFieldProps): ReactNode {
  const { mediaFiles } = useUserData();
  const picker = usePhotoPicker({ maxCount: 1, onAdd: onChange });

  // A buried photo has a record by the time of the cleanup, so only an abandoned file is deleted.
  useEffect(() => {
    if (!photo) return;
    return () => void mediaFiles.deleteUnreferenced([photo]);
  }, [mediaFiles, photo]);

  if (photo) {
    return (
      <Row gap="sm">
        <PhotoThumbnail photoId={photo.id} size={sizes.button} />
        <Button label="Remove photo" variant="text" onPress={() => onChange(null)} />
      </Row>
    );
  }
  return (
    <>
      <Row gap="sm">
        <PhotoButtons picker={picker} />
        <ThemedText variant="small" color="textSecondary" fill>
          Add a photo, if you like.
        </ThemedText>
      </Row>
      <PhotoPickerNotice picker={picker} />
    </>
  );
}
