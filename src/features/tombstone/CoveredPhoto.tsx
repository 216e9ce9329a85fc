import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Entrance } from '@/animations/Entrance';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ThemedText } from '@/components/ThemedText';
import { PhotoThumbnail } from '@/features/media/PhotoThumbnail';

const PHOTO_HEIGHT_PT = 180;

/** The photo is neither loaded nor drawn until the user taps the cover. */
export function CoveredPhoto({ photoId }: { photoId: string }): ReactNode {
  const [isCovered, setIsCovered] = useState(true);

  if (!isCovered) {
    return (
      <Entrance>
        <PhotoThumbnail photoId={photoId} style={styles.photo} />
      </Entrance>
    );
  }
  return (
    <Card isTinted onPress={() => setIsCovered(false)} style={styles.cover}>
      <IconBadge icon="eye-off" />
      <ThemedText variant="bodyStrong" align="center">
        This photo is covered
      </ThemedText>
      <ThemedText variant="small" color="textSecondary" align="center">
        Tap only if you want to see it.
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: PHOTO_HEIGHT_PT },
  cover: { minHeight: PHOTO_HEIGHT_PT, alignItems: 'center', justifyContent: 'center' },
});
