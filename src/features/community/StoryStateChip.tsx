import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import type { StoryState } from '@/services/api';
import { type ColorToken, useTheme } from '@/theme';

const CHIP_BY_STATE: Record<StoryState, { label: string; icon: IconName; color: ColorToken }> = {
  visible: { label: 'In the feed', icon: 'eye', color: 'success' },
  reported: { label: 'In review', icon: 'clock', color: 'highlight' },
  hidden: { label: 'Hidden', icon: 'eye-off', color: 'danger' },
};

export function StoryStateChip({ state }: { state: StoryState }): ReactNode {
  const { colors } = useTheme();
  const { label, icon, color } = CHIP_BY_STATE[state];
  return <Chip label={label} icon={icon} tint={colors[color]} />;
}
