import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_500Medium } from '@expo-google-fonts/atkinson-hyperlegible-next/500Medium';
import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { AtkinsonHyperlegibleNext_800ExtraBold } from '@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold';
import type { TextStyle } from 'react-native';

/** One family per weight: Android does not select a runtime-loaded font by `fontWeight`. */
export const fontFamilies = {
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  medium: 'AtkinsonHyperlegibleNext_500Medium',
  semiBold: 'AtkinsonHyperlegibleNext_600SemiBold',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
  extraBold: 'AtkinsonHyperlegibleNext_800ExtraBold',
} as const;

export const fontAssets = {
  [fontFamilies.regular]: AtkinsonHyperlegibleNext_400Regular,
  [fontFamilies.medium]: AtkinsonHyperlegibleNext_500Medium,
  [fontFamilies.semiBold]: AtkinsonHyperlegibleNext_600SemiBold,
  [fontFamilies.bold]: AtkinsonHyperlegibleNext_700Bold,
  [fontFamilies.extraBold]: AtkinsonHyperlegibleNext_800ExtraBold,
};

export const typography = {
  title: { fontFamily: fontFamilies.extraBold, fontSize: 32, lineHeight: 40 },
  location: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 19, lineHeight: 25 },
  body: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 23 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
