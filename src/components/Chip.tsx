import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, radii, spacing, TINT_OPACITY } from '@/theme';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface ChipProps {
  label: string;
  /** A resolved theme color. The chip shows it on a tint of itself. */
  tint: string;
  icon?: IconName;
}

export function Chip({ label, tint, icon }: ChipProps): ReactNode {
  return (
    <Row style={[styles.chip, { backgroundColor: applyOpacity(tint, TINT_OPACITY) }]}>
      {icon && <Icon name={icon} size={14} tint={tint} />}
      <ThemedText variant="chip" style={{ color: tint, flexShrink: 1 }}>
        {label}
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { gap: 6, paddingHorizontal: 10, paddingVertical: spacing.xxs, borderRadius: radii.pill },
});
