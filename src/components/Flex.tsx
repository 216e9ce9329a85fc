import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingToken } from '@/theme';

interface FlexProps extends ViewProps {
  gap?: SpacingToken;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the parent's free space. */
  fill?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  wrap,
  fill,
  style,
  ...viewProps
}: FlexProps): ReactNode {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
    flex: fill ? 1 : undefined,
  };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({ align = 'center', style, ...flexProps }: FlexProps): ReactNode {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...flexProps} />;
}
