// Each font is imported by its own path: the packages' roots would bundle every weight.
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { BarlowCondensed_800ExtraBold } from '@expo-google-fonts/barlow-condensed/800ExtraBold';
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_400Regular_Italic } from '@expo-google-fonts/barlow/400Regular_Italic';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONTS = {
  regular: 'Barlow-Regular',
  italic: 'Barlow-Italic',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
  condensedBold: 'BarlowCondensed-Bold',
  condensedExtraBold: 'BarlowCondensed-ExtraBold',
};

export const FONT_FILES = {
  ...Ionicons.font,
  [FONTS.regular]: Barlow_400Regular,
  [FONTS.italic]: Barlow_400Regular_Italic,
  [FONTS.semiBold]: Barlow_600SemiBold,
  [FONTS.bold]: Barlow_700Bold,
  [FONTS.condensedBold]: BarlowCondensed_700Bold,
  [FONTS.condensedExtraBold]: BarlowCondensed_800ExtraBold,
};
