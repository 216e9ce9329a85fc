import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/animations/haptics';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { RoseArt } from '@/components/RoseArt';
import { ThemedText } from '@/components/ThemedText';
import {
  type AppearancePreference,
  type ColorScheme,
  createThemedStyles,
  radii,
  spacing,
} from '@/theme';
import { colorsByScheme } from '@/theme/colors';

import { APPEARANCE_LABELS } from './appearance';

interface AppearanceOptionProps {
  appearance: AppearancePreference;
  isSelected: boolean;
  onPress: () => void;
}

export function AppearanceOption({
  appearance,
  isSelected,
  onPress,
}: AppearanceOptionProps): ReactNode {
  const styles = useStyles();
  const schemes: ColorScheme[] = appearance === 'system' ? ['light', 'dark'] : [appearance];

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.option}
    >
      <View style={[styles.preview, isSelected && styles.selected]}>
        <Row align="stretch" style={StyleSheet.absoluteFill}>
          {schemes.map((scheme) => (
            <LinearGradient
              key={scheme}
              colors={colorsByScheme[scheme].backdrop}
              style={styles.backdrop}
            />
          ))}
        </Row>
        <RoseArt size={48} variant="pink" />
      </View>
      <ThemedText variant="label" align="center" maxFontSizeMultiplier={1.2}>
        {APPEARANCE_LABELS[appearance]}
      </ThemedText>
      <Icon
        name={isSelected ? 'check-circle' : 'circle'}
        color={isSelected ? 'primary' : 'textTertiary'}
      />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { flex: 1, alignItems: 'center', gap: spacing.xs },
  preview: {
    width: '100%',
    aspectRatio: 0.75,
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.primary },
  backdrop: { flex: 1 },
}));
