import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { ThemedText } from '@/components/ThemedText';
import { getCountryName } from '@/data/countries';
import type { CountryCount } from '@/services/api';
import { sizes, spacing } from '@/theme';
import { formatCount, formatNumber } from '@/utils/text';

interface CountryRowProps extends CountryCount {
  onSelect: (country: string) => void;
}

export function CountryRow({ country, count, onSelect }: CountryRowProps): ReactNode {
  const name = getCountryName(country);
  return (
    <PressableScale
      aria-label={`${name}, ${formatCount(count, 'heart')}`}
      accessibilityHint="Shows it on the map"
      pressedScale={0.98}
      onPress={() => onSelect(country)}
    >
      <Row gap="xs" style={styles.row}>
        <ThemedText fill>{name}</ThemedText>
        <ThemedText variant="bodyStrong">{formatNumber(count)}</ThemedText>
        <Icon name="heart" size={16} color="primary" />
      </Row>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, paddingVertical: spacing.xs },
});
