import type { TextStyle } from 'react-native';

/** PostScript names. Adding `fontWeight` makes Android use the system font. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export type FontWeight = keyof typeof fonts;

function createTextStyle(
  weight: FontWeight,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily: fonts[weight], fontSize, lineHeight, letterSpacing };
}

export const typography = {
  amount: createTextStyle('bold', 42, 50, -1.2),
  display: createTextStyle('bold', 34, 40, -1),
  title: createTextStyle('bold', 26, 34, -0.6),
  headline: createTextStyle('bold', 22, 28, -0.4),
  heading: createTextStyle('bold', 20, 26, -0.4),
  subheading: createTextStyle('semiBold', 16, 22),
  bodyLarge: createTextStyle('regular', 16, 22),
  paragraph: createTextStyle('regular', 15, 21),
  body: createTextStyle('regular', 14, 20),
  bodyStrong: createTextStyle('semiBold', 14, 20),
  small: createTextStyle('regular', 13, 18),
  label: createTextStyle('semiBold', 13, 18),
  caption: createTextStyle('regular', 12, 16),
  captionStrong: createTextStyle('semiBold', 12, 16),
};

export type TextVariant = keyof typeof typography;
