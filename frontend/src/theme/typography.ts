import type { TextStyle } from 'react-native';

// One family per weight: Android replaces a loaded font with the system font when fontWeight is 700 or more.
export const fontFamilies = {
  medium: 'Manrope_500Medium',
  semiBold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

export const MAX_FONT_SCALE = 1.5;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: keyof typeof fontFamilies,
): TextStyle & { lineHeight: number } {
  return {
    fontSize,
    lineHeight,
    fontFamily: fontFamilies[weight],
    fontVariant: ['tabular-nums'],
  };
}

export const typography = {
  display: createTextStyle(28, 34, 'extraBold'),
  title: createTextStyle(22, 28, 'extraBold'),
  heading: createTextStyle(17, 23, 'bold'),
  button: createTextStyle(16, 21, 'bold'),
  body: createTextStyle(15, 21, 'medium'),
  bodyStrong: createTextStyle(15, 21, 'bold'),
  label: createTextStyle(14, 19, 'bold'),
  fieldLabel: createTextStyle(13, 18, 'semiBold'),
  caption: createTextStyle(13, 18, 'medium'),
  captionStrong: createTextStyle(13, 18, 'bold'),
  small: createTextStyle(12, 16, 'medium'),
  smallStrong: createTextStyle(12, 16, 'bold'),
  overline: {
    ...createTextStyle(12, 16, 'bold'),
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
