import type { TextStyle } from 'react-native';

/** One family a weight, because `fontWeight` does not select a loaded font's file on Android. */
export const fontFamilies = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const;

/** Every line height is at least 1.35 times its size, or stacked capitals such as Ỗ are clipped. */
export const typography = {
  largeTitle: { fontFamily: fontFamilies.bold, fontSize: 29, lineHeight: 40 },
  title: { fontFamily: fontFamilies.semiBold, fontSize: 25, lineHeight: 34 },
  statistic: { fontFamily: fontFamilies.semiBold, fontSize: 20, lineHeight: 28 },
  section: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeight: 25 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  labelStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  footnoteStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 19 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
