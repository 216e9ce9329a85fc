import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { ThemedText } from '@/components/ThemedText';
import { getCountryName } from '@/data/countries';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

interface RegionButtonProps {
  countryCode: string | null;
  onPress: () => void;
}

export function RegionButton({ countryCode, onPress }: RegionButtonProps): ReactNode {
  const styles = useStyles();
  const label = countryCode ? getCountryName(countryCode) : 'Choose country';
  return (
    <PressableScale
      aria-label={countryCode ? `${label}, change country` : label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <ThemedText variant="chip" style={styles.label}>
        {label}
      </ThemedText>
      <Icon name="chevron-down" size={16} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
