import feather from '@react-native-vector-icons/feather/fonts/Feather.ttf';

import frauncesItalic from '@assets/fonts/Fraunces-Italic.ttf';
import frauncesRegular from '@assets/fonts/Fraunces-Regular.ttf';
import outfitMedium from '@assets/fonts/Outfit-Medium.ttf';
import outfitRegular from '@assets/fonts/Outfit-Regular.ttf';
import outfitSemiBold from '@assets/fonts/Outfit-SemiBold.ttf';

import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.serif]: frauncesRegular,
  [fontFamilies.serifItalic]: frauncesItalic,
  [fontFamilies.regular]: outfitRegular,
  [fontFamilies.medium]: outfitMedium,
  [fontFamilies.semibold]: outfitSemiBold,
  Feather: feather,
};
