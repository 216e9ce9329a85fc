import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Entrance } from '@/animations/Entrance';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ThemedText } from '@/components/ThemedText';
import { PhotoThumbnail } from '@/features/media/PhotoThumbnail';
import { spacing } from '@/theme';

const PHOTO_ASPECT_RATIO = 3 / 2;

/** The photo is neither loaded nor drawn until the user taps the cover. */
export function CoveredPhoto({ photoId }: { photoId: string }): ReactNode {
  const [isCovered, setIsCovered] = useState(true);
  const height = (useWindowDimensions().width - 2 * spacing.gutter) / PHOTO_ASPECT_RATIO;

  if (!isCovered) {
    return (
      <Entrance>
        <PhotoThumbnail photoId={photoId} style={{ height }} />
      </Entrance>
    );
  }
  return (
    <Card
      isTinted
      onPress={() => setIsCovered(false)}
      style={[styles.cover, { minHeight: height }]}
    >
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
  cover: { alignItems: 'center', justifyContent: 'center' },
});
