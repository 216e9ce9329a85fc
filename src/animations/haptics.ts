import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import { ignoreError } from '@/utils/ignoreError';

// Both calls reject on a device without a haptic engine, where there is nothing to do instead.

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreError);
}

export function playLightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError);
}
