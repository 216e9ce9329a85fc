import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH_PT = 340;
const SHORT_WINDOW_HEIGHT_PT = 720;
const MIN_TWO_COLUMN_WIDTH_PT = 280;

/** Whether a full-size title is too wide to share a row with a header's controls. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH_PT;
}

/** Whether artwork or secondary content would push a screen's task out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT_PT;
}

/** Whether the system's font scale leaves too little width for two columns of text. */
export function useIsSingleColumn(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH_PT;
}
