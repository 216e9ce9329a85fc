import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorToken, type TextVariant, typography, useTheme } from '@/theme';

// Headings are already large; at 200% one word would be wider than a small phone.
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  subtitle: 1.4,
  heading: 1.7,
  // Most buttons are in a fixed header or footer, where a second line takes the content's height.
  button: 1.5,
  compactButton: 1.5,
};

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
  /** Takes the free width of a `Row`, and wraps inside it. */
  fill?: boolean;
}

export function ThemedText({
  variant = 'body',
  color = variant === 'eyebrow' ? 'textTertiary' : 'textPrimary',
  align,
  fill = false,
  style,
  ...textProps
}: ThemedTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant]}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        fill && { flex: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
