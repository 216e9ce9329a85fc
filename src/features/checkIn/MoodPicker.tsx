import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/animations/haptics';
import { Card } from '@/components/Card';
import { Row } from '@/components/Flex';
import { PressableScale } from '@/components/PressableScale';
import { ThemedText } from '@/components/ThemedText';
import { createThemedStyles, radii, spacing } from '@/theme';

import { MOODS } from './moods';

interface MoodPickerProps {
  selectedMood: number | null;
  onChange: (mood: number) => void;
}

export function MoodPicker({ selectedMood, onChange }: MoodPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row role="radiogroup" aria-label="Mood" align="flex-start">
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
              style={styles.option}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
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
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: spacing.xxs },
  option: { flex: 1, alignItems: 'center', gap: spacing.xxs },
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
  selectedRing: { borderColor: colors.primary },
  label: { fontSize: 11.5 },
}));
