import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { createThemedStyles, useTheme } from '@/theme';

import { useMediaUri } from './useMediaUri';

interface PhotoImageProps {
  photoId: string;
  style: StyleProp<ViewStyle>;
}

/** A photo that covers its frame. It is downloaded if this phone has no copy. */
export function PhotoImage({ photoId, style }: PhotoImageProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { uri, hasFailed } = useMediaUri({ id: photoId, kind: 'photo' });

  return (
    <View style={[styles.frame, style]} aria-hidden>
      {hasFailed && <Icon name="cloud-off" color="textTertiary" />}
      {!hasFailed && uri === null && <ActivityIndicator color={colors.textTertiary} />}
      {uri !== null && (
        <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
}));
