import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Entrance } from '@/animations/Entrance';
import { spacing } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { RoseArt } from './RoseArt';
import { ThemedText } from './ThemedText';

interface MessageStateProps {
  title: string;
  message: string;
  /** Replaces the rose. Errors use an icon; empty states keep the rose. */
  icon?: IconName;
  action?: { label: string; onPress: () => void; icon?: IconName; isLoading?: boolean };
}

/** An empty or error state: artwork, one sentence and one action. */
export function MessageState({ title, message, icon, action }: MessageStateProps): ReactNode {
  return (
    <Entrance style={styles.container}>
      {icon ? <IconBadge icon={icon} size={72} /> : <RoseArt size={150} />}
      <ThemedText role="heading" variant="subtitle" align="center">
        {title}
      </ThemedText>
      <ThemedText color="textSecondary" align="center">
        {message}
      </ThemedText>
      {action && <Button {...action} style={styles.action} />}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.lg },
});
