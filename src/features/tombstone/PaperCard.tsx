import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RoseArt } from '@/components/RoseArt';
import { ThemedText } from '@/components/ThemedText';
import { PhotoImage } from '@/features/media/PhotoImage';
import { createThemedStyles, spacing } from '@/theme';
import { collapseWhitespace } from '@/utils/text';

import { CARD_HEIGHT, CARD_RADIUS, CARD_WIDTH } from './scene/geometry';

export interface PaperCardProps {
  label: string;
  photoMediaId: string | null;
}

/** The card that gets buried. It has a fixed size, so it truncates `label` and never scales it. */
export function PaperCard({ label, photoMediaId }: PaperCardProps): ReactNode {
  const styles = useStyles();
  const text = collapseWhitespace(label);
  return (
    <View aria-hidden style={styles.paper}>
      <View style={styles.frame}>
        {photoMediaId ? (
          <PhotoImage photoId={photoMediaId} style={styles.photo} />
        ) : (
          <RoseArt size={text ? 40 : 88} />
        )}
        {text !== '' && (
          <ThemedText
            variant="quote"
            color="engraving"
            align="center"
            numberOfLines={photoMediaId ? 1 : 3}
            allowFontScaling={false}
            style={styles.label}
          >
            {text}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  paper: {
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
    padding: 7,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.paperBack,
    backgroundColor: colors.paper,
  },
  frame: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.paperBack,
    overflow: 'hidden',
  },
  photo: { flex: 1 },
  label: { paddingHorizontal: spacing.xs, paddingBottom: 2 },
}));
