import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather';
import type { ReactNode } from 'react';

import { type ColorToken, useTheme } from '@/theme';
import ReflectionIcon from '@assets/art/icon-reflection.svg';
import RoseIcon from '@assets/art/icon-rose.svg';
import TombstoneIcon from '@assets/art/icon-tombstone.svg';

const CUSTOM_ICONS = { reflection: ReflectionIcon, rose: RoseIcon, tombstone: TombstoneIcon };

type CustomIconName = keyof typeof CUSTOM_ICONS;
export type IconName = FeatherIconName | CustomIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A resolved theme color, such as an emotion's. It takes precedence over `color`. */
  tint?: string;
}

function isCustomIcon(name: IconName): name is CustomIconName {
  return name in CUSTOM_ICONS;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'textPrimary', tint }: IconProps): ReactNode {
  const { colors } = useTheme();
  const resolvedColor = tint ?? colors[color];
  if (isCustomIcon(name)) {
    const CustomIcon = CUSTOM_ICONS[name];
    return <CustomIcon width={size} height={size} color={resolvedColor} aria-hidden />;
  }
  // A glyph's default line box is taller than a custom icon of the same size.
  const style = { lineHeight: size };
  return <Feather name={name} size={size} color={resolvedColor} style={style} aria-hidden />;
}
