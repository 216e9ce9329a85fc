import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/animations/haptics';
import {
  applyOpacity,
  createThemedStyles,
  radii,
  sizes,
  spacing,
  TINT_OPACITY,
  useTheme,
} from '@/theme';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { ThemedText } from './ThemedText';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  /** The selected color. Without it a selected chip is solid. */
  tint?: string;
}

export function ChoiceChip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  tint,
}: ChoiceChipProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const selectedStyle = tint
    ? { borderColor: tint, backgroundColor: applyOpacity(tint, TINT_OPACITY) }
    : styles.solid;

  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isSelected && selectedStyle]}>
        {isSelected && tint && <Icon name="check" size={15} tint={tint} />}
        <ThemedText variant="label" style={isSelected && { color: tint ?? colors.sheet }}>
          {label}
        </ThemedText>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: 3 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  solid: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
}));
