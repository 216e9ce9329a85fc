import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import { createThemedStyles, spacing } from '@/theme';

import { PaperCard, type PaperCardProps } from './PaperCard';
import { CARD_RADIUS } from './scene/geometry';

/** The card as the user fills in the form, above a `note` on what burying it does. */
export function BurialPreview({
  note,
  ...cardProps
}: PaperCardProps & { note: string }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="lg" align="center" justify="center" style={styles.preview}>
      <View style={styles.card}>
        <PaperCard {...cardProps} />
      </View>
      <ThemedText variant="small" color="textSecondary" align="center">
        {note}
      </ThemedText>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { flexGrow: 1, padding: spacing.xs },
  card: {
    borderRadius: CARD_RADIUS,
    boxShadow: `0 10px 24px ${colors.shadow}`,
    transform: [{ rotate: '-3deg' }],
  },
}));
