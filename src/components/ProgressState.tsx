import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Column } from './Flex';
import { Hero } from './Hero';
import { ThemedText } from './ThemedText';

interface ProgressStateProps {
  title: string;
  message: string;
  /** From 0 to 1. */
  progress: number;
  caption: string;
}

/** Fills a screen while a long task runs. */
export function ProgressState({
  title,
  message,
  progress,
  caption,
}: ProgressStateProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <Column gap="sm" justify="center" style={styles.container}>
      <Hero title={title} message={message} />
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <ThemedText variant="small" color="textTertiary" align="center">
        {caption}
      </ThemedText>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, paddingBottom: spacing.xl },
  track: {
    marginTop: spacing.sm,
    marginHorizontal: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  bar: {
    minWidth: spacing.xs,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
