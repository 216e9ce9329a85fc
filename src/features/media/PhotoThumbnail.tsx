import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { PhotoImage } from './PhotoImage';

interface PhotoThumbnailProps {
  photoId: string;
  /** The photos that the viewer pages through. */
  galleryIds?: string[];
  size?: number;
  /** Replaces the square of `size`. */
  style?: StyleProp<ViewStyle>;
  onRemove?: () => void;
}

/** A photo that opens the full-screen viewer. */
export function PhotoThumbnail({
  photoId,
  galleryIds,
  size = 76,
  style,
  onRemove,
}: PhotoThumbnailProps): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const photoIds = galleryIds ?? [photoId];
  const initialIndex = photoIds.indexOf(photoId);
  const name = photoIds.length > 1 ? `photo ${initialIndex + 1}` : 'photo';

  return (
    <View style={style ?? { width: size, height: size }}>
      <PressableScale
        aria-label={`Open ${name}`}
        pressedScale={0.98}
        onPress={() => navigation.navigate('PhotoViewer', { photoIds, initialIndex })}
        style={styles.photo}
      >
        <PhotoImage photoId={photoId} style={styles.photo} />
      </PressableScale>
      {onRemove && (
        <PressableScale
          aria-label={`Remove ${name}`}
          onPress={() => onRemove()}
          style={styles.removeButton}
        >
          <View style={styles.removeBadge}>
            <Icon name="x" size={14} />
          </View>
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { flex: 1, borderRadius: radii.field },
  removeButton: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeBadge: { padding: spacing.xxs, borderRadius: radii.pill, backgroundColor: colors.sheet },
}));
