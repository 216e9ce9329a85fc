import { type ComponentProps, Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';

import { applyOpacity, createThemedStyles } from '@/theme';
import { findMatchRanges } from '@/utils/textSearch';

import { ThemedText } from './ThemedText';

const HIGHLIGHT_OPACITY = 0.26;

interface HighlightedTextProps extends Omit<ComponentProps<typeof ThemedText>, 'children'> {
  text: string;
  /** Each is matched as a whole, whatever its case, accents, spacing and quotation marks. */
  phrases: readonly string[];
}

/** `text` as written, with every occurrence of `phrases` highlighted. */
export function HighlightedText({ text, phrases, ...textProps }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  const ranges = findMatchRanges(text, phrases);

  return (
    <ThemedText {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end, start)}
          <Text testID="highlight" style={styles.highlight}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end)}
    </ThemedText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlight: {
    color: colors.textPrimary,
    backgroundColor: applyOpacity(colors.primary, HIGHLIGHT_OPACITY),
  },
}));
