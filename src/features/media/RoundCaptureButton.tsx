import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PressableScale } from '@/components/PressableScale';
import { applyOpacity, createThemedStyles, radii, spacing } from '@/theme';

const INNER_SIZE_PT = 64;

interface RoundCaptureButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
  children: ReactNode;
}

/** The camera's shutter and the recorder's stop button. */
export function RoundCaptureButton({
  accessibilityLabel,
  onPress,
  isDisabled = false,
  children,
}: RoundCaptureButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.ring}
    >
      <View style={styles.disc}>{children}</View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.primary, 0.22),
  },
  disc: {
    width: INNER_SIZE_PT,
    height: INNER_SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
