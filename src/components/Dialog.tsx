import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Entrance } from '@/animations/Entrance';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { createThemedStyles, radii, spacing } from '@/theme';

import { Button } from './Button';
import { Column } from './Flex';
import { ThemedText } from './ThemedText';

export interface DialogContent {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogProps extends DialogContent {
  onClose: (isConfirmed: boolean) => void;
}

/** Screens open it through `useConfirm`. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onClose,
}: DialogProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(title);
  useHardwareBack(() => onClose(false));
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={() => onClose(false)}
      style={styles.scrim}
    >
      <Entrance style={styles.panel}>
        <ScrollView contentContainerStyle={styles.content}>
          <Column gap="xs">
            <ThemedText role="heading" variant="heading" align="center">
              {title}
            </ThemedText>
            <ThemedText color="textSecondary" align="center">
              {message}
            </ThemedText>
          </Column>
          <Column gap="xs">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onClose(true)}
            />
            <Button label={cancelLabel} variant="secondary" onPress={() => onClose(false)} />
          </Column>
        </ScrollView>
      </Entrance>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  panel: {
    maxHeight: '85%',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  content: { gap: spacing.gutter, padding: spacing.lg },
}));
