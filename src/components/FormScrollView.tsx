import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

import { spacing } from '@/theme';

interface FormScrollViewProps extends ScrollViewProps {
  /** The height of whatever stays between this view and the keyboard. */
  footerHeight: number;
}

/**
 * Scrolls the caret into view inside a `KeyboardAvoidingView`. On iOS a plain `ScrollView` keeps
 * its offset when it shrinks, which hides a field in its lower part.
 */
export function FormScrollView({ footerHeight, ...scrollProps }: FormScrollViewProps): ReactNode {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      bottomOffset={footerHeight + spacing.md}
      // The parent already ends above the keyboard, so the content needs no inset for it.
      extraKeyboardSpace={-keyboardHeight}
      {...scrollProps}
    />
  );
}
