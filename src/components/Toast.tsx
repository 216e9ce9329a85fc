import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Entrance } from '@/animations/Entrance';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

export interface ToastProps {
  message: string;
  tone: 'success' | 'danger';
}

/** Screens show it through `useToast`. */
export function Toast({ message, tone }: ToastProps): ReactNode {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.xs;
  useAnnouncement(message);
  return (
    <Entrance style={[styles.toast, { top }]}>
      <Icon name={tone === 'success' ? 'check' : 'alert-circle'} size={18} color={tone} />
      <ThemedText role="alert" variant="label" fill>
        {message}
      </ThemedText>
    </Entrance>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
    boxShadow: `0 8px 24px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
