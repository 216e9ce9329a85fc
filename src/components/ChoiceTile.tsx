import type { ReactNode } from 'react';

import { playSelectionHaptic } from '@/animations/haptics';
import { useIsSingleColumn } from '@/hooks/useWindowLayout';
import { applyOpacity, createThemedStyles, radii, spacing, TINT_OPACITY } from '@/theme';

import { PressableScale } from './PressableScale';
import { ThemedText } from './ThemedText';

interface ChoiceTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button for a phrase. A wrapping row fits two side by side. */
export function ChoiceTile({ label, isSelected, onPress }: ChoiceTileProps): ReactNode {
  const styles = useStyles();
  const flexBasis = useIsSingleColumn() ? '100%' : '40%';

  function selectTile(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      onPress={selectTile}
      style={[styles.tile, { flexBasis }, isSelected && styles.selected]}
    >
      <ThemedText variant="quote" align="center" color={isSelected ? 'primary' : 'textPrimary'}>
        {label}
      </ThemedText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: 68,
    justifyContent: 'center',
    padding: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  selected: {
    backgroundColor: applyOpacity(colors.primary, TINT_OPACITY),
    borderColor: colors.primary,
  },
}));
