import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/animations/haptics';
import { Card } from '@/components/Card';
import { PressableScale } from '@/components/PressableScale';
import { ThemedText } from '@/components/ThemedText';
import { useIsSingleColumn } from '@/hooks/useWindowLayout';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { MOODS } from './moods';

interface MoodPickerProps {
  selectedMood: number | null;
  onChange: (mood: number) => void;
}

export function MoodPicker({ selectedMood, onChange }: MoodPickerProps): ReactNode {
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();
  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label="Mood" style={!isSingleColumn && styles.row}>
        {MOODS.map(({ value, label, Face }) => {
          const isSelected = value === selectedMood;
          const faceSize = isSelected ? '88%' : '78%';
          return (
            <PressableScale
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => {
                playSelectionHaptic();
                onChange(value);
              }}
              style={isSingleColumn ? styles.listOption : styles.option}
            >
              <View
                style={[
                  styles.ring,
                  isSingleColumn && styles.listRing,
                  isSelected && styles.selectedRing,
                ]}
              >
                <Face width={faceSize} height={faceSize} />
              </View>
              <ThemedText
                variant="caption"
                color={isSelected ? 'primary' : 'textTertiary'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {label}
              </ThemedText>
            </PressableScale>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  option: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  listOption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  ring: {
    width: '92%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  listRing: { width: sizes.button },
  selectedRing: { borderColor: colors.primary },
  label: { fontSize: 11.5 },
}));
