import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorToken, createThemedStyles, radii, sizes, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { ThemedText } from './ThemedText';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  danger: 'danger',
  text: 'primary',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'text',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  const iconColor = variant === 'secondary' ? 'primary' : labelColor;

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.base, isCompact && styles.compact, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 16 : 19} color={iconColor} />}
      <ThemedText
        variant={isCompact ? 'compactButton' : 'button'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </ThemedText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, minWidth: 76 },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surfaceStrong,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.danger },
  text: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.xxs },
  label: { flexShrink: 1 },
}));
