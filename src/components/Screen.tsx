import { type ReactNode, useState } from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { Divider } from './Divider';
import { FormScrollView } from './FormScrollView';
import { ScreenBackground } from './ScreenBackground';
import { useBottomInset } from './useBottomInset';

interface ScreenProps {
  children: ReactNode;
  /** Stays at the top while the content scrolls. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /**
   * `scroll` scrolls padded content. `form` also keeps the caret in view, which costs work on every
   * keystroke, so it is only for content with a text field. `fixed` pads content that fills the
   * screen. `list` adds no padding, for a virtualized list that applies `useListPadding` itself.
   */
  layout?: 'scroll' | 'form' | 'fixed' | 'list';
  /** Shrinks the screen above the keyboard, as `form` does. Other screens skip that layout work. */
  hasTextInput?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The frame of every screen: the sky, safe areas, the gutter and keyboard avoidance. */
export function Screen({
  children,
  header,
  footer,
  layout = 'scroll',
  hasTextInput = false,
  contentStyle,
}: ScreenProps): ReactNode {
  const topInset = Math.max(useSafeAreaInsets().top, spacing.sm) + spacing.xxs;
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isContentClipped = Math.round(contentHeight - viewportHeight) > spacing.xxs;
  const padding = [styles.content, { paddingBottom: footer ? spacing.xxs : bottomInset }];
  const scrollProps: ScrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
    contentContainerStyle: [styles.scrollContent, padding, contentStyle],
    ...(Boolean(footer) && {
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    }),
  };

  const content = (
    <>
      {header && <View style={styles.header}>{header}</View>}
      {layout === 'scroll' && <ScrollView {...scrollProps}>{children}</ScrollView>}
      {layout === 'form' && (
        <FormScrollView footerHeight={footerHeight} {...scrollProps}>
          {children}
        </FormScrollView>
      )}
      {(layout === 'fixed' || layout === 'list') && (
        <View style={[styles.fill, layout === 'fixed' && padding, contentStyle]}>{children}</View>
      )}
      {footer && (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          {isContentClipped && (
            <View style={styles.footerEdge}>
              <Divider />
            </View>
          )}
          {footer}
        </View>
      )}
    </>
  );

  return (
    <View style={[styles.fill, { paddingTop: topInset }]}>
      <ScreenBackground />
      {hasTextInput || layout === 'form' ? (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={spacing.xs - bottomInset}
          style={styles.fill}
        >
          {content}
        </KeyboardAvoidingView>
      ) : (
        content
      )}
    </View>
  );
}

/** The `contentContainerStyle` of a list inside `<Screen layout="list">`. */
export function useListPadding(): { paddingHorizontal: number; paddingBottom: number } {
  return { paddingHorizontal: spacing.gutter, paddingBottom: useBottomInset() };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  scrollContent: { flexGrow: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  footerEdge: { position: 'absolute', top: 0, left: 0, right: 0 },
});
