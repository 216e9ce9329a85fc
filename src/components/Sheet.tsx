import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Entrance } from '@/animations/Entrance';
import { PRESS_SPRING } from '@/animations/motion';
import { createThemedStyles, radii, spacing } from '@/theme';

import { ThemedText } from './ThemedText';
import { useSafeBottomInset } from './useBottomInset';

const DISMISS_DISTANCE_PT = 80;

interface SheetProps {
  title?: string;
  children: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  /** `fill` takes the full height and leaves scrolling to a list among the children. */
  layout?: 'scroll' | 'fill';
}

/** A bottom sheet. Render it as a navigator screen with `sheetOptions`, so that sheets stack. */
export function Sheet({ title, children, footer, layout = 'scroll' }: SheetProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const topInset = useSafeAreaInsets().top + spacing.lg;
  const bottomInset = useSafeBottomInset();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(dragDistance.get(), 0) }],
  }));
  const heightStyle = layout === 'fill' ? styles.fill : styles.shrink;

  function dismissSheet(): void {
    navigation.goBack();
  }

  const dragGesture = Gesture.Pan()
    .onChange((event) => dragDistance.set(event.translationY))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE_PT) scheduleOnRN(dismissSheet);
      dragDistance.set(withSpring(0, PRESS_SPRING));
    });

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.root, { paddingTop: topInset }]}>
      <Pressable role="button" aria-label="Dismiss" onPress={dismissSheet} style={styles.scrim} />
      <Entrance style={heightStyle}>
        <Animated.View
          onAccessibilityEscape={dismissSheet}
          style={[styles.panel, heightStyle, { paddingBottom: bottomInset }, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.dragArea}>
              <View style={styles.handle} />
              {title && (
                <ThemedText role="heading" variant="heading" align="center">
                  {title}
                </ThemedText>
              )}
            </View>
          </GestureDetector>
          {layout === 'scroll' ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, Boolean(footer) && styles.aboveFooter]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, styles.content]}>{children}</View>
          )}
          {footer && <View style={styles.content}>{footer}</View>}
        </Animated.View>
      </Entrance>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, justifyContent: 'flex-end' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  panel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  dragArea: { alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  handle: {
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.textTertiary,
    opacity: 0.5,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  aboveFooter: { paddingBottom: spacing.sm },
}));
