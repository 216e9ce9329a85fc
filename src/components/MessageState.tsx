import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Entrance } from '@/animations/Entrance';
import { spacing } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { RoseArt } from './RoseArt';
import { ThemedText } from './ThemedText';

const ROSE_HEIGHT_RATIO = 0.18;
const BADGE_HEIGHT_RATIO = 0.085;

interface MessageStateProps {
  title: string;
  message: string;
  /** Replaces the rose. Errors use an icon; empty states keep the rose. */
  icon?: IconName;
  action?: { label: string; onPress: () => void; icon?: IconName; isLoading?: boolean };
}

/** An empty or error state: artwork, one sentence and one action. */
export function MessageState({ title, message, icon, action }: MessageStateProps): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Entrance style={styles.container}>
      {icon ? (
        <IconBadge icon={icon} size={height * BADGE_HEIGHT_RATIO} />
      ) : (
        <RoseArt size={height * ROSE_HEIGHT_RATIO} />
      )}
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
  action: { minWidth: '50%', marginTop: spacing.sm, paddingHorizontal: spacing.lg },
});
