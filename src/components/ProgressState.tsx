import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Column } from './Flex';
import { Hero } from './Hero';
import { ProgressBar } from './ProgressBar';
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
  return (
    <Column gap="sm" justify="center" style={styles.container}>
      <Hero title={title} message={message} />
      <ProgressBar
        progress={progress}
        height={spacing.xs}
        accessibilityLabel={title}
        style={styles.bar}
      />
      <ThemedText variant="small" color="textTertiary" align="center">
        {caption}
      </ThemedText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingBottom: spacing.xl },
  bar: { marginTop: spacing.sm, marginHorizontal: spacing.xl },
});
