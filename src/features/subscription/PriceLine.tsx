import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedText } from '@/components/ThemedText';
import { createThemedStyles, radii, typography } from '@/theme';

/** The monthly price, or a skeleton of the same height while `price` is `null`. */
export function PriceLine({ price }: { price: string | null }): ReactNode {
  const styles = useStyles();
  if (price === null) {
    return (
      <View accessible role="progressbar" aria-label="Loading the price" style={styles.skeleton} />
    );
  }
  return (
    <ThemedText variant="title" align="center">
      {price}
      <ThemedText variant="small" color="textSecondary" style={styles.period}>
        {' a month'}
      </ThemedText>
    </ThemedText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: {
    alignSelf: 'center',
    width: 140,
    height: typography.title.lineHeight,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  // On a phone, a nested text's smaller line height would apply to the line and clip the price.
  period: { lineHeight: typography.title.lineHeight },
}));
