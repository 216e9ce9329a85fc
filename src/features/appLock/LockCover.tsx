import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Button } from '@/components/Button';
import { Column } from '@/components/Flex';
import { RoseArt } from '@/components/RoseArt';
import { ScreenBackground } from '@/components/ScreenBackground';
import { ThemedText } from '@/components/ThemedText';
import { useSafeBottomInset } from '@/components/useBottomInset';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { spacing } from '@/theme';

interface LockCoverProps {
  /** Without it the cover only hides the app in the app switcher. */
  isLocked: boolean;
  onUnlock: () => void;
}

export function LockCover({ isLocked, onUnlock }: LockCoverProps): ReactNode {
  const paddingBottom = useSafeBottomInset();

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  // Android's Back would otherwise close the screens under the cover.
  useHardwareBack(() => BackHandler.exitApp(), isLocked);

  const cover = (
    <View style={[styles.cover, { paddingBottom }]}>
      <ScreenBackground />
      <Column fill gap="xs" justify="center">
        <RoseArt size={220} />
        <ThemedText role="heading" variant="title" align="center">
          Mossrose
        </ThemedText>
        <ThemedText variant="quote" color="textSecondary" align="center">
          For your eyes only.
        </ThemedText>
      </Column>
      {isLocked && <Button label="Unlock" icon="unlock" onPress={onUnlock} />}
    </View>
  );
  if (!isLocked || Platform.OS !== 'ios') return cover;

  // iOS presents the share sheet, photo picker and browser above the root view. The overlay covers
  // them. The outer background hides the journal even if the overlay finds no window to attach to.
  return (
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      <ScreenBackground />
      <FullWindowOverlay>{cover}</FullWindowOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, paddingHorizontal: spacing.gutter },
});
