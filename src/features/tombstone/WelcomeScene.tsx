import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/theme';
import GardenDark from '@assets/art/tombstone-5-dark.svg';
import GardenLight from '@assets/art/tombstone-5-light.svg';

const ARTWORK = { dark: GardenDark, light: GardenLight };
const FORM_HEIGHT_PT = 400;

/** The stone in full bloom, in the height that the Welcome form leaves free. */
export function WelcomeScene(): ReactNode {
  const Artwork = ARTWORK[useTheme().scheme];
  const { width, height } = useWindowDimensions();
  return <Artwork width={width} height={height - FORM_HEIGHT_PT} aria-hidden />;
}
