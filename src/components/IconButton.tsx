import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type ColorToken, createThemedStyles, radii, sizes } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'surface' | 'primary' | 'plain';
  color?: ColorToken;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  color = variant === 'primary' ? 'onPrimary' : 'textPrimary',
  size = sizes.touchTarget,
  isDisabled = false,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.base, styles[variant], { width: size, height: size }, style]}
    >
      <Icon name={icon} color={color} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
  plain: {},
}));
