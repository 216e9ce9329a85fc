import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/Flex';
import { PressableScale } from '@/components/PressableScale';
import { ThemedText } from '@/components/ThemedText';
import { sizes, spacing } from '@/theme';

const LEGAL_LINKS = [
  { label: 'Terms', page: 'terms' },
  { label: 'Privacy', page: 'privacy' },
] as const;

export function RenewalTerms(): ReactNode {
  const navigation = useNavigation();
  return (
    <Column>
      <ThemedText variant="caption" color="textSecondary" align="center">
        Renews monthly. Cancel any time in the store.
      </ThemedText>
      <Row gap="xs" justify="center" style={styles.links}>
        {LEGAL_LINKS.map(({ label, page }) => (
          <PressableScale
            key={page}
            role="link"
            onPress={() => navigation.navigate('Legal', { page })}
            style={styles.link}
          >
            <ThemedText variant="caption" color="textSecondary" align="center" style={styles.label}>
              {label}
            </ThemedText>
          </PressableScale>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their text, and overlap the space around them.
  links: { marginVertical: -spacing.xs },
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
