import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, radii, TINT_OPACITY, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  size?: number;
}

export function IconBadge({ icon, size = 44 }: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: applyOpacity(colors.primary, TINT_OPACITY),
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.45)} color="primary" />
    </View>
  );
}
