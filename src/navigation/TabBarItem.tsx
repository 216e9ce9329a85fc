import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { GENTLE_SPRING } from '@/animations/motion';
import { Icon, type IconName } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { ThemedText } from '@/components/ThemedText';
import { applyOpacity, radii, sizes, useTheme } from '@/theme';

const SELECTED_RISE_PT = 12;

interface TabBarItemProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ label, icon, isSelected, onPress }: TabBarItemProps): ReactNode {
  const { colors } = useTheme();
  const riseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(isSelected ? -SELECTED_RISE_PT : 0, GENTLE_SPRING) }],
  }));
  const selectedStyle = {
    backgroundColor: colors.primary,
    boxShadow: `0 4px 16px ${applyOpacity(colors.primary, 0.4)}`,
  };

  return (
    <PressableScale
      // iOS derives no trait from `tab`.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={[styles.iconPill, isSelected && selectedStyle, riseStyle]}>
        <Icon name={icon} size={22} color={isSelected ? 'onPrimary' : 'textSecondary'} />
      </Animated.View>
      <ThemedText
        variant="caption"
        color={isSelected ? 'primary' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, flexShrink: 1, minWidth: sizes.touchTarget, alignItems: 'center' },
  iconPill: {
    width: 50,
    height: 40,
    marginTop: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  label: { marginTop: -5, fontSize: 11.5 },
});
