import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import {
  applyOpacity,
  createThemedStyles,
  radii,
  spacing,
  type SpacingToken,
  useTheme,
} from '@/theme';

import { PressableScale } from './PressableScale';

interface CardProps {
  children: ReactNode;
  gap?: SpacingToken;
  /** Draws a strip of this color along the top edge. */
  stripColor?: string;
  /** Washes the card in the primary color, for AI and subscription content. */
  isTinted?: boolean;
  /** Makes the whole card one button, so it must not contain another control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  gap = 'xs',
  stripColor,
  isTinted = false,
  onPress,
  accessibilityLabel,
  testID,
  style,
}: CardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const cardStyle = [styles.card, isTinted && styles.tinted, { gap: spacing[gap] }, style];
  const content = (
    <>
      {isTinted && (
        <LinearGradient
          colors={[applyOpacity(colors.primary, 0.14), applyOpacity(colors.primary, 0)]}
          locations={[0, 0.45]}
          start={{ x: 0.2, y: 0 }}
          end={{ x: 0.7, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {stripColor && (
        <LinearGradient
          colors={[stripColor, applyOpacity(stripColor, 0)]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.strip}
        />
      )}
      {children}
    </>
  );

  if (!onPress) {
    return (
      <View testID={testID} style={cardStyle}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      testID={testID}
      pressedScale={0.98}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {content}
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  tinted: { borderColor: applyOpacity(colors.primary, 0.22) },
  strip: { position: 'absolute', top: 0, left: 0, right: 0, height: 3 },
}));
