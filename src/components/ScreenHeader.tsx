import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/theme';

import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

// A header does not scroll, so each wrapped line would take height from the content.
const MAX_TITLE_FONT_SCALE = 1.4;
export const MAX_HEADER_DETAIL_FONT_SCALE = 1.3;

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** `none` is for a tab's root screen, which shows a large title. */
  leading?: 'back' | 'close' | 'none';
  /** Replaces the default action, which is to go back. */
  onLeadingPress?: () => void;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress,
  children,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.header}>
      {leading !== 'none' && (
        <IconButton
          icon={leading === 'back' ? 'chevron-left' : 'x'}
          accessibilityLabel={leading === 'back' ? 'Back' : 'Close'}
          onPress={onLeadingPress ?? (() => navigation.goBack())}
        />
      )}
      <Column fill>
        {title && (
          <ThemedText
            role="heading"
            variant={leading === 'none' ? 'title' : 'heading'}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </ThemedText>
        )}
        {subtitle && (
          <ThemedText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_HEADER_DETAIL_FONT_SCALE}
          >
            {subtitle}
          </ThemedText>
        )}
      </Column>
      {children && <Row gap="xs">{children}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: sizes.touchTarget } });
