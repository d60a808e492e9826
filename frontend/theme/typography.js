import { StyleSheet } from 'react-native';
import { FONTS } from './fonts';

// Below a line height of 1.2, phones clip the accents of Á and Ñ.
const buildCapitalsStyle = (fontFamily, fontSize) => ({
  fontFamily,
  fontSize,
  lineHeight: Math.ceil(fontSize * 1.2),
  textTransform: 'uppercase',
});

export const TEXT_STYLES = StyleSheet.create({
  score: buildCapitalsStyle(FONTS.condensedExtraBold, 80),
  poster: buildCapitalsStyle(FONTS.condensedExtraBold, 44),
  display: buildCapitalsStyle(FONTS.condensedExtraBold, 34),
  headline: buildCapitalsStyle(FONTS.condensedExtraBold, 28),
  section: buildCapitalsStyle(FONTS.condensedBold, 22),
  overline: { ...buildCapitalsStyle(FONTS.bold, 12), lineHeight: 16, letterSpacing: 1 },
  largeQuote: { fontFamily: FONTS.condensedBold, fontSize: 38, lineHeight: 46 },
  question: { fontFamily: FONTS.condensedBold, fontSize: 30, lineHeight: 37 },
  quote: { fontFamily: FONTS.condensedBold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  article: { fontFamily: FONTS.regular, fontSize: 18, lineHeight: 28 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  tab: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
});

// Headings and tab labels stop growing before a word must break. Content text has no limit.
export const MAX_FONT_SCALES = {
  score: 1,
  poster: 1.1,
  display: 1.3,
  headline: 1.5,
  section: 1.9,
  tab: 1.15,
};
