import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

/** One line of chips that scrolls from edge to edge of a screen with the standard gutter. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
});
