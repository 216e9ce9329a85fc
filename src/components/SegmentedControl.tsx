import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/animations/haptics';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { Row } from './Flex';
import { PressableScale } from './PressableScale';
import { ThemedText } from './ThemedText';

const MAX_FONT_SCALE = 1.5;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
}

export function SegmentedControl<Value>({
  options,
  selectedValue,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={accessibilityLabel} align="stretch" style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <PressableScale
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(value);
            }}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <ThemedText
                variant="label"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                align="center"
                color={isSelected ? 'sheet' : 'textPrimary'}
              >
                {label}
              </ThemedText>
            </View>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xxs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.pill },
  selectedSegment: { backgroundColor: colors.textPrimary },
}));
