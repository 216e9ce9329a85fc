import type { ReactNode } from 'react';

import { PressableScale } from '@/components/PressableScale';
import { ThemedText } from '@/components/ThemedText';
import {
  applyOpacity,
  createThemedStyles,
  radii,
  sizes,
  spacing,
  TINT_OPACITY,
  useTheme,
} from '@/theme';

interface ReactionButtonProps {
  label: string;
  icon: ReactNode;
  /** Set once the user has reacted. */
  activeColor?: 'primary' | 'success';
  accessibilityLabel?: string;
  onPress: () => void;
}

export function ReactionButton({
  label,
  icon,
  activeColor,
  accessibilityLabel,
  onPress,
}: ReactionButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const activeStyle = activeColor && {
    borderColor: colors[activeColor],
    backgroundColor: applyOpacity(colors[activeColor], TINT_OPACITY),
  };
  return (
    <PressableScale
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={[styles.button, activeStyle]}
    >
      {icon}
      <ThemedText variant="label" color={activeColor}>
        {label}
      </ThemedText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
}));
