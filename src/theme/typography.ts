import { StyleSheet } from 'react-native';

/** PostScript names, one family per weight. Setting `fontWeight` as well breaks them on Android. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
};

export const MAX_FONT_SCALE = 2;
export const TRANSCRIPT_LINE_HEIGHT = 30;

/** Line heights leave room for Devanagari's marks above and below the line. */
export const typography = StyleSheet.create({
  timer: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  transcript: { fontFamily: fonts.medium, fontSize: 20, lineHeight: TRANSCRIPT_LINE_HEIGHT },
  screenTitle: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 24 },
  editor: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24 },
  detail: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  note: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 19 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 19 },
  tag: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18 },
});

export type TextVariant = keyof typeof typography;
