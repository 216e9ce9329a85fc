import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Entrance } from '@/animations/Entrance';
import { spacing } from '@/theme';

import { RoseArt } from './RoseArt';
import { ThemedText } from './ThemedText';

const ROSE_HEIGHT_RATIO = 0.24;
// The image's outer ring is only glow, which may overlap its neighbors.
const GLOW_MARGIN_RATIO = 0.14;

interface HeroProps {
  title: string;
  eyebrow?: string;
  message?: string;
}

/** The rose above a centered title. It shrinks on short screens. */
export function Hero({ title, eyebrow, message }: HeroProps): ReactNode {
  const roseSize = useWindowDimensions().height * ROSE_HEIGHT_RATIO;
  return (
    <Entrance style={styles.hero}>
      <View style={{ marginTop: -spacing.sm, marginBottom: -roseSize * GLOW_MARGIN_RATIO }}>
        <RoseArt size={roseSize} />
      </View>
      {eyebrow && (
        <ThemedText variant="eyebrow" color="primary" align="center">
          {eyebrow}
        </ThemedText>
      )}
      <ThemedText role="heading" variant="title" align="center">
        {title}
      </ThemedText>
      {message && (
        <ThemedText color="textSecondary" align="center">
          {message}
        </ThemedText>
      )}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.sm },
});
