import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/animations/haptics';
import type { IconName } from '@/components/Icon';
import { useSafeBottomInset } from '@/components/useBottomInset';
import { applyOpacity, createThemedStyles, radii, sizes, spacing, useTheme } from '@/theme';

import { TabBarItem } from './TabBarItem';

interface TabBarProps extends BottomTabBarProps {
  icons: Record<string, IconName>;
}

/** A floating pill. The sky fades in behind it, so content scrolls out of view under the bar. */
export function TabBar({ state, navigation, icons }: TabBarProps): ReactNode {
  const styles = useStyles();
  const horizonColor = useTheme().colors.backdrop[3];
  const paddingBottom = useSafeBottomInset() - spacing.xxs;

  function selectTab(routeKey: string, routeName: string): void {
    playSelectionHaptic();
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <LinearGradient
        colors={[applyOpacity(horizonColor, 0), horizonColor]}
        locations={[0, 0.55]}
        style={styles.fade}
      />
      <View role="tablist" style={styles.pill}>
        {state.routes.map((route, index) => (
          <TabBarItem
            key={route.key}
            label={route.name}
            icon={icons[route.name] ?? 'circle'}
            isSelected={index === state.index}
            onPress={() => selectTab(route.key, route.name)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.gutter,
    paddingHorizontal: '3.5%',
    pointerEvents: 'box-none',
  },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  pill: {
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
}));
