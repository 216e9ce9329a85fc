import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedText } from '@/components/ThemedText';
import { createThemedStyles, spacing } from '@/theme';

import type { BuriedItemRecord } from './buriedItems';
import { collapseWhitespace } from './labels';

export function BurialCardContent({ item }: { item: BuriedItemRecord }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <ThemedText
        variant="quote"
        color="engraving"
        align="center"
        numberOfLines={4}
        allowFontScaling={false}
        style={styles.label}
      >
        {collapseWhitespace(item.data.label)}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.paperBack,
    overflow: 'hidden',
  },
  label: { paddingHorizontal: spacing.xs },
}));
